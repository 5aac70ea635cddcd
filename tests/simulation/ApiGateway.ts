import type { Environment } from './Environment';
import type { FarmAccount, FarmApi, FarmRequest } from './farmApi';
import type { ApiResponse } from '../../dev/server/state';
import type { BatchResponse, Operation, RefreshResponse } from '../../src/generated/zod.gen';
import { createErrorResponse, listSentOperations } from '../sync/support/httpMessages';

const ACCESS_TOKEN_LIFETIME_MS = 15 * 60_000;
const EXPIRED_TOKEN = 'expired';

/** The server's end of one phone's connection: expires tokens, causes 5xx and logs the outcomes. */
export class ApiGateway {
  /** The last one that the server issued. */
  accessToken: string | undefined;
  private accessTokenExpiryMs = 0;
  private isRefreshTokenExpired = false;
  private readonly isUnprocessableById = new Map<string, boolean>();

  constructor(
    private readonly environment: Environment,
    private readonly api: FarmApi,
    private readonly account: FarmAccount,
  ) {}

  expireAccessToken(): void {
    this.accessTokenExpiryMs = 0;
  }

  expireBothTokens(): void {
    this.expireAccessToken();
    this.isRefreshTokenExpired = true;
  }

  async handleRequest(request: FarmRequest): Promise<ApiResponse> {
    const { faults, scheduler } = this.environment;
    const operations = listSentOperations(request);
    if (faults.shouldInject('status503')) return createErrorResponse(503, 'service_unavailable');
    if (operations.some(({ id }) => this.isUnprocessable(id)) || faults.shouldInject('status500')) {
      return createErrorResponse(500, 'internal_error');
    }

    const response = await this.api.sendRequest(this.applyExpiry(request), scheduler.getTime());
    if (response.status >= 500) throw new Error(`${request.url} gave status=${response.status}`);
    if (request.url.startsWith('/auth/') && response.status === 200) {
      this.accessToken = (response.body as RefreshResponse).accessToken;
      this.accessTokenExpiryMs = scheduler.getTime() + ACCESS_TOKEN_LIFETIME_MS;
      this.isRefreshTokenExpired = false;
    }
    if (operations.length > 0) this.recordOutcomes(operations, response);
    return faults.shouldInject('status500AfterCommit')
      ? createErrorResponse(500, 'internal_error')
      : response;
  }

  private isUnprocessable(operationId: string): boolean {
    const { faults } = this.environment;
    const isUnprocessable =
      this.isUnprocessableById.get(operationId) ?? faults.shouldInject('unprocessableOperation');
    this.isUnprocessableById.set(operationId, isUnprocessable);
    return isUnprocessable && faults.isEnabled;
  }

  /** Neither server expires a token in virtual time, so an invalid token is substituted. */
  private applyExpiry(request: FarmRequest): FarmRequest {
    if (request.url === '/auth/refresh' && this.isRefreshTokenExpired) {
      return { ...request, body: { refreshToken: EXPIRED_TOKEN } };
    }
    const isExpired = this.environment.scheduler.getTime() >= this.accessTokenExpiryMs;
    return request.accessToken && isExpired ? { ...request, accessToken: EXPIRED_TOKEN } : request;
  }

  private recordOutcomes(operations: Operation[], response: ApiResponse): void {
    const { environment, account } = this;
    const { results = [response] } = response.body as Partial<BatchResponse>;
    for (const [index, operation] of operations.slice(0, results.length).entries()) {
      const status = results[index]?.status;
      environment.writeLog('outcome', { member: account.name, status, operation });
      if (status === 200) environment.actionLog.recordAcceptance(account.id, operation);
      if (status === 409) environment.addCount('conflict');
      if (status === 403 || status === 422) environment.addCount('rejection');
    }
    if (results.some(({ status }) => status === 200)) environment.changeListeners.notifyListeners();
  }
}
