import { useState, type ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { CodeSentCard } from './CodeSentCard';
import { EmailStep, type EmailStepProps } from './EmailStep';
import { FormScreenLayout } from '../../../components/form/FormScreenLayout';

interface EmailCodeFormProps<Values extends FieldValues, Output> extends Omit<
  EmailStepProps,
  'onComplete'
> {
  /** The form of the second step. `children` are its fields. */
  form: UseFormReturn<Values, unknown, Output>;
  saveLabel: string;
  onSave: (values: Output & { email: string }) => Promise<void>;
  children: ReactNode;
}

/** A form in two steps: an email first, and then the code that was sent to it. */
export function EmailCodeForm<Values extends FieldValues, Output>({
  title,
  introduction,
  defaultEmail = '',
  onJoin,
  onSave,
  children,
  ...formProps
}: EmailCodeFormProps<Values, Output>) {
  const [email, setEmail] = useState(defaultEmail);
  const [hasCode, setHasCode] = useState(false);

  if (!hasCode) {
    return (
      <EmailStep
        title={title}
        introduction={introduction}
        defaultEmail={email}
        onJoin={onJoin}
        onComplete={(enteredEmail) => {
          setEmail(enteredEmail);
          setHasCode(true);
        }}
      />
    );
  }
  return (
    <FormScreenLayout
      {...formProps}
      title={title}
      subtitle="Step 2 of 2"
      onSave={(values) => onSave({ ...values, email })}
    >
      <CodeSentCard email={email} onChangeEmail={() => setHasCode(false)} />
      {children}
    </FormScreenLayout>
  );
}
