import { useRemainingSeconds } from '../../../components';
import { useRinging } from '../../alerts/useRinging';

type Props = { remainingMs: number; receivedAtMs: number };

/** Rings until the deadline, so the ringing also ends while the server is unreachable. */
export function NewOrderRinger({ remainingMs, receivedAtMs }: Props): null {
  useRinging(useRemainingSeconds(remainingMs, receivedAtMs) > 0);
  return null;
}
