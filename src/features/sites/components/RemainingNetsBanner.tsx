import { useState } from 'react';
import { useFormState } from 'react-hook-form';

import { DiscardChangesSheet } from '../../../components/form/DiscardChangesSheet';
import { Banner } from '../../../components/ui';
import type { NetFilter } from '../../../domain/netFilter';
import { useAppNavigation } from '../../../navigation/routes';

interface RemainingNetsBannerProps {
  message: string;
  filter: NetFilter;
  onClose: () => void;
}

/** Links from an edit form to the nets that prevent a delete. It requires a FormProvider. */
export function RemainingNetsBanner({ message, filter, onClose }: RemainingNetsBannerProps) {
  const navigation = useAppNavigation();
  const { isDirty } = useFormState();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function showNets() {
    onClose();
    navigation.popTo('Tabs', { screen: 'NetList', params: { filter } });
  }

  return (
    <>
      <Banner
        tone="neutral"
        message={message}
        action={{
          label: 'Show nets',
          onPress: isDirty ? () => setIsConfirmingDiscard(true) : showNets,
        }}
      />
      {isConfirmingDiscard && (
        <DiscardChangesSheet onDiscard={showNets} onClose={() => setIsConfirmingDiscard(false)} />
      )}
    </>
  );
}
