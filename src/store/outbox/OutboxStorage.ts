import * as z from 'zod';

import type { KeyValueStorage } from '../../services/KeyValueStorage';
import { parseStoredValue } from '../parseStoredValue';
import { throwStorageError } from '../StorageError';
import { outboxEntrySchema, type OutboxEntry } from './OutboxEntry';

const FORMAT_VERSION = 1;
const SEQUENCE_DIGIT_COUNT = 10;

const storedEntrySchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  entry: outboxEntrySchema,
});

export interface LoadedOutbox {
  entries: OutboxEntry[];
  /** Entries that cannot be parsed. They stay in storage. */
  unreadableCount: number;
}

function getPosition({ sequence, retrySequence }: OutboxEntry): number {
  return retrySequence ?? sequence;
}

/** One member's outbox, with one key per entry: `outbox/<memberId>/<sequence>`. */
export class OutboxStorage {
  private readonly keyPrefix: string;
  private lastSequence = 0;
  /** Keys whose removal has not succeeded yet. The next start would load them as pending. */
  private readonly obsoleteKeys = new Set<string>();

  constructor(
    private readonly storage: KeyValueStorage,
    memberId: string,
  ) {
    this.keyPrefix = `outbox/${memberId}/`;
  }

  /** Rejects when the read fails, so that a failed read never looks like an empty outbox. */
  async load(storedKeys: readonly string[]): Promise<LoadedOutbox> {
    const keys = storedKeys.filter((key) => key.startsWith(this.keyPrefix)).sort();
    const entries = (await this.storage.getItems(keys))
      .map((text) => parseStoredValue(storedEntrySchema, text)?.entry)
      .filter((entry) => entry !== undefined)
      .sort((left, right) => getPosition(left) - getPosition(right));
    const lastKeySequence = Number(keys.at(-1)?.slice(this.keyPrefix.length) ?? 0);
    this.lastSequence = Math.max(lastKeySequence, entries.at(-1)?.retrySequence ?? 0);
    return { entries, unreadableCount: keys.length - entries.length };
  }

  allocateSequence(): number {
    this.lastSequence += 1;
    return this.lastSequence;
  }

  /** Saves new entries. After a failure, none of them is in storage once a later call resolves. */
  async addEntries(entries: readonly OutboxEntry[]): Promise<void> {
    // `entries` can be the user's repeat of an action that failed and was partly stored.
    if (this.obsoleteKeys.size > 0) await this.removeObsoleteKeys();
    try {
      await this.saveEntries(entries);
    } catch (error) {
      await this.removeEntries(entries).catch(() => undefined);
      throw error;
    }
  }

  saveEntries(entries: readonly OutboxEntry[]): Promise<void> {
    const items = entries.map(
      (entry) =>
        [this.getKey(entry), JSON.stringify({ formatVersion: FORMAT_VERSION, entry })] as const,
    );
    return this.storage.setItems(items).catch(throwStorageError);
  }

  /** For entries that the store no longer holds. The next call repeats a removal that failed. */
  removeEntries(entries: readonly OutboxEntry[]): Promise<void> {
    for (const entry of entries) this.obsoleteKeys.add(this.getKey(entry));
    return this.removeObsoleteKeys();
  }

  /** Not repeated after a failure, because the entry then stays under "Not sent". */
  discardEntry(entry: OutboxEntry): Promise<void> {
    return this.storage.removeItems([this.getKey(entry)]).catch(throwStorageError);
  }

  private async removeObsoleteKeys(): Promise<void> {
    const keys = [...this.obsoleteKeys];
    await this.storage.removeItems(keys).catch(throwStorageError);
    for (const key of keys) this.obsoleteKeys.delete(key);
  }

  private getKey({ sequence }: OutboxEntry): string {
    return this.keyPrefix + String(sequence).padStart(SEQUENCE_DIGIT_COUNT, '0');
  }
}
