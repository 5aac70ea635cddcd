import { useState } from 'react';
import { Keyboard } from 'react-native';

import { LinkFailureBanner } from './LinkFailureBanner';
import { NetPickerSheet } from './NetPickerSheet';
import { ReplaceTagFooter } from './ReplaceTagConfirmation';
import { UnknownTagCard } from './UnknownTagCard';
import { useIsKeyboardVisible } from '../../../components/hooks/useIsKeyboardVisible';
import { useServices } from '../../../components/hooks/useServices';
import { NetCodeInput } from '../../../components/tags/NetCodeInput';
import { ScanTarget } from '../../../components/tags/ScanTarget';
import { useFindNet } from '../../../components/tags/useFindNet';
import { useTagSession } from '../../../components/tags/useTagSession';
import { LinkRow, RowGroup } from '../../../components/ui';
import { listBulkActions } from '../../../domain/bulkActions';
import type { Net } from '../../../generated/zod.gen';
import { useAppNavigation } from '../../../navigation/routes';
import { useAppSelector, useSession } from '../../../store/hooks';
import { selectRecords } from '../../../store/selectors';
import { useTagLinker } from '../useTagLinker';

/** Opens the net of a tag or a code. It starts reading when it is mounted. */
export function Scanner({ onScan }: { onScan: (netId: string) => void }) {
  const navigation = useAppNavigation();
  const { haptics } = useServices();
  const { member, isManager } = useSession();
  const { findByTagUid } = useFindNet();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [unmatchedTagUid, setUnmatchedTagUid] = useState<string>();
  const [isPickingNet, setIsPickingNet] = useState(false);
  const linker = useTagLinker(() => setUnmatchedTagUid(undefined));
  const netToRetag = linker.replacement?.net;
  const isSheetOpen = isPickingNet || netToRetag !== undefined;

  // The Net form or a sync can link the tag after it was read.
  const netIdsByTagUid = useAppSelector((state) => selectRecords(state).netIdsByTagUid);
  const isTagUnknown = unmatchedTagUid !== undefined && !netIdsByTagUid.has(unmatchedTagUid);

  function clearLastRead() {
    setUnmatchedTagUid(undefined);
    linker.clearRequest();
  }

  function openNet(net: Net) {
    haptics.playFeedback('success');
    Keyboard.dismiss();
    clearLastRead();
    navigation.navigate('NetProfile', { netId: net.id });
    onScan(net.id);
  }

  function openTag(tagUid: string) {
    const net = findByTagUid(tagUid);
    if (net) {
      openNet(net);
    } else {
      haptics.playFeedback('error');
      setUnmatchedTagUid(tagUid);
    }
  }

  function closePicker() {
    setIsPickingNet(false);
    linker.clearRequest();
  }

  function linkToNet(net: Net) {
    Keyboard.dismiss();
    if (isTagUnknown) linker.requestLink({ net, tagUid: unmatchedTagUid });
    else navigation.navigate('LinkTag', { netId: net.id });
  }

  const session = useTagSession({
    prompt: "Hold the top of the phone to the net's tag.",
    isPaused: isSheetOpen,
    onTag: openTag,
  });

  return (
    <>
      <LinkFailureBanner linker={linker} />
      {isTagUnknown ? (
        <UnknownTagCard
          tagUid={unmatchedTagUid}
          onLink={() => setIsPickingNet(true)}
          onScanAgain={() => {
            clearLastRead();
            session.startReading();
          }}
        />
      ) : (
        <ScanTarget session={session} isCompact={isKeyboardVisible} />
      )}
      <NetCodeInput submitLabel="Open" onNet={openNet} />
      {!isTagUnknown && listBulkActions(member.role).length > 0 && (
        <RowGroup>
          <LinkRow
            title="Scan many"
            icon="copy-outline"
            onPress={() => navigation.navigate('ScanMany')}
          />
          {isManager && session.status !== 'unsupported' && (
            <LinkRow
              title="Link to existing net"
              icon="link-outline"
              onPress={() => setIsPickingNet(true)}
            />
          )}
        </RowGroup>
      )}
      {isSheetOpen && (
        <NetPickerSheet
          selectedNetId={netToRetag?.id}
          footer={netToRetag && <ReplaceTagFooter net={netToRetag} linker={linker} />}
          onSelect={linkToNet}
          onClose={closePicker}
        />
      )}
    </>
  );
}
