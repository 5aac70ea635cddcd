import { STATUS_STYLES } from '../../../components/icons';
import { useNetLocation } from '../../../components/nets/useNetLocation';
import { LinkRow, RowGroup } from '../../../components/ui';
import { formatDateTime } from '../../../domain/format';
import { EVENT_TYPE_LABELS, STATUS_LABELS } from '../../../domain/labels';
import { getNetEvents } from '../../../domain/records/queries';
import type { Net, Task } from '../../../generated/zod.gen';
import { useAppNavigation } from '../../../navigation/routes';
import { useAppSelector } from '../../../store/hooks';
import { selectRecords } from '../../../store/selectors';

/** Links to the event that completed the task, if any, and to its net. */
export function TaskLinks({ task, net }: { task: Task; net: Net }) {
  const navigation = useAppNavigation();
  const { locationText } = useNetLocation(net);
  const { doneEventId } = task;
  // Undefined until the history has loaded. The link needs only the id.
  const doneEvent = useAppSelector((state) =>
    getNetEvents(selectRecords(state), net.id).find(({ id }) => id === doneEventId),
  );
  return (
    <RowGroup>
      {doneEventId !== undefined && (
        <LinkRow
          title={`View the ${EVENT_TYPE_LABELS[task.type].toLowerCase()}`}
          subtitle={doneEvent && formatDateTime(doneEvent.at)}
          icon="checkmark-done-outline"
          onPress={() =>
            navigation.navigate('EventDetail', { netId: net.id, eventId: doneEventId })
          }
        />
      )}
      <LinkRow
        title={[net.code, net.name].filter(Boolean).join(' · ')}
        subtitle={`${net.archived ? 'Archived' : STATUS_LABELS[net.status]} · ${locationText}`}
        {...STATUS_STYLES[net.status]}
        onPress={() => navigation.navigate('NetProfile', { netId: net.id })}
      />
    </RowGroup>
  );
}
