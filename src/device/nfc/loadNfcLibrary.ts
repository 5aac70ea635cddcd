import { TurboModuleRegistry } from 'react-native';
import type * as NfcModule from 'react-native-nfc-manager';

export type NfcLibrary = typeof NfcModule;

/** Returns null in a build without the native module, where nets are found by code instead. */
export function loadNfcLibrary(): NfcLibrary | null {
  if (!TurboModuleRegistry.get('NfcManager')) return null;
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- A static import throws at startup without the native module.
  return require('react-native-nfc-manager') as NfcLibrary;
}
