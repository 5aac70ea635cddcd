import { useState } from 'react';

/** The state of a flow that asks for an email first, and then for the code that was sent to it. */
export function useEmailStep(initialEmail = '') {
  const [state, setState] = useState({ email: initialEmail, isComplete: false });
  return {
    ...state,
    completeStep: (email: string) => setState({ email, isComplete: true }),
    reopenStep: () => setState({ ...state, isComplete: false }),
  };
}
