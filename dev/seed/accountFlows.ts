import { ApiCaller } from './ApiCaller';
import {
  zTokens,
  type OrganisationRequest,
  type Role,
  type Site,
  type Tokens,
} from '../../src/generated/zod.gen';

export interface ServerAccess {
  baseUrl: string;
  /** Waits for the next unread mail to `email`, and returns its code. */
  readVerificationCode: (email: string) => Promise<string>;
}

export interface AccountFields {
  name: string;
  email: string;
  password: string;
}

async function submitMailedCode(
  server: ServerAccess,
  path: string,
  { name, email, password }: AccountFields,
): Promise<Tokens> {
  const verificationCode = await server.readVerificationCode(email);
  const body = { name, email, password, verificationCode };
  return zTokens.parse(await new ApiCaller(server.baseUrl).callRoute('POST', path, body));
}

/** Creates an account with no organisation. */
export async function registerAccount(
  server: ServerAccess,
  account: AccountFields,
): Promise<Tokens> {
  const { email } = account;
  await new ApiCaller(server.baseUrl).callRoute('POST', '/auth/email-codes', { email });
  return submitMailedCode(server, '/auth/register', account);
}

/** Makes the caller the manager of a new organisation, and returns its first site. */
export async function createOrganisation(
  caller: ApiCaller,
  request: OrganisationRequest,
): Promise<Site> {
  await caller.callRoute('POST', '/organisations', request);
  const [site] = (await caller.pullRecords()).sites.values();
  if (!site) throw new Error(`organisation name=${request.name} has no site after its setup`);
  return site;
}

/** Invites `account` and accepts the invitation. */
export async function addMember(
  server: ServerAccess,
  manager: ApiCaller,
  account: AccountFields & { role: Role },
): Promise<Tokens> {
  await manager.callRoute('POST', '/invitations', { email: account.email, role: account.role });
  return submitMailedCode(server, '/auth/accept-invitation', account);
}
