import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { formatDateTime } from '../../domain/format';
import { describeOperation, getOperationTime } from '../../domain/outbox/describeOperation';
import { listEnteredValues } from '../../domain/outbox/listEnteredValues';
import type { Operation } from '../../generated/zod.gen';
import { useAppSelector } from '../../store/hooks';
import { selectRejectedNamesById } from '../../store/outbox/notSentSelectors';
import { selectRecords } from '../../store/selectors';
import { Card, ThemedText } from '../ui';

interface OperationCardProps {
  operation: Operation;
  /** Shown below the values. */
  children?: ReactNode;
}

/** Work that is only on this phone: what, when, and every value that was entered. */
export function OperationCard({ operation, children }: OperationCardProps) {
  const records = useAppSelector(selectRecords);
  const rejectedNamesById = useAppSelector(selectRejectedNamesById);
  const { title, values } = useMemo(() => {
    const sources = { records, rejectedNamesById };
    return {
      title: describeOperation(operation, sources),
      values: listEnteredValues(operation, sources),
    };
  }, [operation, records, rejectedNamesById]);

  return (
    <Card>
      <View>
        <ThemedText role="heading" font="bodyBold">
          {title}
        </ThemedText>
        <ThemedText font="small" color="textSecondary">
          {formatDateTime(getOperationTime(operation))}
        </ThemedText>
      </View>
      {values.length > 0 && (
        <View>
          {values.map(({ label, text }) => (
            <ThemedText key={label} font="small" color="textSecondary" selectable>
              {label}: <ThemedText font="smallBold">{text}</ThemedText>
            </ThemedText>
          ))}
        </View>
      )}
      {children}
    </Card>
  );
}
