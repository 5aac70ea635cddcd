import { DetailScreenLayout } from '../../../components/DetailScreenLayout';
import { ERROR_MESSAGES } from '../../../components/errorMessages';
import { EmptyView } from '../../../components/ui';
import type { ScreenProps } from '../../../navigation/routes';
import { useAppSelector } from '../../../store/hooks';
import { selectNet } from '../../../store/selectors';
import { TagLinkPanel } from '../components/TagLinkPanel';
import { useTagLinker } from '../useTagLinker';

export function LinkTagScreen({ navigation, route }: ScreenProps<'LinkTag'>) {
  const net = useAppSelector((state) => selectNet(state, route.params.netId));
  const closeScreen = () => {
    if (navigation.isFocused()) navigation.goBack();
  };
  const linker = useTagLinker(closeScreen);

  return (
    <DetailScreenLayout title="Link tag">
      {net && !net.archived ? (
        <TagLinkPanel net={net} linker={linker} />
      ) : (
        <EmptyView
          icon="archive-outline"
          tone="neutral"
          title="Cannot link a tag"
          message={net ? ERROR_MESSAGES.net_archived : ERROR_MESSAGES.net_not_found}
          actions={[{ label: 'Go back', onPress: closeScreen }]}
        />
      )}
    </DetailScreenLayout>
  );
}
