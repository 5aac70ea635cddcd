import { createSelector } from '@reduxjs/toolkit';

import { sortNaturally } from '../../domain/naturalSort';
import { isOpenTask } from '../../domain/records/queries';
import type { Invitation, Member } from '../../generated/zod.gen';
import type { RootState } from '../../store/rootReducer';
import { selectMembers, selectRecords } from '../../store/selectors';

export type PeopleListItem =
  | { kind: 'heading'; key: string; title: string }
  | { kind: 'invitation'; key: string; invitation: Invitation }
  | { kind: 'member'; key: string; member: Member };

function createSection(title: string, items: PeopleListItem[]): PeopleListItem[] {
  return items.length === 0 ? [] : [{ kind: 'heading', key: title, title }, ...items];
}

function createInvitationItem(invitation: Invitation): PeopleListItem {
  return { kind: 'invitation', key: invitation.id, invitation };
}

function createMemberItem(member: Member): PeopleListItem {
  return { kind: 'member', key: member.id, member };
}

const selectInvitations = createSelector(
  (state: RootState) => selectRecords(state).invitations,
  (invitations) =>
    sortNaturally(invitations.values(), ({ email }) => email).filter(({ deleted }) => !deleted),
);

export const selectPeopleListItems = createSelector(
  selectInvitations,
  selectMembers,
  (invitations, members) => [
    ...createSection('Invitations', invitations.map(createInvitationItem)),
    ...createSection('Members', members.filter(({ active }) => active).map(createMemberItem)),
    ...createSection('Deactivated', members.filter(({ active }) => !active).map(createMemberItem)),
  ],
);

export const selectActiveMemberCount = createSelector(
  selectMembers,
  (members) => members.filter(({ active }) => active).length,
);

export const selectMemberOpenTasks = createSelector(
  (state: RootState) => selectRecords(state).tasks,
  (_state: RootState, memberId: string) => memberId,
  (tasks, memberId) =>
    [...tasks.values()].filter((task) => task.assigneeId === memberId && isOpenTask(task)),
);
