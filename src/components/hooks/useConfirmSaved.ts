import { useCallback } from 'react';

import { useServices } from './useServices';
import { useToast } from '../ui';

/** Returns a function that confirms stored work, with a vibration that is felt through a glove. */
export function useConfirmSaved(): (message: string) => void {
  const { haptics } = useServices();
  const showToast = useToast();
  return useCallback(
    (message) => {
      haptics.playFeedback('success');
      showToast(message);
    },
    [haptics, showToast],
  );
}
