import { ApiError, ConnectionError } from '../api/errors';
import { RuleError } from '../domain/operations/RuleError';
import type { ErrorCode } from '../generated/zod.gen';
import { StorageError } from '../store/StorageError';

const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong. Try again.';

export const ERROR_MESSAGES: Record<ErrorCode, string> = {
  malformed_request: 'The server could not read this. Update the app and try again.',
  validation_failed: 'Something entered here is not valid. Check it and try again.',
  request_too_large: 'This is too large to send.',
  unauthorized: 'Your session has expired. Sign in again.',
  forbidden: 'Your role does not allow this.',
  member_deactivated: 'This account has been deactivated. Ask your site manager.',
  organisation_required: 'Set up or join an organisation first.',
  not_found: 'This no longer exists.',
  method_not_allowed: UNEXPECTED_ERROR_MESSAGE,
  rate_limited: 'Too many attempts. Wait a few minutes and try again.',
  internal_error: 'The server had a problem with this. Try again later.',
  service_unavailable: 'The server is not available right now. Try again later.',
  invalid_cursor: UNEXPECTED_ERROR_MESSAGE,

  invalid_credentials: 'Wrong email or password.',
  invalid_verification_code: 'That code is wrong or has expired.',
  registration_closed: 'New accounts are by invitation only. Ask your site manager for one.',
  email_taken: 'This email already has an account. Sign in, or reset your password.',
  already_in_organisation: 'This email already belongs to a member.',

  version_conflict: 'Net changed by another user.',
  duplicate_id: 'This has already been recorded.',
  duplicate_code: 'Another net already has this code. It may be archived.',
  duplicate_tag: 'This tag is already linked to another net.',
  random_tag_uid: 'This tag changes its number on every read, so it cannot identify a net.',
  site_not_found: 'This site has been deleted.',
  location_not_found: 'This location has been deleted.',
  net_not_found: 'This net is not registered.',
  event_not_found: 'This entry is not in the history.',
  task_not_found: 'This task does not exist.',
  shift_not_found: 'The clock-in for this shift was not recorded.',
  member_not_found: 'This person is not a member.',
  site_has_nets: 'This site still has nets, counting archived ones. Move them first.',
  location_has_nets: 'This location still has nets, counting archived ones. Move them first.',
  net_archived: 'This net is archived. A site manager can restore it.',
  net_not_archived: 'This net is not archived.',
  net_deployed: 'This net is deployed. Recover it first.',
  invalid_transition: "The net's status does not allow this.",
  cage_required: 'A deployed net must be at a cage.',
  warehouse_required: 'A stored net must be in a warehouse.',
  failed_test:
    'This net failed its last strength test. Only a site manager can deploy it, with a reason.',
  event_not_voidable: 'This entry cannot be voided.',
  invalid_assignee: 'This person cannot do this task. Choose someone else.',
  task_closed: 'This task is already done or cancelled.',
  shift_already_open: 'You are already clocked in.',
  shift_already_closed: 'This shift has already ended.',
  last_manager: 'Make someone else a site manager first.',
};

/** The users' words for anything that an action can throw. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof RuleError) return ERROR_MESSAGES[error.errorCode];
  if (error instanceof ApiError) return ERROR_MESSAGES[error.body.errorCode];
  if (error instanceof ConnectionError) return 'No connection. Try again when you have signal.';
  if (error instanceof StorageError)
    return 'Not saved. Free up storage on this phone and try again.';
  return UNEXPECTED_ERROR_MESSAGE;
}
