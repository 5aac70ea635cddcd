import { useRef, useState } from 'react';

import { getErrorMessage } from '../errorMessages';

export interface AsyncAction<Args extends unknown[] = []> {
  /** Ignored while a previous call is running, so a double tap acts once. */
  run: (...args: Args) => void;
  isBusy: boolean;
  /** The last call's failure, in the users' words. */
  errorMessage: string | undefined;
}

export function useAsyncAction<Args extends unknown[] = []>(
  action: (...args: Args) => Promise<unknown>,
): AsyncAction<Args> {
  // A second tap can arrive before the render that disables the button.
  const isRunningRef = useRef(false);
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function runAction(args: Args) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsBusy(true);
    setErrorMessage(undefined);
    try {
      await action(...args);
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
    isRunningRef.current = false;
    setIsBusy(false);
  }

  return { run: (...args) => void runAction(args), isBusy, errorMessage };
}
