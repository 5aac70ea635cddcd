import { describeOnBothServers, expectError, postWithoutToken } from './contractSuite';
import { ApiCaller } from '../../dev/seed/ApiCaller';
import { zRefreshResponse, type LoginRequest } from '../../src/generated/zod.gen';
import { updateMember } from '../support/farmMembers';
import { createTestFarm, type TestFarm } from '../support/testFarm';

describeOnBothServers('signing in', (getServer) => {
  let farm: TestFarm;
  beforeEach(async () => {
    farm = await createTestFarm(getServer());
  });

  function submitLogin(overrides: Partial<LoginRequest> = {}) {
    const { email, password } = farm.members.diver;
    return postWithoutToken(farm.server, '/auth/login', { email, password, ...overrides });
  }

  function submitRefreshToken(path: string) {
    const { refreshToken } = farm.members.diver.tokens;
    return postWithoutToken(farm.server, path, { refreshToken });
  }

  it('returns the member and the organisation', async () => {
    const expected = { memberId: farm.members.diver.id, orgId: farm.orgId };

    expect(await submitLogin()).toMatchObject({ status: 200, body: expected });
  });

  it('ignores the case of an email and the spaces around it', async () => {
    const actual = await submitLogin({ email: ` ${farm.members.diver.email.toUpperCase()} ` });

    expect(actual.status).toBe(200);
  });

  it.each([{ password: 'wrong-password' }, { email: 'nobody@netloft.example' }])(
    'answers %j with invalid_credentials',
    async (overrides) => {
      expectError(await submitLogin(overrides), 401, 'invalid_credentials');
    },
  );

  it.each([undefined, 'not-a-token'])('refuses a pull with accessToken=%s', async (accessToken) => {
    const caller = new ApiCaller(farm.server.baseUrl, accessToken);

    expectError(await caller.sendRequest('GET', '/sync'), 401, 'unauthorized');
  });

  it('issues a working access token for a refresh token that was used before', async () => {
    await submitRefreshToken('/auth/refresh');

    const { body } = await submitRefreshToken('/auth/refresh');

    const caller = new ApiCaller(farm.server.baseUrl, zRefreshResponse.parse(body).accessToken);
    expect((await caller.sendRequest('GET', '/sync')).status).toBe(200);
  });

  it('revokes the refresh token at sign-out', async () => {
    expect((await submitRefreshToken('/auth/logout')).status).toBe(204);

    expectError(await submitRefreshToken('/auth/refresh'), 401, 'unauthorized');
  });

  it.each([
    ['a sign-in', () => submitLogin()],
    ['a refresh', () => submitRefreshToken('/auth/refresh')],
    ['a pull', () => farm.getCaller('diver').sendRequest('GET', '/sync')],
    [
      'a batch',
      () => farm.getCaller('diver').sendRequest('POST', '/outbox/batch', { operations: [] }),
    ],
  ])('refuses %s by a deactivated member', async (_, sendRequest) => {
    await updateMember(farm, 'diver', { active: false });

    expectError(await sendRequest(), 403, 'member_deactivated');
  });

  it('accepts a reactivated member', async () => {
    await updateMember(farm, 'diver', { active: false });
    await updateMember(farm, 'diver', { active: true });

    expect((await submitLogin()).status).toBe(200);
  });
});
