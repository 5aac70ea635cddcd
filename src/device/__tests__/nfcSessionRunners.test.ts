import { describeOnPlatform } from './describeOnPlatform';
import { CORE_NFC_ERRORS } from './FakeNfcModule';
import {
  createTestTagReader,
  FIRST_TAG,
  flushNativeCalls,
  nfcModule,
  presentTag,
  SECOND_TAG,
  startSession,
} from './tagReaderFixture';
import type { TagReader } from '../../services/TagReader';

let reader: TagReader;

beforeEach(() => {
  jest.useFakeTimers();
  reader = createTestTagReader();
});

afterEach(() => jest.useRealTimers());

describeOnPlatform('ios', () => {
  it('shows the prompt in the system sheet', async () => {
    await startSession(reader, { prompt: 'Scan the tag for N-001' });

    expect(nfcModule.state.sheet?.prompt).toBe('Scan the tag for N-001');
  });

  it('does not read NDEF data', async () => {
    await startSession(reader);

    await presentTag(FIRST_TAG);

    expect(nfcModule.getTag).toHaveBeenLastCalledWith(false, expect.any(Function));
  });

  it('completes after one tag', async () => {
    const { onEnd } = await startSession(reader);

    await presentTag(FIRST_TAG);

    expect(onEnd.mock.calls).toEqual([['completed']]);
    expect(nfcModule.state.sheet).toBeUndefined();
  });

  it('closes the sheet after a stop', async () => {
    const { stop } = await startSession(reader, { isContinuous: true });

    stop();
    await flushNativeCalls();

    expect(nfcModule.state.sheet).toBeUndefined();
  });

  it.each([
    ['userCancel', 'cancelled'],
    ['timeout', 'timeout'],
    ['unexpected', 'failed'],
  ] as const)('ends after %s as %s', async (errorName, expected) => {
    const { onEnd } = await startSession(reader, { isContinuous: true });

    nfcModule.closeSheet(CORE_NFC_ERRORS[errorName]);
    await flushNativeCalls();

    expect(onEnd.mock.calls).toEqual([[expected]]);
  });

  it('opens the sheet again after SystemBusy', async () => {
    const { onTag } = await startSession(reader);

    nfcModule.closeSheet(CORE_NFC_ERRORS.systemBusy);
    await jest.runAllTimersAsync();
    await presentTag(FIRST_TAG);

    expect(onTag.mock.calls).toEqual([[FIRST_TAG.id]]);
  });

  it('fails after a second SystemBusy', async () => {
    const { onEnd } = await startSession(reader);

    nfcModule.closeSheet(CORE_NFC_ERRORS.systemBusy);
    await jest.runAllTimersAsync();
    nfcModule.closeSheet(CORE_NFC_ERRORS.systemBusy);
    await jest.runAllTimersAsync();

    expect(onEnd.mock.calls).toEqual([['failed']]);
  });

  it('does not retry once stopped', async () => {
    const { stop } = await startSession(reader);
    nfcModule.closeSheet(CORE_NFC_ERRORS.systemBusy);
    await flushNativeCalls();

    stop();
    await jest.advanceTimersByTimeAsync(0);

    expect(nfcModule.state.sheet).toBeUndefined();
    expect(jest.getTimerCount()).toBe(0);
  });
});

describeOnPlatform('android', () => {
  it('polls NFC-A and NFC-V in reader mode, with no NDEF check', async () => {
    await startSession(reader);

    expect(nfcModule.state.readerOptions).toMatchObject({
      isReaderModeEnabled: true,
      readerModeFlags: 0x01 | 0x08 | 0x80,
    });
  });

  it('keeps reading although isContinuous is false', async () => {
    const { onTag } = await startSession(reader, { isContinuous: false });

    await presentTag(FIRST_TAG);
    await presentTag(SECOND_TAG);

    expect(onTag).toHaveBeenCalledTimes(2);
  });

  it('stays in reader mode just after a stop, while the phone is still on the tag', async () => {
    const { stop } = await startSession(reader);

    stop();
    await flushNativeCalls();

    expect(nfcModule.state.readerOptions).toBeDefined();
  });

  it('leaves reader mode when no session follows', async () => {
    const { stop } = await startSession(reader);

    stop();
    await jest.runAllTimersAsync();

    expect(nfcModule.state.readerOptions).toBeUndefined();
  });

  it('is disabled while NFC is off', async () => {
    nfcModule.disableNfc();

    expect(await reader.getAvailability()).toBe('disabled');
  });

  it('fails a session that starts while NFC is off', async () => {
    nfcModule.disableNfc();

    const { onEnd } = await startSession(reader);

    expect(onEnd.mock.calls).toEqual([['failed']]);
  });

  it('fails a running session when NFC is switched off', async () => {
    const { onEnd } = await startSession(reader);

    nfcModule.disableNfc();
    await flushNativeCalls();

    expect(onEnd.mock.calls).toEqual([['failed']]);
  });

  it('opens the NFC setting', async () => {
    await reader.openSettings();

    expect(nfcModule.goToNfcSetting).toHaveBeenCalledTimes(1);
  });
});
