import { DetailScreenLayout } from '../../../components/DetailScreenLayout';
import { EmptyView } from '../../../components/ui';
import { useAppNavigation } from '../../../navigation/routes';

/** A net that was added on this phone disappears if the server refuses it. */
export function NetNotFoundView() {
  const navigation = useAppNavigation();
  return (
    <DetailScreenLayout title="Net">
      <EmptyView
        icon="help-circle-outline"
        tone="neutral"
        title="This net is not registered"
        message="If you just added it, Not sent says why it was refused."
        actions={[{ label: 'Open Not sent', onPress: () => navigation.replace('NotSent') }]}
      />
    </DetailScreenLayout>
  );
}
