import { StyleSheet } from 'react-native';

import { describeEvent } from '../../domain/describeEvent';
import type { NetEvent } from '../../generated/zod.gen';
import { useAppSelector } from '../../store/hooks';
import { selectLocationsById } from '../../store/selectors';
import { theme, type FontName } from '../../theme/theme';
import { ThemedText } from '../ui';

/** What happened: red for a failed test, and struck through once voided. */
export function EventSentence({ event, font }: { event: NetEvent; font: FontName }) {
  const locations = useAppSelector(selectLocationsById);
  return (
    <ThemedText
      font={font}
      color={event.passed === false ? 'danger' : 'text'}
      style={event.voidedAt !== undefined && styles.voided}
    >
      {describeEvent(event, locations)}
    </ThemedText>
  );
}

const styles = StyleSheet.create({
  voided: { color: theme.color.textSecondary, textDecorationLine: 'line-through' },
});
