import { formatDayHeading, formatDuration, formatMeters, t, toCalendarDate } from '../../i18n';
import type { Job, JobParty, OrderLine, ParcelDetail } from '../../redux/api';
import { isViewedByDriver, isViewedByDriverOrFleet } from './jobParties';
import { countItems } from './orderLines';

export function getAddressText(text: string): string {
  return text || t('job.removedAddress');
}

export function getPartyName(party: JobParty | undefined): string {
  return party?.name || t('job.deletedAccount');
}

export function getFirstName(name: string): string {
  return name.trim().replace(/\s.*/s, '');
}

export function getJobTitle({
  viewerRole,
  reference,
  customer,
  food,
  parcel,
  dropText,
}: Job): string {
  if (viewerRole === 'restaurant') return `#${reference} · ${getPartyName(customer)}`;
  if (food) return food.restaurantName || t('job.type.food');
  if (viewerRole === 'customer' && parcel?.recipientName) {
    return t('job.parcelTitle', { name: parcel.recipientName });
  }
  return getAddressText(dropText);
}

export function getStatusLabel({ type, status }: Pick<Job, 'type' | 'status'>): string {
  if (type === 'food' && status === 'requested') return t('job.status.preparing');
  if (type === 'food' && status === 'accepted') return t('job.status.assigned');
  if (type !== 'ride' && status === 'completed') return t('job.status.delivered');
  if (type !== 'ride' && status === 'no_driver') return t('job.status.noCourier');
  return t(`job.status.${status}`);
}

export function getServiceLabel({ type, rideClass }: Pick<Job, 'type' | 'rideClass'>): string {
  const typeLabel = t(`job.type.${type}`);
  return rideClass ? `${typeLabel} · ${t(`job.rideClass.${rideClass}`)}` : typeLabel;
}

export function getParcelLabel({
  itemType,
  size,
}: Pick<ParcelDetail, 'itemType' | 'size'>): string {
  return t('job.parcelLabel', { itemType: t(`job.itemType.${itemType}`), size });
}

export function getItemCountLabel(lines: OrderLine[]): string {
  return t('job.itemCount', { count: countItems(lines) });
}

/** Returns a text such as "5.0 km · 12 min" for a job, an offer or a quote. */
export function getRouteSummary({
  distanceM,
  durationS,
}: Pick<Job, 'distanceM' | 'durationS'>): string {
  return `${formatMeters(distanceM)} · ${formatDuration(durationS)}`;
}

function getCauseText(job: Job): string {
  const { cancelCause = 'no_driver', type, viewerRole } = job;
  const viewer = isViewedByDriver(job) ? 'driver' : viewerRole;
  if (cancelCause === viewer) return t('job.ending.viewer');
  if (cancelCause === 'driver' && type !== 'ride') return t('job.ending.courier');
  return t(`job.ending.${cancelCause}`);
}

/** Explains to the viewer why a job ended as cancelled or no_driver. */
export function getEndingText(job: Job): string {
  const causeText = getCauseText(job);
  return job.cancelReason
    ? `${causeText} ${t('job.quote', { text: job.cancelReason })}`
    : causeText;
}

/** Returns the time that the viewer's job lists are sorted by. */
export function getJobTimestamp(job: Job): string {
  return (isViewedByDriverOrFleet(job) && job.completedAt) || job.createdAt;
}

export function getJobDayHeading(job: Job): string {
  return formatDayHeading(toCalendarDate(getJobTimestamp(job)));
}
