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

/** One member's outbox, with one key per entry: `outbox/<memberId>/<sequence>`. */
export class OutboxStorage {
  private readonly keyPrefix: string;
  private lastSequence = 0;

  constructor(
    private readonly storage: KeyValueStorage,
    memberId: string,
  ) {
    this.keyPrefix = `outbox/${memberId}/`;
  }

  /** Rejects when the read fails, so that a failed read never looks like an empty outbox. */
  async load(storedKeys: readonly string[]): Promise<LoadedOutbox> {
    const keys = storedKeys.filter((key) => key.startsWith(this.keyPrefix)).sort();
    this.lastSequence = Number(keys.at(-1)?.slice(this.keyPrefix.length) ?? 0);
    const entries = (await this.storage.getItems(keys))
      .map((text) => parseStoredValue(storedEntrySchema, text)?.entry)
      .filter((entry) => entry !== undefined);
    return { entries, unreadableCount: keys.length - entries.length };
  }

  allocateSequence(): number {
    this.lastSequence += 1;
    return this.lastSequence;
  }

  saveEntries(entries: readonly OutboxEntry[]): Promise<void> {
    const items = entries.map(
      (entry) =>
        [this.getKey(entry), JSON.stringify({ formatVersion: FORMAT_VERSION, entry })] as const,
    );
    return this.storage.setItems(items).catch(throwStorageError);
  }

  removeEntries(entries: readonly OutboxEntry[]): Promise<void> {
    return this.storage
      .removeItems(entries.map((entry) => this.getKey(entry)))
      .catch(throwStorageError);
  }

  private getKey({ sequence }: OutboxEntry): string {
    return this.keyPrefix + String(sequence).padStart(SEQUENCE_DIGIT_COUNT, '0');
  }
}
