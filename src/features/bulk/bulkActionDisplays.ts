import { EVENT_TYPE_ICONS, QUICK_ACTION_ICONS } from '../../components/icons';
import type { IconName } from '../../components/ui';
import type { BulkAction } from '../../domain/bulkActions';

export const BULK_ACTION_DISPLAYS: Record<
  BulkAction,
  { label: string; pastParticiple: string; icon: IconName }
> = {
  move: { label: 'Move', pastParticiple: 'moved', icon: EVENT_TYPE_ICONS.move },
  store: { label: 'Store', pastParticiple: 'stored', icon: QUICK_ACTION_ICONS.move_to_storage },
  take_out: { label: 'Take out', pastParticiple: 'taken out', icon: 'exit-outline' },
  wash: { label: 'Wash', pastParticiple: 'washed', icon: QUICK_ACTION_ICONS.wash },
};
