import { StyleSheet, View } from 'react-native';

import { ERROR_MESSAGES } from '../../../components/errorMessages';
import { cardStyles, EmptyView, type ButtonAction } from '../../../components/ui';
import { isRandomTagUid } from '../../../domain/tagUids';
import { useAppNavigation } from '../../../navigation/routes';
import { useSession } from '../../../store/hooks';

interface UnknownTagCardProps {
  tagUid: string;
  onLink: () => void;
  onScanAgain: () => void;
}

function describeUnknownTag(tagUid: string, isManager: boolean): string {
  if (isRandomTagUid(tagUid)) return ERROR_MESSAGES.random_tag_uid;
  return isManager
    ? 'This tag is not linked to a net yet.'
    : "Type the net's code below, and ask a site manager to link this tag.";
}

export function UnknownTagCard({ tagUid, onLink, onScanAgain }: UnknownTagCardProps) {
  const navigation = useAppNavigation();
  const { isManager } = useSession();
  const canLink = isManager && !isRandomTagUid(tagUid);
  const linkActions: ButtonAction[] = [
    { label: 'Register to new net', onPress: () => navigation.navigate('NetForm', { tagUid }) },
    { label: 'Link to existing net', onPress: onLink },
  ];
  return (
    <View aria-live="polite" style={[cardStyles.surface, styles.card]}>
      <EmptyView
        icon="help-outline"
        tone="warning"
        title="Unknown tag"
        message={describeUnknownTag(tagUid, isManager)}
        actions={[
          ...(canLink ? linkActions : []),
          { label: 'Scan another tag', onPress: onScanAgain },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
});
