import { formatMinorUnits } from '../../i18n';
import type { Job } from '../../redux/api';
import { getFirstName, getItemCountLabel, getPartyName } from '../job/jobLabels';

/** Formats the title and subtitle of an order, such as "#K7Q2 · Lucía" and "3 items · $860". */
export function describeOrder({ reference, customer, food }: Job): {
  title: string;
  subtitle: string;
} {
  return {
    title: `#${reference} · ${getFirstName(getPartyName(customer))}`,
    subtitle: `${getItemCountLabel(food?.lines ?? [])} · ${formatMinorUnits(food?.subtotal ?? 0)}`,
  };
}
