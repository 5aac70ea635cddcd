import type { GeneratedRequest } from './RequestGenerator';
import type { ApiResponse } from '../../../dev/server/state';
import { sortNaturally } from '../../../src/domain/naturalSort';
import { toTimestamp } from '../../../src/domain/timestamps';
import {
  zBatchResponse,
  zOperationResponse,
  zOperationResult,
  zRole,
  type OperationResult,
  type Records,
} from '../../../src/generated/zod.gen';
import { TEST_IDS } from '../../support/records';
import type { TestServer } from '../../support/servers';
import { createTestFarm, type TestFarm } from '../../support/testFarm';

/** Stands for every time that a server took from its own clock. It follows all simulated times. */
const SERVER_TIME = '2098-01-01T00:00:00.000Z';

export type ComparedResult = Pick<OperationResult, 'status' | 'errorCode' | 'net'> & {
  fieldNames: string[];
  records?: Records;
};

/**
 * A farm on one server, seen through ids and times that are the same for both servers: those of
 * TEST_IDS for the ids that the server made, and SERVER_TIME for its clock.
 */
export class ComparedFarm {
  private cursor: string | undefined;
  private readonly serverValuesByCommonValue: Map<unknown, string>;
  private readonly commonValuesByServerValue: Map<unknown, string>;

  private constructor(
    private readonly farm: TestFarm,
    private readonly startMs: number,
  ) {
    const pairs: [string, string][] = [
      [TEST_IDS.organisation, farm.orgId],
      [TEST_IDS.site, farm.siteId],
      [TEST_IDS.cage, farm.locationIds.cage],
      [TEST_IDS.secondCage, farm.locationIds.secondCage],
      [TEST_IDS.warehouse, farm.locationIds.warehouse],
      [TEST_IDS.washingStation, farm.locationIds.washingStation],
    ];
    for (const role of zRole.options) {
      const { id, email } = farm.members[role];
      pairs.push([TEST_IDS[role], id], [`${role}@netloft.example`, email]);
    }
    this.serverValuesByCommonValue = new Map(pairs);
    this.commonValuesByServerValue = new Map(pairs.map(([common, actual]) => [actual, common]));
  }

  static async create(server: TestServer): Promise<ComparedFarm> {
    const startMs = Date.now();
    const farm = await createTestFarm(server);
    for (const role of zRole.options) {
      await farm.getCaller(role).callRoute('PUT', '/me/push-token', { pushToken: role });
    }
    return new ComparedFarm(farm, startMs);
  }

  /** Sends one operation to /outbox, and several to /outbox/batch. */
  async sendRequest({ sender, operations }: GeneratedRequest): Promise<ComparedResult[]> {
    const caller = this.farm.getCaller(sender);
    const serverOperations = mapValues(
      operations,
      (_, value) => this.serverValuesByCommonValue.get(value) ?? value,
    );
    if (operations.length === 1) {
      return [this.parseResponse(await caller.sendRequest('POST', '/outbox', serverOperations[0]))];
    }
    const response = await caller.sendRequest('POST', '/outbox/batch', {
      operations: serverOperations,
    });
    if (response.status !== 200) return [this.parseResponse(response)];
    return zBatchResponse
      .parse(response.body)
      .results.map((result) => this.normalizeResult(result));
  }

  /** The records that changed since the previous call, as the manager sees them. */
  async pullChanges(): Promise<Records> {
    const page = await this.farm.getCaller('manager').pullPage({ since: this.cursor });
    this.cursor = page.cursor;
    return this.normalizeRecords(page.records);
  }

  private parseResponse({ status, body }: ApiResponse): ComparedResult {
    const result = zOperationResult.parse({ ...(body as object), status });
    const { records } = zOperationResponse.parse(body);
    return { ...this.normalizeResult(result), records: records && this.normalizeRecords(records) };
  }

  private normalizeResult({
    status,
    errorCode,
    fieldErrors = {},
    net,
  }: OperationResult): ComparedResult {
    return this.normalizeValues({ status, errorCode, fieldNames: Object.keys(fieldErrors), net });
  }

  private normalizeRecords(serverRecords: Records): Records {
    const records = this.normalizeValues({
      ...serverRecords,
      // No operation creates an invitation, and each server gives an alert its own id and wording.
      invitations: [],
      alerts: serverRecords.alerts.map((alert) => ({ ...alert, id: alert.kind, text: '' })),
    });
    return mapValues(records, (_, value) =>
      Array.isArray(value) ? sortNaturally(value as { id: string }[], ({ id }) => id) : value,
    );
  }

  private normalizeValues<Data>(data: Data): Data {
    return mapValues(data, (name, value) => {
      if (name !== 'at' && !name.endsWith('At')) {
        return this.commonValuesByServerValue.get(value) ?? value;
      }
      const epochMs = Date.parse(String(value));
      return epochMs >= this.startMs && epochMs <= Date.now() ? SERVER_TIME : toTimestamp(epochMs);
    });
  }
}

/** Copies JSON `data`, with `replaceValue` applied at every depth. */
function mapValues<Data>(
  data: Data,
  replaceValue: (name: string, value: unknown) => unknown,
): Data {
  return JSON.parse(JSON.stringify(data), replaceValue) as Data;
}
