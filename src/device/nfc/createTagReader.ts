import { Platform } from 'react-native';
import type { TagEvent } from 'react-native-nfc-manager';

import { createAndroidSessionRunner } from './createAndroidSessionRunner';
import { createIosSessionRunner } from './createIosSessionRunner';
import { createRepeatFilter } from './createRepeatFilter';
import { getTagUid } from './getTagUid';
import { loadNfcLibrary } from './loadNfcLibrary';
import type { NfcSession } from './NfcSession';
import type { TagReader, TagSessionEnd } from '../../services/TagReader';
import { createSerialQueue } from '../createSerialQueue';

/** The phone has one reader, so a new session cancels the running one and waits for it to end. */
export function createTagReader(): TagReader {
  const isIos = Platform.OS === 'ios';
  const library = loadNfcLibrary();
  const nfcManager = library?.default;
  const createSessionRunner = isIos ? createIosSessionRunner : createAndroidSessionRunner;
  const runPlatformSession = library && createSessionRunner(library);
  const enqueueTask = createSerialQueue();
  // Shared by all sessions, so that the next screen does not receive a tag still held to the phone.
  const acceptTagUid = createRepeatFilter();
  let latestController: AbortController | undefined;

  async function runSession(session: NfcSession): Promise<TagSessionEnd> {
    if (!nfcManager || !runPlatformSession) return 'failed';
    if (session.signal.aborted) return 'cancelled';
    try {
      await nfcManager.start();
      return await runPlatformSession(session);
    } catch {
      return 'failed';
    }
  }

  return {
    hasSystemSheet: isIos,

    async getAvailability() {
      try {
        if (!nfcManager || !(await nfcManager.isSupported())) return 'unsupported';
        return (await nfcManager.isEnabled()) ? 'available' : 'disabled';
      } catch {
        return 'unsupported';
      }
    },

    async openSettings() {
      if (!isIos) await nfcManager?.goToNfcSetting();
    },

    startSession({ prompt, isContinuous, onTag, onEnd }) {
      latestController?.abort();
      const controller = new AbortController();
      latestController = controller;
      const { signal } = controller;
      let isStopped = false;

      function reportTag(tag: TagEvent): boolean {
        const tagUid = getTagUid(tag);
        if (signal.aborted || tagUid === null || !acceptTagUid(tagUid)) return false;
        onTag(tagUid);
        return true;
      }

      const session = { prompt, isContinuous, signal, reportTag };
      void enqueueTask(() => runSession(session)).then((reason) => {
        if (!isStopped) onEnd(reason);
      });

      return () => {
        isStopped = true;
        controller.abort();
      };
    },
  };
}
