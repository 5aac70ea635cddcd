import { useState } from 'react';

import { NetCodeInput } from './NetCodeInput';
import { ScanLogBanner } from './ScanLogBanner';
import { ScanTarget } from './ScanTarget';
import { useFindNet } from './useFindNet';
import { useScanLog } from './useScanLog';
import { useTagSession } from './useTagSession';
import type { Net } from '../../generated/zod.gen';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { useServices } from '../hooks/useServices';
import { Banner } from '../ui';

type ReadOutcome = { kind: 'unknown_tag' } | { kind: 'added' | 'repeated'; net: Net };

interface NetCollectorProps {
  collectedNetIds: readonly string[];
  isPaused: boolean;
  isStartedOnMount?: boolean;
  /** The message that confirms a new net. */
  describeAddedNet: (net: Net) => string;
  onAdd: (net: Net) => void;
}

/** Takes one net after another, by tag or by code, and logs a scan for each that it adds. */
export function NetCollector({
  collectedNetIds,
  describeAddedNet,
  onAdd,
  ...sessionOptions
}: NetCollectorProps) {
  const { haptics } = useServices();
  const { findByTagUid } = useFindNet();
  const scanLog = useScanLog();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [outcome, setOutcome] = useState<ReadOutcome>();

  function collectNet(net: Net) {
    const isRepeat = collectedNetIds.includes(net.id);
    haptics.playFeedback(isRepeat ? 'warning' : 'success');
    setOutcome({ kind: isRepeat ? 'repeated' : 'added', net });
    if (isRepeat) return;
    onAdd(net);
    scanLog.logScan(net.id);
  }

  function collectTag(tagUid: string) {
    const net = findByTagUid(tagUid);
    if (net) {
      collectNet(net);
    } else {
      haptics.playFeedback('error');
      setOutcome({ kind: 'unknown_tag' });
    }
  }

  const session = useTagSession({
    ...sessionOptions,
    prompt: 'Hold the phone to the next tag. Tap Cancel when you have scanned them all.',
    isContinuous: true,
    onTag: collectTag,
  });

  function renderOutcome() {
    if (outcome?.kind === 'unknown_tag') {
      return <Banner tone="danger" message="Unknown tag. Type the net's code instead." />;
    }
    if (!outcome || !collectedNetIds.includes(outcome.net.id)) return null;
    return outcome.kind === 'added' ? (
      <Banner tone="success" message={describeAddedNet(outcome.net)} />
    ) : (
      <Banner tone="neutral" message={`${outcome.net.code} is already on the list.`} />
    );
  }

  return (
    <>
      {/* A small phone has room for only one of the target and the field above the keyboard. */}
      {!isKeyboardVisible && <ScanTarget session={session} isCompact />}
      {renderOutcome()}
      <ScanLogBanner scanLog={scanLog} />
      <NetCodeInput submitLabel="Add" onNet={collectNet} />
    </>
  );
}
