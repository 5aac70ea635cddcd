import { Banner } from '../../../components/ui';
import { explainNotApplied } from '../../../domain/events/explainNotApplied';
import { formatDateTime } from '../../../domain/format';
import type { NetEvent } from '../../../generated/zod.gen';
import { useAppSelector } from '../../../store/hooks';
import { selectMembersById } from '../../../store/selectors';

/** Explains each mark that the event's row shows as a badge. */
export function EventNotices({ event, isPending }: { event: NetEvent; isPending: boolean }) {
  const { voidedAt, voidedBy = '', voidReason = '' } = event;
  const voidAuthor = useAppSelector((state) => selectMembersById(state).get(voidedBy));

  return (
    <>
      {voidedAt !== undefined && (
        <Banner
          tone="neutral"
          icon="ban-outline"
          title={`Voided by ${voidAuthor?.name ?? 'a site manager'}`}
          message={`${formatDateTime(voidedAt)}\nReason: ${voidReason}`}
        />
      )}
      {event.isHistoryOnly && (
        <Banner tone="warning" title="Not applied" message={explainNotApplied(event)} />
      )}
      {event.isFailedTestOverride && (
        <Banner
          tone="danger"
          title="Failed test overridden"
          message="The net had failed its last strength test. The site manager's reason is in the note."
        />
      )}
      {isPending && (
        <Banner
          tone="warning"
          icon="cloud-upload-outline"
          title="Pending"
          message="Saved on this phone. The team sees it once it has been sent."
        />
      )}
    </>
  );
}
