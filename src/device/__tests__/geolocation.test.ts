import * as Location from 'expo-location';

import { mockAppState } from './mockAppState';
import { geolocation } from '../geolocation';

jest.mock('expo-location', () => ({
  ...jest.requireActual<object>('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const getPermission = Location.getForegroundPermissionsAsync as jest.Mock;
const requestPermission = Location.requestForegroundPermissionsAsync as jest.Mock;
const getCurrentPosition = Location.getCurrentPositionAsync as jest.Mock;

const TIMEOUT_MS = 8_000;
const FIX = { coords: { latitude: 63.72, longitude: 8.83 } };

function resolveAfter(delayMs: number, value: unknown) {
  return () => new Promise((resolve) => setTimeout(() => resolve(value), delayMs));
}

beforeEach(() => {
  jest.useFakeTimers();
  mockAppState();
  getPermission.mockReset().mockResolvedValue({ granted: false });
  requestPermission.mockReset().mockResolvedValue({ granted: true });
  getCurrentPosition.mockReset().mockResolvedValue(FIX);
});

afterEach(() => jest.useRealTimers());

it('returns the coordinates of a fix', async () => {
  expect(await geolocation.getPosition(TIMEOUT_MS)).toEqual({
    status: 'available',
    lat: 63.72,
    lon: 8.83,
  });
});

it('asks for high accuracy with no settings dialog', async () => {
  await geolocation.getPosition(TIMEOUT_MS);

  expect(getCurrentPosition).toHaveBeenCalledWith({
    accuracy: Location.Accuracy.High,
    mayShowUserSettingsDialog: false,
  });
});

it('does not request a permission that it has', async () => {
  getPermission.mockResolvedValue({ granted: true });

  await geolocation.getPosition(TIMEOUT_MS);

  expect(requestPermission).not.toHaveBeenCalled();
});

it('is denied when permission is refused', async () => {
  requestPermission.mockResolvedValue({ granted: false });

  expect(await geolocation.getPosition(TIMEOUT_MS)).toEqual({ status: 'denied' });
});

it.each([
  ['permission', requestPermission],
  ['position', getCurrentPosition],
])('is unavailable when the %s request rejects', async (_name, request) => {
  request.mockRejectedValue(new Error('Location services are disabled'));

  expect(await geolocation.getPosition(TIMEOUT_MS)).toEqual({ status: 'unavailable' });
});

it('is unavailable when the fix takes longer than the timeout', async () => {
  getCurrentPosition.mockImplementation(resolveAfter(TIMEOUT_MS + 1, FIX));

  const actual = geolocation.getPosition(TIMEOUT_MS);
  await jest.runAllTimersAsync();

  expect(await actual).toEqual({ status: 'unavailable' });
});

it('starts the timeout after the permission prompt', async () => {
  requestPermission.mockImplementation(resolveAfter(60_000, { granted: true }));
  getCurrentPosition.mockImplementation(resolveAfter(TIMEOUT_MS - 1, FIX));

  const actual = geolocation.getPosition(TIMEOUT_MS);
  await jest.runAllTimersAsync();

  expect((await actual).status).toBe('available');
});

it('stops waiting when the app goes to the background', async () => {
  const setAppState = mockAppState();
  getCurrentPosition.mockImplementation(resolveAfter(5_000, FIX));
  const actual = geolocation.getPosition(TIMEOUT_MS);
  await jest.advanceTimersByTimeAsync(1_000);

  setAppState('background');
  await jest.runAllTimersAsync();

  expect(await actual).toEqual({ status: 'unavailable' });
});
