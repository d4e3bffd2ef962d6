import type { IllustrationName } from '../../components';
import type { ItemType, Job } from '../../redux/api';
import type { Accent } from '../../theme';

type IllustratedJob = Pick<Job, 'type' | 'rideClass' | 'parcel'> & { itemType?: ItemType };

/** Accepts a job or an offer. */
export function getJobIllustration({
  type,
  rideClass,
  parcel,
  itemType,
}: IllustratedJob): IllustrationName {
  switch (type) {
    case 'ride':
      return rideClass ?? 'economy';
    case 'parcel':
      return parcel?.itemType ?? itemType ?? 'package';
    case 'food':
      return 'burger';
  }
}

/** A customer sees a job in the color of its service; everyone else in the color of their role. */
export function getJobAccent({ viewerRole, type }: Job): Accent {
  if (viewerRole === 'customer') return type;
  return viewerRole === 'partner' ? 'driver' : viewerRole;
}
