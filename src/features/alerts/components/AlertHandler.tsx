import { useNotificationTaps } from '../useNotificationTaps';
import { useNotificationUpdates } from '../useNotificationUpdates';

/** Renders nothing. As a component of its own, its frequent updates re-render no screen. */
export function AlertHandler() {
  useNotificationUpdates();
  useNotificationTaps();
  return null;
}
