export function formatUnsyncedCount(unsyncedCount: number): string {
  return unsyncedCount === 1 ? "1 entry isn't synced" : `${unsyncedCount} entries aren't synced`;
}
