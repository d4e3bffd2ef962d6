import { useDebounce } from 'use-debounce';

const DOUBLE_TAP_INTERVAL_MS = 600;

/**
 * Returns true for `DOUBLE_TAP_INTERVAL_MS` after `step` changes. A button that replaces the
 * previous step's button is disabled meanwhile, so that a double tap does not submit both steps.
 */
export function useDoubleTapGuard(step: string): boolean {
  const [debouncedStep] = useDebounce(step, DOUBLE_TAP_INTERVAL_MS);
  return debouncedStep !== step;
}
