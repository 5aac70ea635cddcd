import type { NfcLibrary } from './loadNfcLibrary';
import { waitForAbort, type NfcSessionRunner } from './NfcSession';

// A read usually ends its session while the phone is still on the tag. Leaving reader mode at that
// moment hands the tag to the system, which opens its own tag viewer over the app.
const READER_MODE_RELEASE_DELAY_MS = 3_000;

/** Listens in reader mode until the session is aborted or NFC is switched off. */
export function createAndroidSessionRunner(library: NfcLibrary): NfcSessionRunner {
  const { default: nfcManager, NfcAdapter, NfcEvents } = library;
  const readerModeFlags =
    NfcAdapter.FLAG_READER_NFC_A |
    NfcAdapter.FLAG_READER_NFC_V |
    NfcAdapter.FLAG_READER_SKIP_NDEF_CHECK;
  let releaseTimer: ReturnType<typeof setTimeout> | undefined;

  function waitUntilDisabled(): Promise<void> {
    return new Promise((resolve) => {
      nfcManager.setEventListener(NfcEvents.StateChanged, ({ state }) => {
        if (state === 'off') resolve();
      });
    });
  }

  function releaseReaderMode(): void {
    void nfcManager.unregisterTagEvent();
  }

  return async ({ signal, reportTag }) => {
    // registerTagEvent also succeeds while NFC is off, and then never reports a tag.
    if (!(await nfcManager.isEnabled())) return 'failed';
    clearTimeout(releaseTimer);
    try {
      nfcManager.setEventListener(NfcEvents.DiscoverTag, reportTag);
      await nfcManager.registerTagEvent({ isReaderModeEnabled: true, readerModeFlags });
      await Promise.race([waitForAbort(signal), waitUntilDisabled()]);
      return signal.aborted ? 'cancelled' : 'failed';
    } finally {
      nfcManager.setEventListener(NfcEvents.DiscoverTag, null);
      nfcManager.setEventListener(NfcEvents.StateChanged, null);
      releaseTimer = setTimeout(releaseReaderMode, READER_MODE_RELEASE_DELAY_MS);
    }
  };
}
