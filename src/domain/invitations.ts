import { formatDate } from './format';
import type { Invitation } from '../generated/zod.gen';

export function isInvitationExpired({ expiresAt }: Invitation, now: Date): boolean {
  return Date.parse(expiresAt) <= now.getTime();
}

export function describeInvitationExpiry(invitation: Invitation, now: Date): string {
  return `${isInvitationExpired(invitation, now) ? 'Expired' : 'Expires'} ${formatDate(invitation.expiresAt)}`;
}
