import { StyleSheet, View } from 'react-native';

import { QUICK_ACTION_ICONS } from '../../../components/icons';
import { Icon, ThemedText, TouchTarget, type ButtonAction } from '../../../components/ui';
import { QUICK_ACTION_LABELS, STATUS_LABELS } from '../../../domain/labels';
import {
  listLoggableEventTypes,
  listQuickActions,
  type QuickAction,
} from '../../../domain/transitions';
import type { Net } from '../../../generated/zod.gen';
import { useAppNavigation } from '../../../navigation/routes';
import { useSession } from '../../../store/hooks';
import { theme } from '../../../theme/theme';

// The bar never scrolls away, so its text grows less than the content's.
const MAX_LABEL_FONT_SCALE = 1.3;
// More buttons than this fit in one row at 320 dp only with the icon above the label.
const MAX_INLINE_BUTTON_COUNT = 2;

interface BarButtonProps extends Required<ButtonAction> {
  isPrimary: boolean;
  isStacked: boolean;
}

function BarButton({ label, icon, onPress, isPrimary, isStacked }: BarButtonProps) {
  const color = isPrimary ? 'onAccent' : 'accent';
  return (
    <TouchTarget
      label={label}
      onPress={onPress}
      style={[styles.button, isPrimary && styles.primary, !isStacked && styles.inline]}
    >
      <Icon name={icon} color={theme.color[color]} />
      <ThemedText
        font={isStacked ? 'smallBold' : 'bodyBold'}
        color={color}
        isCentered
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </ThemedText>
    </TouchTarget>
  );
}

interface NetActionBarProps {
  net: Net;
  onQuickAction: (action: QuickAction) => void;
}

/** Every quick action that the role and the net's status allow, and Log event, in one row. */
export function NetActionBar({ net, onQuickAction }: NetActionBarProps) {
  const navigation = useAppNavigation();
  const { role } = useSession().member;
  const quickActions = listQuickActions(net, role);
  const canLogEvent = listLoggableEventTypes(net, role).length > 0;
  const buttonCount = quickActions.length + Number(canLogEvent);
  const isStacked = buttonCount > MAX_INLINE_BUTTON_COUNT;

  if (buttonCount === 0) {
    return (
      <ThemedText
        font="small"
        color="textSecondary"
        isCentered
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      >
        Your role has no actions while this net is {STATUS_LABELS[net.status].toLowerCase()}.
      </ThemedText>
    );
  }
  return (
    <View style={styles.bar}>
      {quickActions.map((action) => (
        <BarButton
          key={action}
          label={QUICK_ACTION_LABELS[action]}
          icon={QUICK_ACTION_ICONS[action]}
          isPrimary
          isStacked={isStacked}
          onPress={() => onQuickAction(action)}
        />
      ))}
      {canLogEvent && (
        <BarButton
          label="Log event"
          icon="add-circle-outline"
          isPrimary={quickActions.length === 0}
          isStacked={isStacked}
          onPress={() => navigation.navigate('LogEvent', { netId: net.id })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: theme.space.sm },
  button: {
    flex: 1,
    alignItems: 'center',
    gap: theme.space.xs,
    minHeight: theme.size.largeControl,
    paddingHorizontal: 2,
    paddingVertical: theme.space.sm,
    borderWidth: 1.5,
    borderColor: theme.color.accent,
    borderRadius: theme.radius.card,
  },
  primary: { backgroundColor: theme.color.accent },
  inline: { flexDirection: 'row', justifyContent: 'center', gap: theme.space.sm },
  label: { flexShrink: 1 },
});
