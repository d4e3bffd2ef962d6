import { t } from '../../i18n';
import type { Job } from '../../redux/api';

/** Tells a restaurant why an order that it accepted will not be delivered. */
export function getAlertMessage({ status, cancelCause }: Job): string {
  if (status === 'no_driver') {
    return t('restaurant.alert.noDriver');
  }
  return cancelCause === 'customer' ? t('restaurant.alert.customer') : t('restaurant.alert.other');
}
