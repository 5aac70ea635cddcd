export function ConflictNotice() {
  return null;
}
