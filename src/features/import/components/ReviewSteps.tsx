import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { ColumnsStep } from './ColumnsStep';
import { PreviewStep } from './PreviewStep';
import { QuestionsStep } from './QuestionsStep';
import type { ImportPlan } from '../../../domain/import/planImport';
import { useAppNavigation } from '../../../navigation/routes';
import type { RegisterFile } from '../readRegisterFile';
import { useImportChoices } from '../useImportChoices';

type Step = 'columns' | 'questions' | 'preview';

interface ReviewStepsProps {
  file: RegisterFile;
  onConfirm: (plan: ImportPlan) => void;
  /** Returns to the choice of a file. */
  onRestart: () => void;
}

/** The steps between picking `file` and confirming it. None of them writes anything. */
export function ReviewSteps({ file, onConfirm, onRestart }: ReviewStepsProps) {
  const navigation = useAppNavigation();
  const choices = useImportChoices(file);
  const [step, setStep] = useState<Step>('columns');

  const hasQuestionsStep = choices.hasQuestions || step === 'questions';
  const steps: Step[] = hasQuestionsStep
    ? ['columns', 'questions', 'preview']
    : ['columns', 'preview'];
  const stepIndex = steps.indexOf(step);
  const showNextStep = () => setStep(steps[stepIndex + 1] ?? step);

  // Back goes one step back. Any other action, such as opening an alert, leaves the screen.
  usePreventRemove(true, ({ data: { action } }) => {
    const previousStep = steps[stepIndex - 1];
    if (action.type !== 'GO_BACK' && action.type !== 'POP') navigation.dispatch(action);
    else if (previousStep) setStep(previousStep);
    else onRestart();
  });

  const stepProps = { fileName: file.name, stepText: `Step ${stepIndex + 1} of ${steps.length}` };
  switch (step) {
    case 'columns': {
      const isHeaderRecognised = file.register.columns.some(({ field }) => field);
      return (
        <ColumnsStep
          {...stepProps}
          columns={choices.register.columns}
          hasHeader={isHeaderRecognised ? undefined : (choices.options.hasHeader ?? true)}
          // Other date columns raise another question, so the previous answer is cleared.
          onChange={(changes) => choices.changeOptions({ ...changes, dateOrder: undefined })}
          onContinue={showNextStep}
        />
      );
    }
    case 'questions':
      return <QuestionsStep {...stepProps} choices={choices} onContinue={showNextStep} />;
    case 'preview':
      return (
        <PreviewStep {...stepProps} choices={choices} onConfirm={onConfirm} onRestart={onRestart} />
      );
  }
}
