import type { TagEvent } from 'react-native-nfc-manager';

const ANDROID_ISO_15693_TECHNOLOGY = 'android.nfc.tech.NfcV';

/** The UID in upper-case hexadecimal, in the byte order of iOS. Android reverses ISO 15693 UIDs. */
export function getTagUid(tag: TagEvent): string | null {
  const hexBytes = tag.id?.toUpperCase().match(/../g);
  if (!hexBytes) return null;
  if (tag.techTypes?.includes(ANDROID_ISO_15693_TECHNOLOGY)) hexBytes.reverse();
  return hexBytes.join('');
}
