import { EmptyView, type ButtonAction } from '../../../components/ui';
import { useAppNavigation } from '../../../navigation/routes';
import { useSession } from '../../../store/hooks';

export function NoNetsView() {
  const navigation = useAppNavigation();
  const { isManager } = useSession();
  const managerActions: ButtonAction[] = [
    { label: 'Add net', icon: 'add', onPress: () => navigation.navigate('NetForm') },
    {
      label: 'Import a spreadsheet',
      icon: 'document-outline',
      onPress: () => navigation.navigate('Import'),
    },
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
