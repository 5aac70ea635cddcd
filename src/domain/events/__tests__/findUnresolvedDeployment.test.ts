import { createTestEvent, createTestNet } from '../../../../tests/support/records';
import type { Net } from '../../../generated/zod.gen';
import { findUnresolvedDeployment } from '../findUnresolvedDeployment';

const BEFORE_ARRIVAL_AT = '2026-06-02T10:00:00Z';
const AFTER_ARRIVAL_AT = '2026-06-04T10:00:00Z';
const deployment = createTestEvent({
  type: 'status_change',
  statusAction: 'deploy',
  isHistoryOnly: true,
  at: '2026-06-01T10:00:00Z',
  receivedAt: '2026-06-03T10:00:00Z',
});

it('finds a deployment that arrived after the last status change', () => {
  const net = createTestNet({ statusChangedAt: BEFORE_ARRIVAL_AT });

  expect(findUnresolvedDeployment(net, [deployment])).toBe(deployment);
});

it.each<Partial<Net>>([
  { status: 'deployed' },
  { statusChangedAt: AFTER_ARRIVAL_AT },
  { locationChangedAt: AFTER_ARRIVAL_AT },
])('finds none on a net with %j', (fields) => {
  expect(findUnresolvedDeployment(createTestNet(fields), [deployment])).toBeUndefined();
});

it('ignores a voided deployment', () => {
  const voidedDeployment = { ...deployment, voidedAt: AFTER_ARRIVAL_AT };

  expect(findUnresolvedDeployment(createTestNet(), [voidedDeployment])).toBeUndefined();
});
