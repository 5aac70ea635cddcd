import { useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import {
  cardStyles,
  Icon,
  IconCircle,
  ThemedText,
  TouchTarget,
  type IconName,
} from '../../../components/ui';
import { theme } from '../../../theme/theme';
import type { NetFormHandle, NetFormValues } from '../netFormSchema';

interface NetFormSectionProps {
  form: NetFormHandle;
  /** The section stays expanded while one of these has an error. */
  fieldNames: readonly (keyof NetFormValues)[];
  icon: IconName;
  title: string;
  summary: string;
  children: ReactNode;
}

/** A group of optional fields that starts collapsed. The form keeps their values meanwhile. */
export function NetFormSection({
  form,
  fieldNames,
  icon,
  title,
  summary,
  children,
}: NetFormSectionProps) {
  const { errors } = useFormState({ control: form.control });
  const [isExpanded, setIsExpanded] = useState(false);
  if (!isExpanded && fieldNames.some((name) => errors[name])) setIsExpanded(true);

  return (
    <View style={cardStyles.surface}>
      <TouchTarget
        label={title}
        accessibilityHint={summary}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <IconCircle icon={icon} />
        <View style={styles.titles}>
          <ThemedText font="bodyBold">{title}</ThemedText>
          <ThemedText font="small" color="textSecondary">
            {summary}
          </ThemedText>
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} />
      </TouchTarget>
      {isExpanded && <View style={[cardStyles.content, styles.fields]}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.md,
    padding: theme.space.md,
  },
  titles: { flex: 1 },
  fields: { borderTopWidth: 1, borderTopColor: theme.color.cardBorder },
});
