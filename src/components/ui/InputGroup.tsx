import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThemedText } from './ThemedText';
import { theme } from '../../theme/theme';

export interface InputGroupProps {
  label: string;
  hint?: string;
  errorMessage?: string;
}

/** A label above a control, and its error or hint below. */
export function InputGroup({
  label,
  hint,
  errorMessage,
  children,
}: InputGroupProps & { children: ReactNode }) {
  return (
    <View style={styles.group}>
      <ThemedText font="smallBold">{label}</ThemedText>
      {children}
      {errorMessage !== undefined && (
        <ThemedText role="alert" aria-live="polite" font="small" color="danger">
          {errorMessage}
        </ThemedText>
      )}
      {errorMessage === undefined && hint !== undefined && (
        <ThemedText font="small" color="textSecondary">
          {hint}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: theme.space.xs },
});

export const inputStyles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.sm,
    paddingHorizontal: theme.space.md,
    borderWidth: 1,
    borderColor: theme.color.inputBorder,
    borderRadius: theme.radius.input,
    backgroundColor: theme.color.card,
  },
  boxWithButton: { paddingRight: 0 },
  focused: { borderColor: theme.color.accent, boxShadow: `0 0 0 1px ${theme.color.accent}` },
  invalid: { borderColor: theme.color.danger, boxShadow: `0 0 0 1px ${theme.color.danger}` },
  // No lineHeight: iOS draws a single-line input's text off centre with one.
  text: {
    flex: 1,
    minWidth: 0,
    minHeight: theme.size.control,
    paddingHorizontal: 0,
    paddingVertical: theme.space.md,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: theme.font.body.fontFamily,
    fontSize: theme.font.body.fontSize,
    color: theme.color.text,
  },
});
