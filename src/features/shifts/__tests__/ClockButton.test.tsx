import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { minutesToMilliseconds, subMinutes } from 'date-fns';

import type { FakeServices } from '../../../../dev/fakes/createFakeServices';
import { setUpFarmFactory } from '../../../../tests/support/farmFixture';
import { createFarmShift, expectServerShift } from '../../../../tests/support/farmShifts';
import { renderAppAs, restartApp } from '../../../../tests/support/renderApp';
import { startMemoryServer } from '../../../../tests/support/servers';
import type { TestFarm } from '../../../../tests/support/testFarm';
import {
  openFromMore,
  openTab,
  pickDateOrTime,
  pressButton,
} from '../../../../tests/support/userActions';
import type { PositionResult } from '../../../services/GeolocationProvider';

const createFarm = setUpFarmFactory(startMemoryServer);

let farm: TestFarm;

beforeEach(async () => {
  farm = await createFarm();
});

/** Makes every position request wait until the returned function is called. */
function deferPosition(phone: FakeServices): () => void {
  let resolvePosition: (position: PositionResult) => void;
  const position = new Promise<PositionResult>((resolve) => (resolvePosition = resolve));
  phone.geolocation.getPosition = () => position;
  return () => resolvePosition({ status: 'available', lat: 63.7, lon: 8.8 });
}

describe('clocking in', () => {
  let phone: FakeServices;

  beforeEach(async () => {
    phone = await renderAppAs(farm, 'diver');
  });

  it('opens a shift with the position', async () => {
    await pressButton(/^Clock in/);

    await expectServerShift(farm, {
      memberId: farm.members.diver.id,
      inLat: 63.7264,
      inLon: 8.8342,
    });
  });

  it('gives the position 8 seconds', async () => {
    const getPosition = jest.spyOn(phone.geolocation, 'getPosition');

    await pressButton(/^Clock in/);

    await screen.findByText('Clocked in');
    expect(getPosition).toHaveBeenCalledWith(8000);
  });

  it('shows progress while it waits for the position', async () => {
    deferPosition(phone);

    await pressButton(/^Clock in/);

    expect(await screen.findByRole('button', { name: 'Clock in, Finding location…' })).toBeBusy();
  });

  it('records the time of the tap, not of the position', async () => {
    phone.network.setOffline(true);
    const resolvePosition = deferPosition(phone);
    await pressButton(/^Clock in/);

    phone.clock.offsetMs = minutesToMilliseconds(5);
    resolvePosition();

    expect(await screen.findByText('In for 5 min')).toBeVisible();
  });

  it('saves the shift without a position fix, and not as denied', async () => {
    phone.geolocation.status = 'unavailable';

    await pressButton(/^Clock in/);

    await screen.findByText('Clocked in, with no location');
    await expectServerShift(farm, { locationDenied: false });
  });

  it('queues one operation for a double tap', async () => {
    phone.network.setOffline(true);
    const button = await screen.findByRole('button', { name: /^Clock in/ });

    fireEvent.press(button);
    fireEvent.press(button);

    await screen.findByRole('button', { name: /^Clock out/, disabled: false });
    expect(screen.getByText('Pending 1')).toBeVisible();
  });

  it('ignores a second tap that lands just after the shift has opened', async () => {
    phone.network.setOffline(true);
    // No timeout elapses, so the test does not depend on the machine's speed.
    phone.clock.setTimeout = () => () => undefined;

    await pressButton(/^Clock in/);

    expect(await screen.findByRole('button', { name: /^Clock out/ })).toBeDisabled();
  });

  it('queues one operation, with no error, for taps on both Home and Time clock', async () => {
    phone.network.setOffline(true);
    const resolvePosition = deferPosition(phone);
    await pressButton(/^Clock in/);
    await openFromMore('Time clock');
    await screen.findByText('No shifts yet');
    await pressButton(/^Clock in/);

    resolvePosition();

    await screen.findByRole('button', { name: /^Clock out/, disabled: false });
    expect(screen.queryByText(/already clocked in/, { includeHiddenElements: true })).toBeNull();
    await pressButton('Back');
    await openTab('Home');
    expect(await screen.findByText('Pending 1')).toBeVisible();
  });

  it('stays clocked in after a restart with no connection', async () => {
    phone.network.setOffline(true);
    await pressButton(/^Clock in/);
    await screen.findByText('Clocked in');

    await restartApp(phone);

    expect(await screen.findByRole('button', { name: /^Clock out/ })).toBeVisible();
  });

  it('reports a clock-in that could not be saved', async () => {
    phone.storage.isFull = true;

    await pressButton(/^Clock in/);

    expect(await screen.findByText(/^Not saved/)).toBeVisible();
  });
});

describe('during a shift', () => {
  beforeEach(() => createFarmShift(farm, 'diver', { inAt: subMinutes(new Date(), 190) }));

  it('shows the elapsed time', async () => {
    await renderAppAs(farm, 'diver');

    expect(await screen.findByText(/^In for 3 h 1\d min$/)).toBeVisible();
  });

  it('clocks out with the position', async () => {
    await renderAppAs(farm, 'diver');

    await pressButton(/^Clock out/);

    await expectServerShift(farm, { outLat: 63.7264, outLon: 8.8342 });
  });
});

describe('after more than 16 hours', () => {
  beforeEach(async () => {
    await createFarmShift(farm, 'diver', { inAt: new Date('2026-06-01T07:00') });
    await renderAppAs(farm, 'diver');
    await pressButton(/^Clock out/);
  });

  it('clocks out at the finish time that the member enters', async () => {
    await pickDateOrTime('Finish time', '16:30');
    await pressButton('Save finish time');

    await expectServerShift(farm, { outAt: new Date('2026-06-01T16:30').toISOString() });
  });

  it('refuses a finish before the start', async () => {
    await pickDateOrTime('Finish time', '06:00');

    expect(await screen.findByText('The finish cannot be before the start.')).toBeVisible();
  });

  it('leaves the shift open when the question is cancelled', async () => {
    await pressButton('Cancel');

    await waitFor(() => expect(screen.queryByText('When did you finish?')).toBeNull());
    expect(screen.getByRole('button', { name: /^Clock out/ })).toBeEnabled();
  });
});
