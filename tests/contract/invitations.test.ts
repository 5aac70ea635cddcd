import { describeOnBothServers, expectError, postWithoutToken } from './contractSuite';
import { addMember, registerAccount, type AccountFields } from '../../dev/seed/accountFlows';
import { zInvitation, type Role } from '../../src/generated/zod.gen';
import { updateMember } from '../support/farmMembers';
import { createAccountFields, createTestFarm, type TestFarm } from '../support/testFarm';

describeOnBothServers('invitations', (getServer) => {
  let farm: TestFarm;
  let invitee: AccountFields;
  beforeEach(async () => {
    farm = await createTestFarm(getServer());
    invitee = createAccountFields('diver');
  });

  const postInvitation = (senderRole: Role, email = invitee.email) =>
    farm.getCaller(senderRole).sendRequest('POST', '/invitations', { email, role: 'diver' });
  const acceptInvitation = (verificationCode: string) =>
    postWithoutToken(farm.server, '/auth/accept-invitation', { ...invitee, verificationCode });
  const pullAsManager = async () => (await farm.getCaller('manager').pullPage()).records;

  async function sendInvitation(senderRole: Role = 'manager') {
    const { id } = zInvitation.parse((await postInvitation(senderRole)).body);
    return { id, code: await farm.server.readVerificationCode(invitee.email) };
  }

  it('adds the invitee with the invited role', async () => {
    const { code } = await sendInvitation();

    const actual = await acceptInvitation(code);

    expect(actual).toMatchObject({ status: 200, body: { orgId: farm.orgId } });
    expect((await pullAsManager()).members).toContainEqual(
      expect.objectContaining({ email: invitee.email, role: 'diver', active: true }),
    );
  });

  it('marks an accepted invitation as deleted', async () => {
    const { id, code } = await sendInvitation();

    await acceptInvitation(code);

    expect((await farm.pullRecords()).invitations.get(id)?.deleted).toBe(true);
  });

  it('keeps every pull valid after an email with an ampersand joins', async () => {
    const email = `a&b-${invitee.email}`;

    await addMember(farm.server, farm.getCaller('manager'), { ...invitee, email, role: 'diver' });

    expect((await pullAsManager()).members).toContainEqual(expect.objectContaining({ email }));
  });

  it('lets an account with no organisation accept', async () => {
    const { memberId } = await registerAccount(farm.server, invitee);
    const { code } = await sendInvitation();

    expect((await acceptInvitation(code)).body).toMatchObject({ memberId, orgId: farm.orgId });
  });

  it('refuses acceptance by a member of another organisation', async () => {
    const otherFarm = await createTestFarm(farm.server);
    invitee.email = otherFarm.members.diver.email;
    const { code } = await sendInvitation();

    expectError(await acceptInvitation(code), 422, 'already_in_organisation');
  });

  it('refuses to invite a current member', async () => {
    const actual = await postInvitation('manager', farm.members.diver.email);

    expectError(actual, 422, 'already_in_organisation');
  });

  it('refuses an invitation from a crew member', async () => {
    expectError(await postInvitation('workshop'), 403, 'forbidden');
  });

  it('replaces a pending invitation to the same email', async () => {
    const first = await sendInvitation();
    const second = await sendInvitation();

    expectError(await acceptInvitation(first.code), 422, 'invalid_verification_code');
    expect((await acceptInvitation(second.code)).status).toBe(200);
  });

  it('refuses the code of a revoked invitation', async () => {
    const { id, code } = await sendInvitation();

    await farm.getCaller('manager').callRoute('DELETE', `/invitations/${id}`);

    expectError(await acceptInvitation(code), 422, 'invalid_verification_code');
  });

  it("does not let another organisation's manager revoke one", async () => {
    const { id } = await sendInvitation();
    const otherManager = (await createTestFarm(farm.server)).getCaller('manager');

    expectError(await otherManager.sendRequest('DELETE', `/invitations/${id}`), 404, 'not_found');
  });

  it.each([{ role: 'workshop' }, { active: false }] as const)(
    'revokes the invitations of a manager who is changed to %j',
    async (fields) => {
      await updateMember(farm, 'workshop', { role: 'manager' });
      const { code } = await sendInvitation('workshop');

      await updateMember(farm, 'workshop', fields);

      expectError(await acceptInvitation(code), 422, 'invalid_verification_code');
    },
  );
});
