import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { Environment, type CounterName } from './Environment';
import type { FarmApi } from './farmApi';
import {
  checkActions,
  checkEffects,
  checkFailedNets,
  checkPhone,
  listNotSentEntries,
} from './invariants';
import { OfficeManager } from './OfficeManager';
import { SimulatedPhone } from './SimulatedPhone';
import { runUserAction } from './userActions';
import { hasFailedTest } from '../../src/domain/dueDates';
import { listAllEvents } from '../../src/domain/records/recordChanges';
import { zRole, type ErrorCode } from '../../src/generated/zod.gen';

const STEP_COUNT = 60;
/** The short ones start a step in the middle of a storage write or a request. */
const STEP_INTERVALS_MS = [0, 5, 40, 150, 600, 3000, 20_000];
const CLOCK_ERRORS_MS = [
  -400 * millisecondsInDay,
  -millisecondsInDay,
  -5 * millisecondsInMinute,
  5 * millisecondsInMinute,
  400 * millisecondsInDay,
];
const START_DURATION_MS = 20_000;
/** Exceeds a delayed request, one phone's longest backoff and another's timer, in a row. */
const SETTLE_DURATION_MS = 4 * millisecondsInMinute;

export interface SimulationResult {
  violations: string[];
  counts: ReadonlyMap<CounterName, number>;
}

export function sumCounts(results: readonly SimulationResult[], name: CounterName): number {
  return results.reduce((sum, { counts }) => sum + (counts.get(name) ?? 0), 0);
}

/** Three phones work on one farm under the faults that `seed` determines. */
export class Simulation {
  private readonly environment: Environment;
  private readonly office: OfficeManager;
  private phones: SimulatedPhone[] = [];
  private readonly deactivatedIds = new Set<string>();

  constructor(
    seed: number,
    private readonly api: FarmApi,
    onLog?: (line: string) => void,
  ) {
    this.environment = new Environment(seed, onLog);
    this.office = new OfficeManager(this.environment, api);
  }

  async run(): Promise<SimulationResult> {
    const { environment, api } = this;
    const { faults, random, scheduler } = environment;
    await this.office.setUpFarm();
    const accounts = [api.members.diver, api.members.workshop, api.members.logistics];
    this.phones = accounts.map((account) => new SimulatedPhone(environment, api, account));
    await scheduler.advanceTime(START_DURATION_MS);

    faults.isEnabled = true;
    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
      const phone = random.pickItem(this.phones);
      this.injectDeviceFaults(phone);
      await this.injectAccountFaults(phone);
      if (phone.isSignedIn) void runUserAction(environment, phone);
      await scheduler.advanceTime(random.pickItem(STEP_INTERVALS_MS));
    }

    // No reconnect is reported, so the app's own timers must finish the work.
    faults.isEnabled = false;
    for (const phone of this.phones) phone.isOffline = false;
    for (const id of this.deactivatedIds) await this.office.updateMember({ id, active: true });
    await scheduler.advanceTime(SETTLE_DURATION_MS);
    const violations = await this.findViolations();
    await this.countOutcomes();

    // A write that reported a failure can be on the disk, and then takes effect at the next start.
    await this.restartApps({ isOffline: false });
    // Without a connection, the same checks see only what is on the disks.
    await this.restartApps({ isOffline: true });
    violations.push(...(await this.findViolations()));
    return { violations: [...new Set(violations)], counts: environment.counts };
  }

  private async restartApps({ isOffline }: { isOffline: boolean }): Promise<void> {
    for (const phone of this.phones) {
      phone.isOffline = isOffline;
      phone.restartApp();
    }
    await this.environment.scheduler.advanceTime(START_DURATION_MS);
  }

  private injectDeviceFaults(phone: SimulatedPhone): void {
    const { faults, random, scheduler } = this.environment;
    const { appLifecycle, network } = phone.app.services;
    if (!phone.isOffline) {
      phone.isOffline = faults.shouldInject('offline');
    } else if (faults.shouldInject('daysOffline')) {
      scheduler.skipTime(random.getInteger(1, 10) * millisecondsInDay);
    } else if (random.getBoolean(12)) {
      phone.isOffline = false;
      network.reportReconnect();
    }
    if (faults.shouldInject('wrongClock')) phone.clockErrorMs = random.pickItem(CLOCK_ERRORS_MS);
    if (faults.shouldInject('kill')) phone.restartApp();
    else if (random.getBoolean(5)) appLifecycle.setForeground(!appLifecycle.isForeground());
  }

  private async injectAccountFaults({ account: { id }, gateway }: SimulatedPhone): Promise<void> {
    const { faults, random } = this.environment;
    if (faults.shouldInject('accessTokenExpiry')) gateway.expireAccessToken();
    if (faults.shouldInject('refreshTokenExpiry')) gateway.expireBothTokens();
    if (faults.shouldInject('roleChange')) {
      await this.office.updateMember({ id, role: random.pickItem(zRole.options) });
    }
    if (this.deactivatedIds.delete(id)) {
      await this.office.updateMember({ id, active: true });
    } else if (faults.shouldInject('deactivation')) {
      this.deactivatedIds.add(id);
      await this.office.updateMember({ id, active: false });
    }
  }

  private async findViolations(): Promise<string[]> {
    const { actionLog } = this.environment;
    const records = await this.office.pullRecords();
    const violations = [
      ...actionLog.unexpectedErrors.map((error) => `unexpected error: ${String(error)}`),
      ...checkActions(actionLog, this.phones),
      ...checkEffects(actionLog, records),
      ...checkFailedNets(records),
    ];
    for (const phone of this.phones) {
      violations.push(
        ...checkPhone(phone, await this.office.pullRecords(phone.gateway.accessToken)),
      );
    }
    return violations;
  }

  private async countOutcomes(): Promise<void> {
    const { environment } = this;
    const records = await this.office.pullRecords();
    const historyOnlyEvents = listAllEvents(records).filter((event) => event.isHistoryOnly);
    const deployedNets = [...records.nets.values()].filter(({ status }) => status === 'deployed');
    const countEntries = (errorCode: ErrorCode) =>
      listNotSentEntries(this.phones).filter((entry) => entry.errorCode === errorCode).length;
    environment.addCount('notSentAfterConflict', countEntries('version_conflict'));
    environment.addCount('notSentAfter500', countEntries('internal_error'));
    environment.addCount('historyOnlyEvent', historyOnlyEvents.length);
    environment.addCount('deployedFailedNet', deployedNets.filter(hasFailedTest).length);
  }
}
