import { useFormState } from 'react-hook-form';

import type { DeleteTarget } from './DeleteSheet';
import { selectNetCounts } from '../../../components/sites/selectNetCounts';
import { Banner, Button } from '../../../components/ui';
import type { NetFilter } from '../../../domain/netFilter';
import { describeRequiredMove } from '../../../domain/siteContents';
import { useAppSelector } from '../../../store/hooks';

interface DeleteControlProps {
  target: DeleteTarget;
  onDelete: (target: DeleteTarget) => void;
  onShowNets: (filter: NetFilter) => void;
}

/** An edit form's Delete button, or the reason why nets prevent the delete. It requires a FormProvider. */
export function DeleteControl({ target, onDelete, onShowNets }: DeleteControlProps) {
  const { recordType, id } = target;
  const { isDirty } = useFormState();
  const netCounts = useAppSelector((state) => selectNetCounts(state).get(id));

  if (!netCounts) {
    return (
      <Button
        label={`Delete ${recordType}`}
        icon="trash-outline"
        variant="dangerSecondary"
        onPress={() => onDelete(target)}
      />
    );
  }

  const filter: NetFilter = {
    ...(recordType === 'site' ? { siteId: id } : { locationId: id }),
    ...(netCounts.activeCount === 0 && { isArchived: true }),
  };
  return (
    <Banner
      tone="neutral"
      message={describeRequiredMove(recordType, netCounts)}
      // The link closes the form, which would lose its unsaved input.
      action={isDirty ? undefined : { label: 'Show nets', onPress: () => onShowNets(filter) }}
    />
  );
}
