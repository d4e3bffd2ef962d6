import { useIsFocused } from '@react-navigation/native';

export const POSITION_POLLING_INTERVAL_MS = 5000;
const ACTIVITY_POLLING_INTERVAL_MS = 15_000;

type PollingOptions = { pollingInterval: number; skipPollingIfUnfocused: true };

/** Returns query options that poll while the screen is visible; activity has no socket event. */
export function useActivityPolling(intervalMs = ACTIVITY_POLLING_INTERVAL_MS): PollingOptions {
  return { pollingInterval: useIsFocused() ? intervalMs : 0, skipPollingIfUnfocused: true };
}
