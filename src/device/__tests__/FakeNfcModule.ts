import { DeviceEventEmitter, Platform } from 'react-native';
import type { RegisterTagEventOpts, TagEvent } from 'react-native-nfc-manager';

type NativeCallback = (error?: string | null, result?: unknown) => void;

export const CORE_NFC_ERRORS = {
  userCancel: 'NFCError:200',
  timeout: 'NFCError:201',
  unexpected: 'NFCError:202',
  systemBusy: 'NFCError:203',
};

export const SHEET_CLOSE_DURATION_MS = 300;

interface NfcState {
  hasHardware: boolean;
  isEnabled: boolean;
  /** Android: set while reader mode is on. */
  readerOptions?: RegisterTagEventOpts;
  /** iOS: set until the system sheet has closed. */
  sheet?: {
    prompt?: string;
    requestCallback?: NativeCallback;
    tag?: TagEvent;
    isClosing?: boolean;
  };
}

/** Stands in for the Swift and Java halves of react-native-nfc-manager, under its real JavaScript. */
export class FakeNfcModule {
  state: NfcState = { hasHardware: true, isEnabled: true };

  reset(): void {
    this.state = { hasHardware: true, isEnabled: true };
  }

  presentTag(tag: TagEvent): void {
    const { sheet, readerOptions } = this.state;
    if (readerOptions) DeviceEventEmitter.emit('NfcManagerDiscoverTag', tag);
    if (sheet?.requestCallback && !sheet.isClosing) {
      sheet.tag = tag;
      sheet.requestCallback(null, tag.tech);
      sheet.requestCallback = undefined;
    }
  }

  closeSheet(error: string): void {
    this.state.sheet?.requestCallback?.(error);
    this.state.sheet = undefined;
  }

  disableNfc(): void {
    this.state.isEnabled = false;
    DeviceEventEmitter.emit('NfcManagerStateChanged', { state: 'off' });
  }

  // The library calls the native methods below without a receiver.
  addListener = jest.fn();
  removeListeners = jest.fn();
  goToNfcSetting = jest.fn((callback: NativeCallback) => callback(null, true));
  isSupported = (_technology: string, callback: NativeCallback) =>
    callback(null, this.state.hasHardware);
  isEnabled = (callback: NativeCallback) => callback(null, this.state.isEnabled);
  start = (callback: NativeCallback) => callback(this.state.hasHardware ? null : 'no nfc support');

  getTag = jest.fn((_readNdef: boolean, callback: NativeCallback) =>
    callback(null, this.state.sheet?.tag ?? {}),
  );

  registerTagEvent = (options: RegisterTagEventOpts, callback: NativeCallback) => {
    if (Platform.OS === 'android') this.state.readerOptions = options;
    callback();
  };

  unregisterTagEvent = (callback: NativeCallback) => {
    this.state.readerOptions = undefined;
    callback();
  };

  requestTechnology = (
    _technologies: string[],
    options: RegisterTagEventOpts,
    callback: NativeCallback,
  ) => {
    if (this.state.sheet) callback('Duplicated registration');
    else this.state.sheet = { prompt: options.alertMessage, requestCallback: callback };
  };

  cancelTechnologyRequest = (callback: NativeCallback) => {
    const { sheet } = this.state;
    if (!sheet || sheet.isClosing) {
      callback(sheet ? 'Duplicated registration' : 'Not even registered');
      return;
    }
    sheet.isClosing = true;
    setTimeout(() => {
      this.closeSheet(CORE_NFC_ERRORS.userCancel);
      callback();
    }, SHEET_CLOSE_DURATION_MS);
  };
}
