import { useState } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { useAsyncAction } from './hooks/useAsyncAction';
import { ThemedText, TouchTarget } from './ui';
import type { Role } from '../generated/zod.gen';
import { selectAreAlertsEnabled } from '../store/alerts/alertsSlice';
import { disableAlerts, enableAlerts } from '../store/alerts/alertThunks';
import { useAppDispatch, useAppSelector, useSession } from '../store/hooks';
import { theme } from '../theme/theme';

const PERMISSION_MESSAGE =
  "Allow notifications for Netloft in your phone's settings, then try again.";

const ALERT_DESCRIPTIONS: Record<Role, string> = {
  manager: 'New tasks, and nets that need attention',
  diver: 'New tasks',
  workshop: 'New tasks, and nets that are due',
  logistics: 'None are sent to your role',
};

export function NotificationToggle() {
  const dispatch = useAppDispatch();
  const { member } = useSession();
  const isEnabled = useAppSelector(selectAreAlertsEnabled);
  const [isPermissionRefused, setIsPermissionRefused] = useState(false);
  const toggle = useAsyncAction(async () => {
    if (isEnabled) await dispatch(disableAlerts());
    else setIsPermissionRefused(!(await dispatch(enableAlerts())));
  });
  const errorMessage = isPermissionRefused ? PERMISSION_MESSAGE : toggle.errorMessage;

  return (
    <TouchTarget
      role="switch"
      label="Notifications"
      aria-checked={isEnabled}
      accessibilityHint={errorMessage}
      onPress={() => toggle.run()}
      style={styles.row}
    >
      <View style={styles.titleRow}>
        <ThemedText font="bodyBold" style={styles.title}>
          Notifications
        </ThemedText>
        {/* The whole row is the control, because a switch alone is too small for a wet thumb. */}
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={isEnabled}
            trackColor={{ false: theme.color.inputBorder, true: theme.color.accent }}
            thumbColor={theme.color.card}
          />
        </View>
      </View>
      <ThemedText font="small" color={errorMessage === undefined ? 'textSecondary' : 'danger'}>
        {errorMessage ?? ALERT_DESCRIPTIONS[member.role]}
      </ThemedText>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  row: { gap: theme.space.xs, paddingVertical: theme.space.md },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  title: { flexGrow: 1 },
  indicator: { pointerEvents: 'none' },
});
