import type { TagSessionStatus } from './useTagSession';
import type { ToneName } from '../../theme/theme';
import { useServices } from '../hooks/useServices';
import type { IconName } from '../ui';

interface SessionDisplay {
  title: string;
  instruction: string;
  icon: IconName;
  tone: ToneName;
}

const SESSION_DISPLAYS: Record<TagSessionStatus, SessionDisplay> = {
  reading: {
    title: 'Ready to scan',
    instruction: 'Hold the back of the phone to the tag.',
    icon: 'radio-outline',
    tone: 'success',
  },
  idle: {
    title: 'Tap to scan',
    instruction: 'Then hold the phone to the tag.',
    icon: 'radio-outline',
    tone: 'success',
  },
  timeout: {
    title: 'No tag found',
    instruction: 'Wipe the tag, then tap to scan again.',
    icon: 'refresh-outline',
    tone: 'success',
  },
  failed: {
    title: 'Could not read the tag',
    instruction: 'Tap to scan again.',
    icon: 'refresh-outline',
    tone: 'danger',
  },
  disabled: {
    title: 'NFC is off',
    instruction: 'Tap to turn it on in settings.',
    icon: 'settings-outline',
    tone: 'warning',
  },
  unsupported: {
    title: 'This phone has no NFC',
    instruction: 'It cannot read tags.',
    icon: 'phone-portrait-outline',
    tone: 'neutral',
  },
};

export function useSessionDisplay(status: TagSessionStatus): SessionDisplay {
  const { tagReader } = useServices();
  // An iPhone's antenna is in its top edge.
  return status === 'reading' && tagReader.hasSystemSheet
    ? { ...SESSION_DISPLAYS.reading, instruction: 'Hold the top of the phone to the tag.' }
    : SESSION_DISPLAYS[status];
}
