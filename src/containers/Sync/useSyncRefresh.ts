// SKELETON
/** Returns the list props for pull to refresh; none while sync is off. */
export function useSyncRefresh(): {
  refreshing?: boolean;
  onRefresh?: () => void;
} {
  return {};
}
