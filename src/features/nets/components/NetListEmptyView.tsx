import { EmptyView, type ButtonAction } from '../../../components/ui';

interface NetListEmptyViewProps {
  /** Present while a search or a filter applies. */
  clearAction: ButtonAction | undefined;
  /** Empty for a role that cannot add nets. */
  addActions: readonly ButtonAction[];
}

export function NetListEmptyView({ clearAction, addActions }: NetListEmptyViewProps) {
  if (clearAction) {
    return (
      <EmptyView
        icon="search-outline"
        tone="neutral"
        title="No nets match"
        message="Try another code or name, or fewer filters."
        actions={[clearAction]}
      />
    );
  }
  return (
    <EmptyView
      icon="grid-outline"
      title="No nets yet"
      message={
        addActions.length > 0
          ? 'Add your nets one by one, or import them from a spreadsheet.'
          : 'Nets appear here once a site manager adds them.'
      }
      actions={addActions}
    />
  );
}
