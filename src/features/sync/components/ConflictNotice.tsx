import { FlatList, StyleSheet, View } from 'react-native';

import { ConflictOutcome } from './ConflictOutcome';
import { OverlayDialog } from './OverlayDialog';
import { useTodayNumber } from '../../../components/hooks/useNow';
import { NetCard } from '../../../components/nets/NetCard';
import { Button, ThemedText } from '../../../components/ui';
import { formatCount } from '../../../domain/format';
import type { Net } from '../../../generated/zod.gen';
import { useAppNavigation } from '../../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { conflictsAcknowledged, selectConflictedNets } from '../../../store/sync/syncSlice';
import { theme } from '../../../theme/theme';
import { selectConflicts } from '../conflictSelectors';

function ConflictDialog() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const conflicts = useAppSelector(selectConflicts);
  const todayNumber = useTodayNumber();

  const closeDialog = () => dispatch(conflictsAcknowledged());
  const openNet = (net: Net) => {
    closeDialog();
    navigation.navigate('NetProfile', { netId: net.id });
  };
  const openNotSent = () => {
    closeDialog();
    navigation.navigate('NotSent');
  };

  const introduction =
    conflicts.length === 1
      ? 'Their change arrived before yours. This is how the net stands now.'
      : `Their changes arrived before yours. This is how the ${formatCount(conflicts.length, 'net')} stand now.`;
  return (
    <OverlayDialog title="Net changed by another user" onClose={closeDialog}>
      {/* Not a CardList, which cannot shrink to the height of its rows. */}
      <FlatList
        data={conflicts}
        keyExtractor={({ net }) => net.id}
        renderItem={({ item }) => (
          <View style={styles.conflict}>
            <NetCard net={item.net} todayNumber={todayNumber} onPress={openNet} />
            <ConflictOutcome conflict={item} onOpenNotSent={openNotSent} />
          </View>
        )}
        ListHeaderComponent={<ThemedText color="textSecondary">{introduction}</ThemedText>}
        style={styles.list}
      />
      <Button label="OK" isLarge onPress={closeDialog} />
    </OverlayDialog>
  );
}

export function ConflictNotice() {
  const hasConflicts = useAppSelector((state) => selectConflictedNets(state).length > 0);
  return hasConflicts ? <ConflictDialog /> : null;
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
  conflict: { gap: theme.space.sm, marginTop: theme.space.lg },
});
