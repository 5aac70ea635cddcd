import { useState } from 'react';
import { Keyboard } from 'react-native';

import { DetailScreenLayout } from '../../../components/DetailScreenLayout';
import { CollectedNetList } from '../../../components/tags/CollectedNetList';
import { NetCollector } from '../../../components/tags/NetCollector';
import { ConfirmationSheet, EmptyView, SectionHeading } from '../../../components/ui';
import { listBulkActions, type BulkAction } from '../../../domain/bulkActions';
import { formatCount } from '../../../domain/format';
import type { Net } from '../../../generated/zod.gen';
import type { ScreenProps } from '../../../navigation/routes';
import { useAppDispatch, useAppSelector, useSession } from '../../../store/hooks';
import {
  netsDeselected,
  netsSelected,
  selectionCleared,
  selectSelectedNetIds,
} from '../../../store/selection/selectionSlice';
import { selectSelectedNets } from '../../../store/selection/selectSelectedNets';
import { BulkActionBar } from '../components/BulkActionBar';
import { BulkActionSheet } from '../components/BulkActionSheet';

export function ScanManyScreen({ navigation, route }: ScreenProps<'ScanMany'>) {
  const isFromList = route.params?.isFromList ?? false;
  const dispatch = useAppDispatch();
  const actions = listBulkActions(useSession().member.role);
  const netIds = useAppSelector(selectSelectedNetIds);
  const nets = useAppSelector(selectSelectedNets);
  const [chosenAction, setChosenAction] = useState<BulkAction>();
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);

  function chooseAction(action: BulkAction) {
    Keyboard.dismiss();
    setChosenAction(action);
  }

  // The nets that could not take the action stay selected, since they still need attention.
  function finishAction(savedNets: Net[]) {
    setChosenAction(undefined);
    dispatch(netsDeselected(savedNets.map(({ id }) => id)));
    const isSelectionDone = savedNets.length === nets.length;
    if (isFromList && isSelectionDone && navigation.isFocused()) navigation.goBack();
  }

  if (actions.length === 0) {
    return (
      <DetailScreenLayout title="Scan many">
        <EmptyView
          icon="lock-closed-outline"
          tone="neutral"
          title="Not available for your role"
          message="Your role works on one net at a time. Use Scan to open a net."
        />
      </DetailScreenLayout>
    );
  }

  return (
    <DetailScreenLayout
      title={isFromList ? 'Selected nets' : 'Scan many'}
      // The keyboard and the iOS NFC sheet can cover the count above the list.
      subtitle={nets.length > 0 ? formatCount(nets.length, 'net') : undefined}
      isScrollable={false}
      footer={nets.length > 0 && <BulkActionBar actions={actions} onPress={chooseAction} />}
    >
      <CollectedNetList
        nets={nets}
        emptyView={
          <EmptyView
            icon="copy-outline"
            title="No nets selected"
            message="Scan each net in the load. Then choose one action for all of them."
          />
        }
        onOpen={({ id }) => navigation.navigate('NetProfile', { netId: id })}
        onRemove={({ id }) => dispatch(netsDeselected([id]))}
      >
        <NetCollector
          collectedNetIds={netIds}
          isPaused={chosenAction !== undefined || isConfirmingClear}
          isStartedOnMount={!isFromList}
          describeAddedNet={({ code }) => `${code} added.`}
          onAdd={({ id }) => dispatch(netsSelected([id]))}
        />
        {nets.length > 0 && (
          <SectionHeading
            title={`${formatCount(nets.length, 'net')} selected`}
            action={{ label: 'Clear', onPress: () => setIsConfirmingClear(true) }}
          />
        )}
      </CollectedNetList>
      {chosenAction && (
        <BulkActionSheet
          action={chosenAction}
          nets={nets}
          onSaved={finishAction}
          onClose={() => setChosenAction(undefined)}
        />
      )}
      {isConfirmingClear && (
        <ConfirmationSheet
          title="Clear the selection?"
          message="The nets themselves do not change."
          confirmLabel="Clear selection"
          isDestructive
          onConfirm={() => {
            setIsConfirmingClear(false);
            dispatch(selectionCleared());
          }}
          onClose={() => setIsConfirmingClear(false)}
        />
      )}
    </DetailScreenLayout>
  );
}
