import type { BadgeProps } from './ui';

/** Marks a record with a change that the server has not yet accepted. */
export const PENDING_BADGE: BadgeProps = {
  label: 'Pending',
  tone: 'warning',
  icon: 'cloud-upload-outline',
};
