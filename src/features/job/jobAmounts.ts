import { t } from '../../i18n';
import type { Job } from '../../redux/api';

type AmountLine = { label: string; amount: number };

/** Reports whether `job` ended as cancelled or no_driver. */
export function isUnfulfilled({ active, status }: Job): boolean {
  return !active && status !== 'completed';
}

/** Returns what a customer pays, a restaurant sells, or a driver or fleet earns. */
export function getViewerAmount(job: Job): number {
  if (job.viewerRole === 'customer') return job.total;
  if (isUnfulfilled(job)) return 0;
  if (job.viewerRole === 'restaurant' && job.food) return job.food.subtotal;
  return job.fareFinal ?? job.fareEstimate;
}

/** Returns the lines that add up to `job.total`. */
export function getAmountLines(job: Job): AmountLine[] {
  const { food, fareEstimate, fareFinal = fareEstimate, cancellationFee } = job;
  const lines = isUnfulfilled(job)
    ? [{ label: t('job.amounts.cancellationFee'), amount: cancellationFee }]
    : [
        { label: t('job.amounts.subtotal'), amount: food?.subtotal ?? 0 },
        { label: t(food ? 'job.amounts.deliveryFee' : 'job.amounts.fare'), amount: fareEstimate },
        { label: t('job.amounts.adjustment'), amount: fareFinal - fareEstimate },
      ];
  return lines.filter(({ amount }) => amount !== 0);
}
