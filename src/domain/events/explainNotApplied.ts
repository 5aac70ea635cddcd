import type { NetEvent } from '../../generated/zod.gen';

/** Why an event with `isHistoryOnly` changed nothing. */
export function explainNotApplied(event: NetEvent): string {
  // An event that lost a conflict is sent again without a version, so it has no netVersion.
  const cause =
    event.netVersion === undefined
      ? 'Someone else changed the net before this entry was sent, and it was no longer allowed.'
      : 'The net had already moved or changed status at a later time when this entry was sent.';
  const advice = event.statusAction === 'deploy' ? ' Check whether the net is in the water.' : '';
  return `${cause} It is kept in the history, and did not change the net.${advice}`;
}
