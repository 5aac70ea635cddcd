import { DateOrderCard } from './DateOrderCard';
import { DefaultsCard } from './DefaultsCard';
import { StatusWordsCard } from './StatusWordsCard';
import type { StepProps } from './StepHeading';
import { StepLayout } from './StepLayout';
import type { ImportChoices } from '../useImportChoices';

interface QuestionsStepProps extends StepProps {
  choices: ImportChoices;
  onContinue: () => void;
}

export function QuestionsStep({ choices, ...stepProps }: QuestionsStepProps) {
  const { register, options, isAnswered, changeOptions } = choices;
  return (
    <StepLayout
      {...stepProps}
      title="Fill in the gaps"
      message="Answer each of these to continue."
      canContinue={isAnswered}
    >
      {register.ambiguousDate && (
        <DateOrderCard
          ambiguousDate={register.ambiguousDate}
          value={options.dateOrder}
          onChange={(dateOrder) => changeOptions({ dateOrder })}
        />
      )}
      {register.unknownStatuses.length > 0 && (
        <StatusWordsCard
          unknownStatuses={register.unknownStatuses}
          answers={options.statusesByKeyword}
          onChange={(statusesByKeyword) => changeOptions({ statusesByKeyword })}
        />
      )}
      {choices.needsDefaults && (
        <DefaultsCard
          netsByDefault={choices.netsByDefault}
          fileSiteNames={register.nets.map(({ siteName }) => siteName)}
          defaults={choices.defaults}
          onChange={choices.changeDefaults}
        />
      )}
    </StepLayout>
  );
}
