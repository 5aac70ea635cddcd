import { EffectList } from './EffectList';
import { Banner, ConfirmationSheet } from '../../../components/ui';
import { listFailedTestEffects } from '../../../domain/events/describeEffects';
import type { Net } from '../../../generated/zod.gen';

export interface FailedTestConfirmation {
  breakingStrengthKg: number;
  at?: string;
  onAnswer: (isConfirmed: boolean) => void;
}

export function FailedTestSheet({
  net,
  breakingStrengthKg,
  at,
  onAnswer,
}: FailedTestConfirmation & { net: Net }) {
  return (
    <ConfirmationSheet
      title={`${net.code} fails this test`}
      confirmLabel="Save failed test"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={() => onAnswer(true)}
      onClose={() => onAnswer(false)}
    >
      <Banner
        tone="danger"
        message={`${breakingStrengthKg} kg is below the minimum of ${net.minimumStrengthKg} kg.`}
      />
      <EffectList effects={listFailedTestEffects(net, at)} />
    </ConfirmationSheet>
  );
}
