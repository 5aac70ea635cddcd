import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AlertSettings } from './alertSettings';
import { sessionEnded } from '../session/sessionSlice';

/** The text scheduled under each notification identifier, or null where none is. */
export type ScheduledSummaries = Record<string, string | null>;

interface AlertsState {
  /** Absent until loaded. */
  settings?: AlertSettings;
  /** Starts empty, so the first update after a start sets or cancels every day's summary. */
  scheduledSummaries: ScheduledSummaries;
}

const initialState: AlertsState = { scheduledSummaries: {} };

export const alertsSlice = createSlice({
  name: 'alerts',
  initialState,
  reducers: {
    alertSettingsChanged: (state, { payload }: PayloadAction<AlertSettings>) => {
      state.settings = payload;
    },
    summariesScheduled: (state, { payload }: PayloadAction<ScheduledSummaries>) => {
      state.scheduledSummaries = payload;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(sessionEnded, () => initialState);
  },
  selectors: {
    selectAreAlertsEnabled: (state) => Boolean(state.settings?.pushToken),
  },
});

export const { alertSettingsChanged, summariesScheduled } = alertsSlice.actions;
export const { selectAreAlertsEnabled } = alertsSlice.selectors;
