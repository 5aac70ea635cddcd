import { ERROR_MESSAGES } from '../../../components/errorMessages';
import { OperationCard } from '../../../components/outbox/OperationCard';
import { Banner, Button, TwoColumnGrid } from '../../../components/ui';
import type { OutboxEntry } from '../../../store/outbox/OutboxEntry';

interface NotSentCardProps {
  entry: OutboxEntry;
  onRetry: () => void;
  onDiscard: () => void;
}

export function NotSentCard({ entry, onRetry, onDiscard }: NotSentCardProps) {
  return (
    <OperationCard operation={entry.operation}>
      {entry.errorCode && <Banner tone="danger" message={ERROR_MESSAGES[entry.errorCode]} />}
      <TwoColumnGrid>
        <Button label="Discard" variant="dangerSecondary" onPress={onDiscard} />
        <Button label="Retry" variant="secondary" onPress={onRetry} />
      </TwoColumnGrid>
    </OperationCard>
  );
}
