import type { TagEvent } from 'react-native-nfc-manager';

import type { TagSessionEnd, TagSessionOptions } from '../../services/TagReader';

export interface NfcSession extends Pick<TagSessionOptions, 'prompt' | 'isContinuous'> {
  /** Aborted when the session is stopped, or replaced by a newer one. */
  signal: AbortSignal;
  /** Returns false when `tag` was ignored as a repeat, or has no UID. */
  reportTag: (tag: TagEvent) => boolean;
}

/** One platform's way of reading. Settles once the native reader can take another session. */
export type NfcSessionRunner = (session: NfcSession) => Promise<TagSessionEnd>;

export function waitForAbort(signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    if (signal.aborted) resolve();
    else signal.addEventListener('abort', () => resolve());
  });
}
