import { NativeModules } from 'react-native';
import type { TagEvent } from 'react-native-nfc-manager';

import { FakeNfcModule, SHEET_CLOSE_DURATION_MS } from './FakeNfcModule';
import type { TagReader, TagSessionOptions } from '../../services/TagReader';
import { createTagReader } from '../nfc/createTagReader';

export const FIRST_TAG = { id: '04A1B2C3D4E580' };
export const SECOND_TAG = { id: '04112233445581' };

// One instance for a test file, because the library keeps the module that it finds on import.
export const nfcModule = new FakeNfcModule();

export function createTestTagReader(): TagReader {
  nfcModule.reset();
  NativeModules.NfcManager = nfcModule;
  return createTagReader();
}

export function flushNativeCalls(): Promise<void> {
  return jest.advanceTimersByTimeAsync(SHEET_CLOSE_DURATION_MS);
}

export async function startSession(
  reader: TagReader,
  { prompt = 'Hold the phone to the tag', isContinuous = false }: Partial<TagSessionOptions> = {},
) {
  const handlers = { onTag: jest.fn(), onEnd: jest.fn() };
  const stop = reader.startSession({ prompt, isContinuous, ...handlers });
  await flushNativeCalls();
  return { ...handlers, stop };
}

export async function presentTag(tag: TagEvent): Promise<void> {
  nfcModule.presentTag(tag);
  await flushNativeCalls();
}
