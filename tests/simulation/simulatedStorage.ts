import type { AppProcess } from './AppProcess';
import type { Environment } from './Environment';
import { FakeKeyValueStorage } from '../../dev/fakes/FakeKeyValueStorage';
import { FakeSecureStorage } from '../../dev/fakes/FakeSecureStorage';
import type { StorageBackend } from '../../dev/fakes/StorageBackend';
import type { SeededRandom } from '../../dev/seed/SeededRandom';

const LATENCIES_MS = [1, 3, 10, 60];

/** Writes several keys in a random order, so that a failure or a kill leaves any subset of them. */
class UnorderedStorage extends FakeKeyValueStorage {
  constructor(
    backend: StorageBackend,
    private readonly random: SeededRandom,
  ) {
    super(backend);
  }

  override setItems(entries: readonly (readonly [string, string])[]): Promise<void> {
    return super.setItems(this.shuffleItems(entries));
  }

  override removeItems(keys: readonly string[]): Promise<void> {
    return super.removeItems(this.shuffleItems(keys));
  }

  private shuffleItems<Item>(items: readonly Item[]): Item[] {
    const shuffledItems: Item[] = [];
    for (const item of items) {
      shuffledItems.splice(this.random.getInteger(0, shuffledItems.length), 0, item);
    }
    return shuffledItems;
  }
}

/** One process's access to `disk`, which takes time, can fail, and can end in `killApp`. */
export function createSimulatedStorage(
  { faults, random }: Environment,
  appProcess: AppProcess,
  disk: StorageBackend,
  killApp: () => void,
) {
  const waitForDisk = () => appProcess.waitForDelay(random.pickItem(LATENCIES_MS));
  let failingWriteCount = 0;

  async function runRead<Value>(readValue: () => Promise<Value>): Promise<Value> {
    await waitForDisk();
    if (faults.shouldInject('failedRead')) throw new Error('simulated read failure');
    return readValue();
  }

  async function runWrite(writeValue: () => Promise<void>): Promise<void> {
    await waitForDisk();
    // Failures come in runs, so that the clean-up after one can fail too.
    if (faults.shouldInject('failedWrite')) failingWriteCount = random.getInteger(1, 2);
    if (failingWriteCount > 0 && faults.isEnabled) {
      failingWriteCount -= 1;
      if (random.getBoolean(30)) await writeValue();
      throw new Error('simulated write failure');
    }
    await writeValue();
    if (faults.shouldInject('killAtWrite')) {
      killApp();
      // Never resolves, because the process is dead.
      await waitForDisk();
    }
  }

  const backend: StorageBackend = {
    getItem: (key) => runRead(() => disk.getItem(key)),
    getAllKeys: () => runRead(() => disk.getAllKeys()),
    setItem: (key, value) => runWrite(() => disk.setItem(key, value)),
    removeItem: (key) => runWrite(() => disk.removeItem(key)),
  };
  return {
    storage: new UnorderedStorage(backend, random),
    secureStorage: new FakeSecureStorage(backend),
  };
}
