import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { SessionEndReason } from '../../api/createAuthorizedHttpClient';

interface SessionState {
  status: 'restoring' | 'restore_failed' | 'signed_out' | 'needs_organisation' | 'signed_in';
  memberId?: string;
  /** Why the server ended the last session. Absent when the user signed out. */
  endReason?: SessionEndReason;
}

const initialState: SessionState = { status: 'restoring' };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionRestoreFailed: (): SessionState => ({ status: 'restore_failed' }),
    sessionStarted: (
      _state,
      { payload }: PayloadAction<{ memberId: string; hasOrganisation: boolean }>,
    ): SessionState => ({
      status: payload.hasOrganisation ? 'signed_in' : 'needs_organisation',
      memberId: payload.memberId,
    }),
    sessionEnded: (
      _state,
      { payload }: PayloadAction<SessionEndReason | undefined>,
    ): SessionState => ({ status: 'signed_out', endReason: payload }),
  },
});

export const { sessionRestoreFailed, sessionStarted, sessionEnded } = sessionSlice.actions;
