import type { GeolocationProvider, PositionResult } from '../../src/services/GeolocationProvider';

export class FakeGeolocationProvider implements GeolocationProvider {
  status: PositionResult['status'] = 'available';

  getPosition(): Promise<PositionResult> {
    const { status } = this;
    return Promise.resolve(
      status === 'available' ? { status, lat: 63.7264, lon: 8.8342 } : { status },
    );
  }
}
