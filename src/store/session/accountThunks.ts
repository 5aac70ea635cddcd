import { saveCredentials } from './credentials';
import { requireSession } from './MemberSession';
import { sessionStarted } from './sessionSlice';
import { startSession } from './sessionThunks';
import { createAuthClient } from '../../api/createAuthClient';
import { ApiError } from '../../api/errors';
import type {
  InvitationRequest,
  LoginRequest,
  PasswordResetRequest,
  RegistrationRequest,
} from '../../generated/zod.gen';
import type { AppThunk } from '../createStore';
import { requestSync } from '../sync/syncThunks';

// These requests need a connection. Each rejects with an ApiError or a ConnectionError.

export function requestEmailCode(email: string): AppThunk {
  return (_dispatch, _getState, { services }) =>
    createAuthClient(services.network).requestEmailCode(email);
}

export function signIn(request: LoginRequest): AppThunk {
  return async (dispatch, _getState, { services }) =>
    dispatch(startSession(await createAuthClient(services.network).signIn(request)));
}

export function registerAccount(request: RegistrationRequest): AppThunk {
  return async (dispatch, _getState, { services }) =>
    dispatch(startSession(await createAuthClient(services.network).register(request)));
}

export function acceptInvitation(request: RegistrationRequest): AppThunk {
  return async (dispatch, _getState, { services }) =>
    dispatch(startSession(await createAuthClient(services.network).acceptInvitation(request)));
}

export function resetPassword(request: PasswordResetRequest): AppThunk {
  return async (dispatch, _getState, { services }) =>
    dispatch(startSession(await createAuthClient(services.network).resetPassword(request)));
}

export function createOrganisation(names: { name: string; siteName: string }): AppThunk {
  return async (dispatch, _getState, extra) => {
    const { api, credentials } = requireSession(extra);
    try {
      await api.createOrganisation({ ...names, timeZone: extra.services.clock.getTimeZone() });
    } catch (error) {
      // An earlier attempt succeeded and its response was lost.
      const isCreated =
        error instanceof ApiError && error.body.errorCode === 'already_in_organisation';
      if (!isCreated) throw error;
    }
    await saveCredentials(extra.services, { ...credentials, hasOrganisation: true });
    dispatch(sessionStarted({ memberId: credentials.memberId, hasOrganisation: true }));
  };
}

/** Also resends: the server replaces a pending invitation for the same email. */
export function sendInvitation(request: InvitationRequest): AppThunk {
  return async (dispatch, _getState, extra) => {
    await requireSession(extra).api.createInvitation(request);
    await dispatch(requestSync());
  };
}

export function revokeInvitation(invitationId: string): AppThunk {
  return async (dispatch, _getState, extra) => {
    await requireSession(extra).api.revokeInvitation(invitationId);
    await dispatch(requestSync());
  };
}
