import { Banner } from '../../../components/ui';
import { describeEvent } from '../../../domain/describeEvent';
import { useAppSelector } from '../../../store/hooks';
import { selectLocationsById } from '../../../store/selectors';
import type { Conflict } from '../conflictSelectors';

interface ConflictOutcomeProps {
  conflict: Conflict;
  onOpenNotSent: () => void;
}

/** What happened to the member's work on one net. */
export function ConflictOutcome({ conflict, onOpenNotSent }: ConflictOutcomeProps) {
  const { notAppliedEvents, hasRejectedEdit } = conflict;
  const locations = useAppSelector(selectLocationsById);
  const eventsText = notAppliedEvents.map((event) => describeEvent(event, locations)).join('; ');
  // Without a rejected edit an event lost its effect, even if no pull has brought it yet.
  const hasIneffectiveEvent = notAppliedEvents.length > 0 || !hasRejectedEdit;

  return (
    <>
      {hasIneffectiveEvent && (
        <Banner
          tone="warning"
          title={eventsText ? `Not applied: ${eventsText}` : undefined}
          message="What you logged is kept in the timeline, but did not change the net's status or location."
        />
      )}
      {hasRejectedEdit && (
        <Banner
          tone="warning"
          message="Your edit could not be applied. It is kept under Not sent."
          action={{ label: 'Open Not sent', onPress: onOpenNotSent }}
        />
      )}
    </>
  );
}
