import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { FinishStockTakeSheet } from './FinishStockTakeSheet';
import { StockTakeTabs } from './StockTakeTabs';
import { DetailScreenLayout } from '../../../components/DetailScreenLayout';
import { CollectedNetList } from '../../../components/tags/CollectedNetList';
import { NetCollector } from '../../../components/tags/NetCollector';
import { Button, ConfirmationSheet, ThemedText } from '../../../components/ui';
import { compareStock, type StockTakeGroup } from '../../../domain/stockTake';
import type { Net, SiteLocation } from '../../../generated/zod.gen';
import { useAppNavigation } from '../../../navigation/routes';
import { useAppSelector } from '../../../store/hooks';
import { selectAllNets, selectSitesById } from '../../../store/selectors';

const EMPTY_GROUP_MESSAGES: Record<StockTakeGroup, string> = {
  found: 'None of the nets recorded here has been scanned yet.',
  missing: 'No net is missing.',
  elsewhere: 'No scanned net is recorded elsewhere.',
};

export function StockTakeRun({ location }: { location: SiteLocation }) {
  const navigation = useAppNavigation();
  const nets = useAppSelector(selectAllNets);
  const site = useAppSelector((state) => selectSitesById(state).get(location.siteId));
  const [scannedNetIds, setScannedNetIds] = useState<string[]>([]);
  const [group, setGroup] = useState<StockTakeGroup>('missing');
  const [isFinishing, setIsFinishing] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const isFinishedRef = useRef(false);
  const hasScans = scannedNetIds.length > 0;
  const result = useMemo(
    () => compareStock(nets, location.id, scannedNetIds),
    [location.id, nets, scannedNetIds],
  );

  usePreventRemove(hasScans, ({ data }) => {
    if (isFinishedRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function removeNet({ id }: Net) {
    setScannedNetIds((netIds) => netIds.filter((netId) => netId !== id));
  }

  function describeScannedNet({ code, locationId }: Net) {
    return locationId === location.id ? `${code} found.` : `${code} found, but recorded elsewhere.`;
  }

  function openFinishSheet() {
    Keyboard.dismiss();
    setIsFinishing(true);
  }

  function closeFinishedRun() {
    isFinishedRef.current = true;
    setIsFinishing(false);
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <DetailScreenLayout
      title="Stock-take"
      subtitle={[location.name, site?.name].filter(Boolean).join(' · ')}
      isScrollable={false}
      footer={hasScans && <Button label="Finish stock-take" isLarge onPress={openFinishSheet} />}
    >
      <CollectedNetList
        nets={result[group]}
        emptyView={
          <ThemedText color="textSecondary" isCentered>
            {EMPTY_GROUP_MESSAGES[group]}
          </ThemedText>
        }
        onOpen={({ id }) => navigation.navigate('NetProfile', { netId: id })}
        onRemove={group === 'missing' ? undefined : removeNet}
      >
        <NetCollector
          collectedNetIds={scannedNetIds}
          isPaused={isFinishing || blockedAction !== undefined}
          describeAddedNet={describeScannedNet}
          onAdd={({ id }) => setScannedNetIds((netIds) => [...netIds, id])}
        />
        <StockTakeTabs result={result} selectedGroup={group} onSelect={setGroup} />
      </CollectedNetList>
      {isFinishing && (
        <FinishStockTakeSheet
          location={location}
          result={result}
          onFinished={closeFinishedRun}
          onClose={() => setIsFinishing(false)}
        />
      )}
      {blockedAction && (
        <ConfirmationSheet
          title="Discard this stock-take?"
          message="Your count will be lost, and no net will be moved."
          confirmLabel="Discard"
          cancelLabel="Keep scanning"
          isDestructive
          onConfirm={() => {
            setBlockedAction(undefined);
            navigation.dispatch(blockedAction);
          }}
          onClose={() => setBlockedAction(undefined)}
        />
      )}
    </DetailScreenLayout>
  );
}
