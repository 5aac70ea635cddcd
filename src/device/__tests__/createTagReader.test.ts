import { NativeModules, Platform } from 'react-native';

import {
  createTestTagReader,
  FIRST_TAG,
  nfcModule,
  presentTag,
  SECOND_TAG,
  startSession,
} from './tagReaderFixture';
import type { TagReader } from '../../services/TagReader';
import { createTagReader } from '../nfc/createTagReader';

let reader: TagReader;

beforeEach(() => {
  jest.useFakeTimers();
  reader = createTestTagReader();
});

afterEach(() => jest.useRealTimers());

describe('availability', () => {
  it('is available with NFC hardware', async () => {
    expect(await reader.getAvailability()).toBe('available');
  });

  it('is unsupported without NFC hardware', async () => {
    nfcModule.state.hasHardware = false;

    expect(await reader.getAvailability()).toBe('unsupported');
  });

  it('is unsupported without the native module', async () => {
    NativeModules.NfcManager = undefined;

    expect(await createTagReader().getAvailability()).toBe('unsupported');
  });

  it('fails a session without NFC hardware', async () => {
    nfcModule.state.hasHardware = false;

    const { onEnd } = await startSession(reader);

    expect(onEnd.mock.calls).toEqual([['failed']]);
  });

  it('fails a session without the native module', async () => {
    NativeModules.NfcManager = undefined;

    const { onEnd } = await startSession(createTagReader());

    expect(onEnd.mock.calls).toEqual([['failed']]);
  });
});

describe('UIDs', () => {
  it('gives one ISO 15693 tag the same UID on both platforms', async () => {
    const { onTag } = await startSession(reader);

    await presentTag(
      Platform.OS === 'android'
        ? { id: 'AD3C117E000104E0', techTypes: ['android.nfc.tech.NfcV'] }
        : { id: 'E00401007E113CAD', tech: 'iso15693' },
    );

    expect(onTag.mock.calls).toEqual([['E00401007E113CAD']]);
  });

  it('keeps the byte order of an NFC-A UID', async () => {
    const { onTag } = await startSession(reader);

    await presentTag({ id: '04A1B2C3D4E5E0', techTypes: ['android.nfc.tech.NfcA'] });

    expect(onTag.mock.calls).toEqual([['04A1B2C3D4E5E0']]);
  });

  it('reports a UID in upper case', async () => {
    const { onTag } = await startSession(reader);

    await presentTag({ id: '04a1b2c3' });

    expect(onTag.mock.calls).toEqual([['04A1B2C3']]);
  });

  it('keeps reading after a tag with no UID', async () => {
    const { onTag } = await startSession(reader);

    await presentTag({});
    await presentTag(FIRST_TAG);

    expect(onTag.mock.calls).toEqual([[FIRST_TAG.id]]);
  });
});

describe('consecutive reads', () => {
  it('reports each tag of a continuous session', async () => {
    const { onTag } = await startSession(reader, { isContinuous: true });

    await presentTag(FIRST_TAG);
    await presentTag(SECOND_TAG);

    expect(onTag.mock.calls).toEqual([[FIRST_TAG.id], [SECOND_TAG.id]]);
  });

  it('ignores the same UID within 2 seconds', async () => {
    const { onTag } = await startSession(reader, { isContinuous: true });

    await presentTag(FIRST_TAG);
    await presentTag(FIRST_TAG);

    expect(onTag).toHaveBeenCalledTimes(1);
  });

  it('reports the same UID again after 2 seconds', async () => {
    const { onTag } = await startSession(reader, { isContinuous: true });

    await presentTag(FIRST_TAG);
    await jest.advanceTimersByTimeAsync(2_000);
    await presentTag(FIRST_TAG);

    expect(onTag).toHaveBeenCalledTimes(2);
  });

  it('ignores a repeat from the previous session', async () => {
    const previousSession = await startSession(reader);
    await presentTag(FIRST_TAG);
    previousSession.stop();
    const { onTag } = await startSession(reader);

    await presentTag(FIRST_TAG);

    expect(onTag).not.toHaveBeenCalled();
  });
});

describe('stopping and replacing a session', () => {
  it('calls no handler after a stop', async () => {
    const { onTag, onEnd, stop } = await startSession(reader);

    stop();
    await presentTag(FIRST_TAG);

    expect(onTag).not.toHaveBeenCalled();
    expect(onEnd).not.toHaveBeenCalled();
  });

  it('leaves the native reader alone when stopped at once', async () => {
    const stop = reader.startSession({
      prompt: 'Scan',
      isContinuous: false,
      onTag: jest.fn(),
      onEnd: jest.fn(),
    });

    stop();
    await jest.advanceTimersByTimeAsync(0);

    expect(nfcModule.state.sheet).toBeUndefined();
    expect(nfcModule.state.readerOptions).toBeUndefined();
  });

  it('reads in a session that starts right after another stops', async () => {
    const previousSession = await startSession(reader);

    previousSession.stop();
    const { onTag } = await startSession(reader);
    await presentTag(FIRST_TAG);

    expect(onTag.mock.calls).toEqual([[FIRST_TAG.id]]);
  });

  it('reads in a session that starts from the previous onTag', async () => {
    const previousSession = await startSession(reader);
    const onTag = jest.fn();
    previousSession.onTag.mockImplementation(() => {
      previousSession.stop();
      reader.startSession({ prompt: 'Scan', isContinuous: false, onTag, onEnd: jest.fn() });
    });

    await presentTag(FIRST_TAG);
    await presentTag(SECOND_TAG);

    expect(onTag.mock.calls).toEqual([[SECOND_TAG.id]]);
  });

  it('cancels a running session when another starts', async () => {
    const { onEnd } = await startSession(reader);

    await startSession(reader);

    expect(onEnd.mock.calls).toEqual([['cancelled']]);
  });

  it('keeps reading when a replaced session is stopped late', async () => {
    const previousSession = await startSession(reader);
    const { onTag } = await startSession(reader);

    previousSession.stop();
    await jest.runAllTimersAsync();
    await presentTag(FIRST_TAG);

    expect(onTag.mock.calls).toEqual([[FIRST_TAG.id]]);
  });
});
