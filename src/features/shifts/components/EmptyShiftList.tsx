import { EmptyView } from '../../../components/ui';

interface EmptyShiftListProps {
  isFiltered: boolean;
  onClearFilter: () => void;
}

export function EmptyShiftList({ isFiltered, onClearFilter }: EmptyShiftListProps) {
  return isFiltered ? (
    <EmptyView
      icon="filter-outline"
      title="No shifts match"
      message="Change the filters, or clear them to see every shift."
      actions={[{ label: 'Clear filters', onPress: onClearFilter }]}
    />
  ) : (
    <EmptyView
      icon="time-outline"
      title="No shifts yet"
      message="Clock in when you start work. Your location is saved only when you clock in and out, and site managers can see it."
    />
  );
}
