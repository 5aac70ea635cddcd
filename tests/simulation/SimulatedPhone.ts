import type { UserAction } from './ActionLog';
import { ApiGateway } from './ApiGateway';
import { AppProcess } from './AppProcess';
import type { Environment } from './Environment';
import type { FarmAccount, FarmApi } from './farmApi';
import { SimulatedNetwork } from './SimulatedNetwork';
import { createSimulatedStorage } from './simulatedStorage';
import { MemoryBackend } from '../../dev/fakes/StorageBackend';
import type { Clock } from '../../src/services/Clock';
import { createStore, type AppStore } from '../../src/store/createStore';
import { signIn } from '../../src/store/session/accountThunks';
import { restoreSession } from '../../src/store/session/sessionThunks';
import { startSync } from '../../src/store/sync/syncThunks';
import { createTestServices } from '../support/testServices';

const SIGN_IN_INTERVAL_MS = 5000;

/** The app's real store on a simulated device, with a user who reopens it and signs in again. */
export class SimulatedPhone {
  readonly gateway: ApiGateway;
  app: ReturnType<SimulatedPhone['startApp']>;
  isOffline = false;
  clockErrorMs = 0;
  /** The actions that gave an error since the last confirmed one of this session. */
  failedActions: UserAction[] = [];
  private readonly disk = new MemoryBackend();

  constructor(
    private readonly environment: Environment,
    api: FarmApi,
    readonly account: FarmAccount,
  ) {
    this.gateway = new ApiGateway(environment, api, account);
    this.app = this.startApp();
  }

  get isSignedIn(): boolean {
    return this.app.store.getState().session.status === 'signed_in';
  }

  /** Kills the app at once, and starts it on the same disk. */
  restartApp(): void {
    this.environment.writeLog('restart', { member: this.account.name });
    this.app.appProcess.isAlive = false;
    this.app = this.startApp();
  }

  private startApp() {
    const { environment } = this;
    const { random, scheduler } = environment;
    const appProcess = new AppProcess(scheduler);
    const clock: Clock = {
      getTime: () => scheduler.getTime() + this.clockErrorMs,
      getTimeZone: () => 'Europe/Oslo',
      getJitter: () => random.getInteger(0, 999) / 1000,
      setTimeout: appProcess.setTimeout,
    };
    const network = new SimulatedNetwork(
      environment,
      appProcess,
      this.gateway,
      () => this.isOffline,
    );
    const services = {
      ...createTestServices({ baseUrl: network.apiBaseUrl }),
      ...createSimulatedStorage(environment, appProcess, this.disk, () => this.restartApp()),
      clock,
      createId: () => random.createId(),
      network,
    };
    const store = createStore(services);
    void this.keepSignedIn(store, appProcess);
    return { appProcess, services, store };
  }

  /** Runs until `appProcess` is killed. */
  private async keepSignedIn(store: AppStore, appProcess: AppProcess): Promise<void> {
    const { email, password } = this.account;
    for (;;) {
      const { status } = store.getState().session;
      if (status !== 'signed_in') {
        this.failedActions = [];
        const thunk = status === 'signed_out' ? signIn({ email, password }) : restoreSession();
        await store.dispatch(thunk).catch(() => undefined);
        void store.dispatch(startSync());
      }
      await appProcess.waitForDelay(SIGN_IN_INTERVAL_MS);
    }
  }
}
