import type { JobStatus, NotificationCategory, SocketEvent } from '../../redux/api';
import { getJobTags } from '../../redux/api/cacheTags';
import type { CacheTag } from '../../redux/api/emptyApi';

const ASSIGNMENT_TAGS: CacheTag[] = ['Driver', 'Message'];

/** What a status changes besides the job: these statuses assign or release a driver. */
const STATUS_TAGS: Partial<Record<JobStatus, CacheTag[]>> = {
  requested: ASSIGNMENT_TAGS,
  accepted: [...ASSIGNMENT_TAGS, 'Offer'],
  cancelled: ['Driver'],
  completed: ['Driver', 'Earnings'],
};

const MEMBERSHIP_TAGS: CacheTag[] = ['Profile', 'Invite', 'Driver', 'FleetDriver', 'Vehicle'];

const CATEGORY_TAGS: Partial<Record<NotificationCategory, CacheTag[]>> = {
  invite: MEMBERSHIP_TAGS,
  fleet: MEMBERSHIP_TAGS,
  vehicle: ['Driver', 'Vehicle'],
  account: ['Profile', 'Driver', 'Restaurant'],
};

/** Returns the tags of the cache entries that `event` makes stale. */
export function getEventTags(event: SocketEvent): CacheTag[] {
  switch (event.type) {
    case 'job:update':
      return [...getJobTags(event.data.jobId), ...(STATUS_TAGS[event.data.status] ?? [])];
    case 'offer:new':
    case 'offer:expired':
      return ['Offer'];
    case 'driver:update':
      return ['Driver'];
    case 'order:new':
      return ['JobList'];
    case 'message:new':
      return [...getJobTags(event.data.jobId), { type: 'Message', id: event.data.jobId }];
    case 'notification:new':
      return ['Notification', ...(CATEGORY_TAGS[event.data.category] ?? [])];
    default:
      return [];
  }
}
