import { waitFor } from '@testing-library/react-native';

import { updateMember, type MemberChanges } from './farmMembers';
import type { TestServer } from './servers';
import type { TestFarm } from './testFarm';
import { chooseOption, pressButton, typeText } from './userActions';
import type { AccountFields } from '../../dev/seed/accountFlows';
import type { Role } from '../../src/generated/zod.gen';

/** Promotes another member first, because the last manager cannot be demoted. */
export async function demoteManager(farm: TestFarm): Promise<void> {
  await updateMember(farm, 'workshop', { role: 'manager' });
  await updateMember(farm, 'manager', { role: 'logistics' });
}

export async function expectServerMember(
  farm: TestFarm,
  role: Role,
  expected: MemberChanges,
): Promise<void> {
  await waitFor(async () => {
    const { members } = await farm.pullRecords();
    expect(members.get(farm.members[role].id)).toMatchObject(expected);
  });
}

// Each action below but submitInvitation starts on the Sign-in screen.

export async function submitSignIn(account: Omit<AccountFields, 'name'>): Promise<void> {
  await typeText('Email', account.email);
  await typeText('Password', account.password);
  await pressButton('Sign in');
}

export async function requestCode(
  buttonName: 'Create account' | 'Forgot password?',
  email: string,
): Promise<void> {
  await pressButton(buttonName);
  await typeText('Email', email);
  await pressButton('Send code');
}

export async function submitRegistration(
  server: TestServer,
  account: AccountFields,
): Promise<void> {
  await requestCode('Create account', account.email);
  await typeText('Code', await server.readVerificationCode(account.email));
  await typeText('Your name', account.name);
  await typeText('Choose a password', account.password);
  await pressButton('Create account');
}

export async function submitInvitationCode(account: AccountFields, code: string): Promise<void> {
  await pressButton('Join with an invitation');
  await typeText('Email', account.email);
  await typeText('Invitation code', code);
  await typeText('Your name', account.name);
  await typeText('Choose a password', account.password);
  await pressButton('Join');
}

/** Starts on the People screen. */
export async function submitInvitation(email: string, roleLabel = 'Diver'): Promise<void> {
  await pressButton('Invite someone');
  await typeText('Email', email);
  await chooseOption(new RegExp(`^${roleLabel}`));
  await pressButton('Send invitation');
}
