import {
  describeOnBothServers,
  expectError,
  expectInvalidField,
  postWithoutToken,
} from './contractSuite';
import { registerAccount, type AccountFields } from '../../dev/seed/accountFlows';
import { ApiCaller } from '../../dev/seed/ApiCaller';
import { zTokens } from '../../src/generated/zod.gen';
import { TEST_ORGANISATION } from '../support/records';
import { createAccountFields } from '../support/testFarm';

describeOnBothServers('accounts', (getServer) => {
  let account: AccountFields;
  beforeEach(() => {
    account = createAccountFields('manager');
  });

  const postRequest = (path: string, body: unknown) => postWithoutToken(getServer(), path, body);
  const submitRegistration = (verificationCode: string) =>
    postRequest('/auth/register', { ...account, verificationCode });

  async function requestCode(): Promise<string> {
    await postRequest('/auth/email-codes', { email: account.email });
    return getServer().readVerificationCode(account.email);
  }

  describe('registration', () => {
    it('signs a new account in, with no organisation', async () => {
      const actual = await submitRegistration(await requestCode());

      expect(actual.status).toBe(200);
      expect(zTokens.parse(actual.body).orgId).toBeUndefined();
    });

    it.each([
      [4, 200],
      [5, 422],
    ])('answers the right code after %i wrong ones with %i', async (attemptCount, expected) => {
      const code = await requestCode();
      const wrongCode = code === '00000000' ? '11111111' : '00000000';
      for (let attempt = 0; attempt < attemptCount; attempt += 1) {
        expectError(await submitRegistration(wrongCode), 422, 'invalid_verification_code');
      }

      expect((await submitRegistration(code)).status).toBe(expected);
    });

    it('accepts a code only once', async () => {
      const code = await requestCode();
      await submitRegistration(code);

      expectError(await submitRegistration(code), 422, 'invalid_verification_code');
    });

    it('refuses an email that has an account', async () => {
      await registerAccount(getServer(), account);

      expectError(await submitRegistration(await requestCode()), 422, 'email_taken');
    });

    it.each([
      ['email', 'no-at-sign'],
      ['name', '   '],
      ['password', 'short'],
      ['password', 'ø'.repeat(37)],
      ['verificationCode', '1234'],
    ])('names the field when %s is %j', async (fieldName, value) => {
      const body = { ...account, verificationCode: '12345678', [fieldName]: value };

      expectInvalidField(await postRequest('/auth/register', body), fieldName);
    });
  });

  describe('password reset', () => {
    const NEW_PASSWORD = 'another-password';

    async function resetPassword() {
      const verificationCode = await requestCode();
      const body = { email: account.email, password: NEW_PASSWORD, verificationCode };
      return postRequest('/auth/reset-password', body);
    }

    it('replaces the password', async () => {
      const { email, password } = account;
      await registerAccount(getServer(), account);

      await resetPassword();

      expect((await postRequest('/auth/login', { email, password })).status).toBe(401);
      expect((await postRequest('/auth/login', { email, password: NEW_PASSWORD })).status).toBe(
        200,
      );
    });

    it('revokes the earlier tokens', async () => {
      const { accessToken, refreshToken } = await registerAccount(getServer(), account);
      const caller = new ApiCaller(getServer().baseUrl, accessToken);

      await resetPassword();

      expectError(await postRequest('/auth/refresh', { refreshToken }), 401, 'unauthorized');
      expectError(await caller.sendRequest('GET', '/sync'), 401, 'unauthorized');
    });

    it('refuses an email with no account', async () => {
      expectError(await resetPassword(), 422, 'invalid_verification_code');
    });
  });

  describe('organisation setup', () => {
    let caller: ApiCaller;
    beforeEach(async () => {
      const { accessToken } = await registerAccount(getServer(), account);
      caller = new ApiCaller(getServer().baseUrl, accessToken);
    });

    const submitSetup = (fields = {}) =>
      caller.sendRequest('POST', '/organisations', { ...TEST_ORGANISATION, ...fields });

    it('is required before a pull', async () => {
      expectError(await caller.sendRequest('GET', '/sync'), 403, 'organisation_required');
    });

    it('creates the organisation and its first site, with the caller as manager', async () => {
      expect((await submitSetup()).status).toBe(201);

      expect((await caller.pullPage()).records).toMatchObject({
        organisations: [{ name: 'Fjord Salmon', timeZone: 'Europe/Oslo' }],
        sites: [{ name: 'Frøya' }],
        members: [{ email: account.email, role: 'manager', active: true }],
      });
    });

    it('keeps a push token that was stored before it', async () => {
      await caller.callRoute('PUT', '/me/push-token', { pushToken: 'device-1' });

      await submitSetup();

      expect((await caller.pullPage()).records.members).toMatchObject([{ pushToken: 'device-1' }]);
    });

    it('refuses a second organisation', async () => {
      await submitSetup();

      expectError(await submitSetup(), 422, 'already_in_organisation');
    });

    it('refuses an unknown time zone', async () => {
      expectInvalidField(await submitSetup({ timeZone: 'Europe/Atlantis' }), 'timeZone');
    });
  });
});
