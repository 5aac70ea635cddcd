/** Android cannot read a value over about 2 MB. A failed read or write rejects. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  /** The values in the order of `keys`. */
  getItems(keys: readonly string[]): Promise<(string | null)[]>;
  setItem(key: string, value: string): Promise<void>;
  /** Not atomic: after a failure, any subset of `entries` can be stored. */
  setItems(entries: readonly (readonly [key: string, value: string])[]): Promise<void>;
  removeItems(keys: readonly string[]): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}
