import { Banner } from '../../../components/ui';
import { useAppNavigation } from '../../../navigation/routes';
import type { TagLinker } from '../useTagLinker';

export function LinkFailureBanner({ linker }: { linker: TagLinker }) {
  const navigation = useAppNavigation();
  if (!linker.failure) return null;

  const { message, tagOwner } = linker.failure;
  const action = tagOwner && {
    label: `Open ${tagOwner.code}`,
    onPress: () => {
      linker.clearRequest();
      navigation.navigate('NetProfile', { netId: tagOwner.id });
    },
  };
  return <Banner tone="danger" title="Tag not linked" message={message} action={action} />;
}
