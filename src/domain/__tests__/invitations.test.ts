import type { Invitation } from '../../generated/zod.gen';
import { describeInvitationExpiry } from '../invitations';

const EXPIRY = new Date(2027, 2, 15, 12);
const INVITATION: Invitation = {
  id: '00000000-0000-4000-8000-000000000031',
  email: 'dag@example.no',
  role: 'diver',
  expiresAt: EXPIRY.toISOString(),
};

it.each([
  [new Date(2027, 2, 15, 11, 59), 'Expires 15 Mar 2027'],
  [EXPIRY, 'Expired 15 Mar 2027'],
])('describes the expiry at %p as "%s"', (now, expected) => {
  expect(describeInvitationExpiry(INVITATION, now)).toBe(expected);
});
