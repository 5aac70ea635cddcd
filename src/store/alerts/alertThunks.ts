import { readAlertSettings, saveAlertSettings, type AlertSettings } from './alertSettings';
import { alertSettingsChanged, summariesScheduled } from './alertsSlice';
import {
  getAlertIdentifier,
  listCurrentAlerts,
  planDueSummaries,
} from '../../domain/notificationPlans';
import { toTimestamp } from '../../domain/timestamps';
import type { AlertRecord, Member } from '../../generated/zod.gen';
import { correctDeviceTime } from '../cache/SyncTime';
import type { AppThunk } from '../createStore';
import { selectCurrentMember, selectNetsById, selectRecords } from '../selectors';
import { requireSession } from '../session/MemberSession';

function changeSettings(changes: Partial<AlertSettings>): AppThunk {
  return async (dispatch, getState, extra) => {
    const { memberId } = requireSession(extra).credentials;
    const settings = {
      pushToken: null,
      shownAlertIds: [],
      ...getState().alerts.settings,
      ...changes,
    };
    // The state changes first, so that a full disk cannot make the same alert show again and again.
    dispatch(alertSettingsChanged(settings));
    await saveAlertSettings(extra.services.storage, memberId, settings);
  };
}

/** Resolves to false when the user refuses permission. */
export function enableAlerts(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { services }) => {
    const pushToken = await services.pushGateway.register();
    await dispatch(changeSettings({ pushToken }));
    return pushToken !== null;
  };
}

export function disableAlerts(): AppThunk {
  return async (dispatch, _getState, extra) => {
    const { api, alertQueue } = requireSession(extra);
    await alertQueue.run(async () => {
      await extra.services.pushGateway.cancelAll();
      dispatch(summariesScheduled({}));
      await dispatch(changeSettings({ pushToken: null }));
    });
    // Offline, the server keeps creating alerts, which this phone no longer shows.
    api.setPushToken(null).catch(() => undefined);
  };
}

/** Asks for permission after the member's first sign-in on this phone. */
export function loadAlertSettings(): AppThunk {
  return async (dispatch, _getState, extra) => {
    const { memberId } = requireSession(extra).credentials;
    const settings = await readAlertSettings(extra.services.storage, memberId);
    if (settings) dispatch(alertSettingsChanged(settings));
    else await dispatch(enableAlerts());
  };
}

/** The server alerts only members who have a push token. */
export function sendMissingPushToken(): AppThunk {
  return async (_dispatch, getState, extra) => {
    const pushToken = getState().alerts.settings?.pushToken;
    if (pushToken && selectCurrentMember(getState())?.pushToken === undefined) {
      await requireSession(extra).api.setPushToken(pushToken);
    }
  };
}

function showNewAlerts(currentAlerts: AlertRecord[], { shownAlertIds }: AlertSettings): AppThunk {
  return async (dispatch, _getState, { services }) => {
    const newAlerts = currentAlerts.filter(({ id }) => !shownAlertIds.includes(id));
    if (newAlerts.length === 0) return;
    // The device's own time means "at once", also when its clock is behind the server's.
    const at = toTimestamp(services.clock.getTime());
    for (const alert of newAlerts) {
      const options = { identifier: getAlertIdentifier(alert), kind: alert.kind };
      await services.pushGateway.schedule(alert.memberId, at, alert.text, options);
    }
    await dispatch(changeSettings({ shownAlertIds: currentAlerts.map(({ id }) => id) }));
  };
}

function scheduleSummaries(member: Member, now: Date, hasServerSummaryToday: boolean): AppThunk {
  return async (dispatch, getState, { services: { pushGateway } }) => {
    const { scheduledSummaries } = getState().alerts;
    const summaries = planDueSummaries(
      selectNetsById(getState()),
      member.role,
      now,
      hasServerSummaryToday,
    );
    const changedSummaries = summaries.filter(
      ({ identifier, text }) => scheduledSummaries[identifier] !== text,
    );
    if (changedSummaries.length === 0) return;
    for (const { identifier, at, text } of changedSummaries) {
      const options = { identifier, kind: 'due_summary' } as const;
      if (text === null) await pushGateway.cancel(identifier);
      else await pushGateway.schedule(member.id, at.toISOString(), text, options);
    }
    dispatch(
      summariesScheduled(
        Object.fromEntries(summaries.map(({ identifier, text }) => [identifier, text])),
      ),
    );
  };
}

/** Brings the phone's notifications in line with the records. */
export function updateNotifications(): AppThunk {
  return async (dispatch, getState, extra) => {
    await requireSession(extra).alertQueue.run(async () => {
      const state = getState();
      const member = selectCurrentMember(state);
      const { settings } = state.alerts;
      if (!member || !settings?.pushToken) return;

      const now = new Date(correctDeviceTime(extra.services.clock.getTime(), state.cache.syncTime));
      const currentAlerts = listCurrentAlerts(selectRecords(state).alerts, now);
      const hasServerSummaryToday = currentAlerts.some(({ kind }) => kind === 'due_summary');
      await dispatch(showNewAlerts(currentAlerts, settings));
      await dispatch(scheduleSummaries(member, now, hasServerSummaryToday));
    });
  };
}
