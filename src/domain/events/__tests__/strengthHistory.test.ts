import { createTestEvent, createTestNet } from '../../../../tests/support/records';
import { listStrengthResults } from '../strengthHistory';

const strengthTest = createTestEvent({
  type: 'strength_test',
  at: '2026-06-01T10:00:00Z',
  breakingStrengthKg: 70,
  minimumStrengthKg: 60,
  passed: true,
});

it('puts the initial result among the tests by its date', () => {
  const net = createTestNet({ initialTestAt: '2026-07-01T10:00:00Z', initialTestResultKg: 65 });

  const actual = listStrengthResults(net, [strengthTest]);

  expect(actual.map(({ strengthKg }) => strengthKg)).toEqual([70, 65]);
});

it('marks an initial result below the minimum as a failure', () => {
  const net = createTestNet({
    minimumStrengthKg: 60,
    initialTestAt: strengthTest.at,
    initialTestResultKg: 59,
  });

  expect(listStrengthResults(net, [])).toMatchObject([{ isFailure: true }]);
});

it("keeps a test's outcome when the minimum is raised later", () => {
  const net = createTestNet({ minimumStrengthKg: 80 });

  expect(listStrengthResults(net, [strengthTest])).toMatchObject([{ isFailure: false }]);
});

it.each([{ voidedAt: strengthTest.at }, { isHistoryOnly: true }])(
  'leaves out a test with %j',
  (fields) => {
    expect(listStrengthResults(createTestNet(), [{ ...strengthTest, ...fields }])).toEqual([]);
  },
);
