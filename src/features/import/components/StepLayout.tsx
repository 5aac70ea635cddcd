import type { ReactNode } from 'react';

import { StepHeading, type StepProps } from './StepHeading';
import { DetailScreenLayout } from '../../../components/DetailScreenLayout';
import { Button } from '../../../components/ui';

interface StepLayoutProps extends StepProps {
  title: string;
  message: string;
  canContinue: boolean;
  onContinue: () => void;
  children: ReactNode;
}

/** A step before the preview. */
export function StepLayout(props: StepLayoutProps) {
  const { fileName, canContinue, onContinue, children, ...headingProps } = props;
  return (
    <DetailScreenLayout
      title="Import nets"
      subtitle={fileName}
      footer={<Button label="Continue" isLarge isDisabled={!canContinue} onPress={onContinue} />}
    >
      <StepHeading {...headingProps} />
      {children}
    </DetailScreenLayout>
  );
}
