export function AlertHandler() {
  return null;
}
