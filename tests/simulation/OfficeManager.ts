import type { Method } from 'axios';

import type { Environment } from './Environment';
import type { FarmApi } from './farmApi';
import { getSuccessBody } from '../../dev/seed/ApiCaller';
import type { OperationInput } from '../../src/domain/operations/types';
import { EMPTY_RECORDS, type FarmRecords } from '../../src/domain/records/farmRecords';
import { mergeRecords } from '../../src/domain/records/RecordsBuilder';
import { toTimestamp } from '../../src/domain/timestamps';
import { zSyncPage, zTokens, type MemberUpdatePayload } from '../../src/generated/zod.gen';

/** A manager who calls the API without faults: sets the farm up, changes roles and gets the alerts. */
export class OfficeManager {
  private accessToken: string | undefined;

  constructor(
    private readonly environment: Environment,
    private readonly api: FarmApi,
  ) {}

  async setUpFarm(): Promise<void> {
    const { members, cageId } = this.api;
    const { email, password } = members.manager;
    const tokens = zTokens.parse(await this.callRoute('POST', '/auth/login', { email, password }));
    this.accessToken = tokens.accessToken;
    await this.callRoute('PUT', '/me/push-token', { pushToken: 'local:office' });
    await this.updateMember({ id: members.logistics.id, role: 'manager' });
    // Few nets, so that the phones often change the same one.
    for (const code of ['N-1', 'N-2', 'N-3']) {
      const id = this.environment.random.createId();
      const payload = { id, code, locationId: cageId, minimumStrengthKg: 60 };
      await this.sendOperation({ op: 'net.create', payload });
    }
  }

  updateMember(payload: MemberUpdatePayload): Promise<void> {
    return this.sendOperation({ op: 'member.update', payload });
  }

  /** The server's records as the owner of `accessToken` may see them. They fit in one page. */
  async pullRecords(accessToken = this.accessToken): Promise<FarmRecords> {
    const page = zSyncPage.parse(await this.callRoute('GET', '/sync', undefined, accessToken));
    return mergeRecords(EMPTY_RECORDS, page.records);
  }

  private async sendOperation(input: OperationInput): Promise<void> {
    const { random, scheduler, changeListeners } = this.environment;
    const createdAt = toTimestamp(scheduler.getTime());
    await this.callRoute('POST', '/outbox', { ...input, id: random.createId(), createdAt });
    this.environment.writeLog('office operation', input);
    changeListeners.notifyListeners();
  }

  private async callRoute(
    method: Method,
    url: string,
    body: unknown,
    accessToken = this.accessToken,
  ) {
    const timeMs = this.environment.scheduler.getTime();
    const response = await this.api.sendRequest({ method, url, body, accessToken }, timeMs);
    return getSuccessBody(`${method} ${url}`, response);
  }
}
