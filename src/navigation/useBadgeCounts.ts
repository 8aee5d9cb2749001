export function useBadgeCounts(): {unreadAlertCount: number; openOrderCount: number} {
  return {unreadAlertCount: 0, openOrderCount: 0};
}
