import { ERROR_MESSAGES } from '../../../components/errorMessages';
import { OperationCard } from '../../../components/outbox/OperationCard';
import { Banner, Button, TwoColumnGrid } from '../../../components/ui';
import type { ErrorCode, Operation } from '../../../generated/zod.gen';
import type { OutboxEntry } from '../../../store/outbox/OutboxEntry';

interface NotSentCardProps {
  entry: OutboxEntry;
  onRetry: () => void;
  onDiscard: () => void;
}

function describeRejection({ op, payload }: Operation, errorCode: ErrorCode): string {
  // Every role may start its own task, so `forbidden` means that the assignee has changed.
  const isTaskStart = op === 'task.update' && payload.status === 'in_progress';
  if (isTaskStart && errorCode === 'forbidden') return 'This task has been given to someone else.';
  return ERROR_MESSAGES[errorCode];
}

export function NotSentCard({ entry, onRetry, onDiscard }: NotSentCardProps) {
  const { operation, errorCode } = entry;
  return (
    <OperationCard operation={operation}>
      {errorCode && <Banner tone="danger" message={describeRejection(operation, errorCode)} />}
      <TwoColumnGrid>
        <Button label="Discard" variant="dangerSecondary" onPress={onDiscard} />
        <Button label="Retry" variant="secondary" onPress={onRetry} />
      </TwoColumnGrid>
    </OperationCard>
  );
}
