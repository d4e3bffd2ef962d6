import { t } from '../../i18n';
import type { FoodOrder, Job } from '../../redux/api';
import { getFirstName } from './jobLabels';
import { isUnderWay } from './jobStops';

type Headline = { title: string; subtitle: string };

function getOrderHeadline({ status }: Job, food: FoodOrder, courierName: string): Headline {
  if (status === 'placed') {
    return {
      title: t('ride.tracking.orderSent'),
      subtitle: t('ride.tracking.awaitingRestaurant', { name: food.restaurantName }),
    };
  }
  return {
    title: t(food.restaurantStatus === 'ready' ? 'ride.tracking.ready' : 'ride.tracking.preparing'),
    subtitle:
      status === 'requested'
        ? t('ride.tracking.findingCourier')
        : t('ride.tracking.headingToRestaurant', { name: courierName }),
  };
}

/** Tells the customer what is happening to an active job. */
export function getJobHeadline(job: Job): Headline {
  const name = getFirstName(job.driver?.name ?? '');
  const address = job.pickupText;
  const isRide = job.type === 'ride';

  if (isUnderWay(job)) {
    return {
      title: t(`ride.tracking.underWay.${job.type}`),
      subtitle: t('ride.tracking.headingTo', { address: job.dropText }),
    };
  }
  if (job.food) return getOrderHeadline(job, job.food, name);
  if (job.status === 'requested') {
    return {
      title: t(isRide ? 'ride.tracking.findingDriver' : 'ride.tracking.findingCourier'),
      subtitle: t('ride.tracking.searchingNear', { address }),
    };
  }
  return {
    title: t(job.status === 'arrived' ? 'ride.tracking.arrived' : 'ride.tracking.onTheWay', {
      name,
    }),
    subtitle: t(isRide ? 'ride.tracking.meetAt' : 'ride.tracking.readyAt', { address }),
  };
}
