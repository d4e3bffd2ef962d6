import { t } from '../../i18n';
import type { WithdrawalRequest } from '../../redux/api';

export const WITHDRAWAL_REASONS = ['vehicle', 'address', 'unreachable', 'unsafe', 'other'] as const;

export type WithdrawalReason = (typeof WITHDRAWAL_REASONS)[number] | 'noShow';

/** Returns undefined when `reason` is "other" and `details` is blank. */
export function createWithdrawalRequest(
  reason: WithdrawalReason,
  details: string,
): WithdrawalRequest | undefined {
  if (reason === 'noShow') return { noShow: true };
  const text = reason === 'other' ? details.trim() : t(`jobProgress.withdraw.reason.${reason}`);
  return text ? { reason: text } : undefined;
}
