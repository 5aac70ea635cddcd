import type { NetEvent } from '../../generated/zod.gen';

/** Why an event with `isHistoryOnly` changed nothing. */
export function explainNotApplied(event: NetEvent): string {
  // An event that lost a conflict is sent again without a version, so it has no netVersion.
  const cause =
    event.netVersion === undefined
      ? 'Someone else changed the net before this entry was sent, and it was no longer allowed.'
      : 'This entry arrived after a newer move or status change.';
  const advice = event.statusAction === 'deploy' ? ' Check whether the net is in the water.' : '';
  return `${cause} It is kept in the history, but did not change the net.${advice}`;
}
