import { t } from '../../i18n';
import type { Notification, SocketEvent } from '../../redux/api';
import type { LocalNotification } from '../../services/adapters';
import { APP_LINK_PREFIX } from '../../services/appLinks';

function getLinkPath({ category, jobId }: Notification): string {
  if (!jobId) {
    return 'inbox';
  }
  return category === 'message' ? `jobs/${jobId}/chat` : `jobs/${jobId}`;
}

/** Returns undefined for an event that only updates data. */
export function toLocalNotification({ type, data }: SocketEvent): LocalNotification | undefined {
  switch (type) {
    case 'offer:new':
      return {
        id: data.id,
        channel: 'offers',
        title: t('system.offerNotification.title'),
        body: t('system.offerNotification.body'),
      };
    case 'notification:new':
      return {
        id: data.id,
        channel: data.category === 'order' ? 'orders' : 'updates',
        title: data.title,
        body: data.body,
        url: APP_LINK_PREFIX + getLinkPath(data),
      };
    default:
      return undefined;
  }
}
