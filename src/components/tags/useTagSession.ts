import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';

import type { NfcAvailability, TagSessionEnd } from '../../services/TagReader';
import { useServices } from '../hooks/useServices';

type SessionState = 'reading' | 'idle' | 'timeout' | 'failed';

export type TagSessionStatus = SessionState | Exclude<NfcAvailability, 'available'>;

export interface TagSession {
  status: TagSessionStatus;
  /** Opens the phone's NFC setting first, when NFC is off. */
  startReading: () => void;
}

interface UseTagSessionOptions {
  /** The instruction in the iOS system sheet. */
  prompt: string;
  /** Whether the iOS system sheet opens again after each tag. */
  isContinuous?: boolean;
  /** True while one of the screen's own sheets is open, or it has no use for a tag. */
  isPaused?: boolean;
  isStartedOnMount?: boolean;
  onTag: (tagUid: string) => void;
}

function useIsForeground(): boolean {
  const { appLifecycle } = useServices();
  const [isForeground, setIsForeground] = useState(() => appLifecycle.isForeground());
  useEffect(() => appLifecycle.onForegroundChange(setIsForeground), [appLifecycle]);
  return isForeground;
}

/** Reads tags while the screen has focus and the app is in the foreground. */
export function useTagSession({
  prompt,
  isContinuous = false,
  isPaused = false,
  isStartedOnMount = true,
  onTag,
}: UseTagSessionOptions): TagSession {
  const { tagReader } = useServices();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isActive = isFocused && isForeground && !isPaused;
  const [wasActive, setWasActive] = useState(isActive);
  const [availability, setAvailability] = useState<NfcAvailability>();
  const [state, setState] = useState<SessionState>(isStartedOnMount ? 'reading' : 'idle');

  // After an interruption a silent reader resumes, whereas a modal system sheet waits for a tap.
  if (isActive !== wasActive) {
    setWasActive(isActive);
    if (!isActive && tagReader.hasSystemSheet) setState('idle');
    else if (state === 'failed') setState('reading');
  }

  const checkAvailability = useCallback(
    () => void tagReader.getAvailability().then(setAvailability),
    [tagReader],
  );

  useEffect(() => {
    if (isActive) checkAvailability();
  }, [checkAvailability, isActive]);

  const handleTag = useEffectEvent(onTag);
  const shouldRead = isActive && availability === 'available' && state === 'reading';

  useEffect(() => {
    if (!shouldRead) return undefined;
    function handleEnd(reason: TagSessionEnd) {
      setState(reason === 'timeout' || reason === 'failed' ? reason : 'idle');
      // Android's quick settings switch NFC off while the app stays in the foreground.
      if (reason === 'failed') checkAvailability();
    }
    return tagReader.startSession({
      prompt,
      isContinuous,
      onTag: (tagUid) => handleTag(tagUid),
      onEnd: handleEnd,
    });
  }, [checkAvailability, isContinuous, prompt, shouldRead, tagReader]);

  async function openSettingsIfDisabled() {
    // Android's quick settings can have switched NFC on since the last check.
    if ((await tagReader.getAvailability()) === 'disabled') await tagReader.openSettings();
  }

  function startReading() {
    Keyboard.dismiss();
    setState('reading');
    if (availability === 'disabled') {
      openSettingsIfDisabled().then(checkAvailability, checkAvailability);
    }
  }

  const isUnavailable = availability === 'disabled' || availability === 'unsupported';
  return { status: isUnavailable ? availability : state, startReading };
}
