/** A 4-byte UID that starts with 08 changes on every read, so it cannot identify a net. */
export function isRandomTagUid(tagUid: string): boolean {
  return tagUid.length === 8 && tagUid.startsWith('08');
}
