import { DateOrderCard } from './DateOrderCard';
import { DefaultsCard } from './DefaultsCard';
import { StatusWordsCard } from './StatusWordsCard';
import { StepHeading, type StepProps } from './StepHeading';
import { DetailScreenLayout } from '../../../components/DetailScreenLayout';
import { Button } from '../../../components/ui';
import type { ImportChoices } from '../useImportChoices';

interface QuestionsStepProps extends StepProps {
  choices: ImportChoices;
  onContinue: () => void;
}

export function QuestionsStep({ fileName, stepText, choices, onContinue }: QuestionsStepProps) {
  const { register, options, isAnswered, changeOptions } = choices;
  return (
    <DetailScreenLayout
      title="Import nets"
      subtitle={fileName}
      footer={<Button label="Continue" isLarge isDisabled={!isAnswered} onPress={onContinue} />}
    >
      <StepHeading
        stepText={stepText}
        title="Fill in the gaps"
        message="Answer each of these to continue."
      />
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
    </DetailScreenLayout>
  );
}
