import type { NfcLibrary } from './loadNfcLibrary';
import { waitForAbort, type NfcSession, type NfcSessionRunner } from './NfcSession';
import { raceWithTimeout } from '../raceWithTimeout';

const SYSTEM_BUSY_RETRY_DELAY_MS = 2_000;

/** Opens one system sheet for each tag. */
export function createIosSessionRunner(library: NfcLibrary): NfcSessionRunner {
  const { default: nfcManager, NfcError, NfcTech } = library;
  const technologies = [NfcTech.MifareIOS, NfcTech.Iso15693IOS, NfcTech.IsoDep];

  /** Resolves to whether a tag was reported, once the sheet has closed. */
  async function readTag({ prompt, signal, reportTag }: NfcSession): Promise<boolean> {
    try {
      const request = nfcManager.requestTechnology(technologies, { alertMessage: prompt });
      await Promise.race([request, waitForAbort(signal)]);
      if (signal.aborted) return false;
      const tag = await nfcManager.getTag({ readNdef: false });
      return tag !== null && reportTag(tag);
    } finally {
      // Cancel only here: a second call resolves before the native session has been invalidated.
      await nfcManager.cancelTechnologyRequest();
    }
  }

  // Core NFC reports SystemBusy while the previous sheet is still closing.
  async function readTagWithRetry(session: NfcSession): Promise<boolean> {
    try {
      return await readTag(session);
    } catch (error) {
      if (!(error instanceof NfcError.SystemBusy)) throw error;
      await raceWithTimeout(waitForAbort(session.signal), SYSTEM_BUSY_RETRY_DELAY_MS);
      return session.signal.aborted ? false : readTag(session);
    }
  }

  return async (session) => {
    try {
      while (!session.signal.aborted) {
        const isReported = await readTagWithRetry(session);
        if (isReported && !session.isContinuous) return 'completed';
      }
      return 'cancelled';
    } catch (error) {
      if (error instanceof NfcError.UserCancel) return 'cancelled';
      if (error instanceof NfcError.Timeout) return 'timeout';
      throw error;
    }
  };
}
