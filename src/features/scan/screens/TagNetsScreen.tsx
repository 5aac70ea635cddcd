import { useMemo, useState } from 'react';

import { DetailScreenLayout } from '../../../components/DetailScreenLayout';
import { Button, EmptyView, ProgressBar, TwoColumnGrid } from '../../../components/ui';
import { formatCount } from '../../../domain/format';
import { listUntaggedNets } from '../../../domain/untaggedNets';
import type { Net } from '../../../generated/zod.gen';
import type { ScreenProps } from '../../../navigation/routes';
import { useAppSelector } from '../../../store/hooks';
import { selectNets } from '../../../store/selectors';
import { NetPickerSheet } from '../components/NetPickerSheet';
import { TagLinkPanel } from '../components/TagLinkPanel';
import { useTagLinker } from '../useTagLinker';

export function TagNetsScreen({ navigation }: ScreenProps<'TagNets'>) {
  const nets = useAppSelector(selectNets);
  // Held by id, so that a net arriving by sync never replaces the one that the user is tagging.
  const [currentNetId, setCurrentNetId] = useState(() => listUntaggedNets(nets)[0]?.id);
  const [isSearching, setIsSearching] = useState(false);
  const untaggedNets = useMemo(() => listUntaggedNets(nets, currentNetId), [currentNetId, nets]);
  const [currentNet, nextNet] = untaggedNets;
  const linker = useTagLinker(() => setCurrentNetId(nextNet?.id));

  function showNet(net: Net | undefined) {
    linker.clearRequest();
    setCurrentNetId(net?.id);
  }

  if (!currentNet) {
    return (
      <DetailScreenLayout title="Tag nets">
        {nets.length === 0 ? (
          <EmptyView
            icon="pricetags-outline"
            title="No nets to tag"
            message="Import your nets first, then link a tag to each one here."
            actions={[{ label: 'Import nets', onPress: () => navigation.navigate('Import') }]}
          />
        ) : (
          <EmptyView
            icon="checkmark-done-outline"
            title="Every net has a tag"
            message="Other phones recognise new tags once they have synced."
            actions={[{ label: 'Done', onPress: () => navigation.popTo('Tabs') }]}
          />
        )}
      </DetailScreenLayout>
    );
  }

  const footer = (
    <TwoColumnGrid>
      <Button
        label="Find net"
        icon="search-outline"
        variant="secondary"
        isLarge
        onPress={() => setIsSearching(true)}
      />
      <Button
        label="Skip"
        icon="play-skip-forward-outline"
        variant="secondary"
        isLarge
        isDisabled={!nextNet}
        onPress={() => showNet(nextNet)}
      />
    </TwoColumnGrid>
  );

  return (
    <DetailScreenLayout
      title="Tag nets"
      subtitle={`${formatCount(untaggedNets.length, 'net')} left to tag`}
      footer={footer}
    >
      <ProgressBar value={nets.length - untaggedNets.length} total={nets.length} />
      <TagLinkPanel net={currentNet} linker={linker} isContinuous isPaused={isSearching} />
      {isSearching && (
        <NetPickerSheet isUntaggedOnly onSelect={showNet} onClose={() => setIsSearching(false)} />
      )}
    </DetailScreenLayout>
  );
}
