import { createTestEvent, createTestNet } from '../../../tests/support/records';
import { getLastTestMinimumKg } from '../lastTest';

const LOGGED_TEST = createTestEvent({
  type: 'strength_test',
  at: '2026-06-01T10:00:00Z',
  minimumStrengthKg: 0,
});

it('returns the minimum that a logged test stored', () => {
  const net = createTestNet({ minimumStrengthKg: 60 });

  expect(getLastTestMinimumKg(net, [LOGGED_TEST])).toBe(0);
});

it('returns the current minimum when the initial test is the latest', () => {
  const net = createTestNet({ minimumStrengthKg: 60, initialTestAt: '2026-06-02T10:00:00Z' });

  expect(getLastTestMinimumKg(net, [LOGGED_TEST])).toBe(60);
});
