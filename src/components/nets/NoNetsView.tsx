import { useSession } from '../../store/hooks';
import { EmptyView, type ButtonAction } from '../ui';

export function NoNetsView({ onAdd, onImport }: { onAdd: () => void; onImport: () => void }) {
  const { isManager } = useSession();
  const managerActions: ButtonAction[] = [
    { label: 'Add net', icon: 'add', onPress: onAdd },
    { label: 'Import a spreadsheet', icon: 'document-outline', onPress: onImport },
  ];
  return (
    <EmptyView
      icon="grid-outline"
      title="No nets yet"
      message={
        isManager
          ? 'Add your first net, or bring in your whole register at once.'
          : 'Nets appear here once your site manager has added them.'
      }
      actions={isManager ? managerActions : []}
    />
  );
}
