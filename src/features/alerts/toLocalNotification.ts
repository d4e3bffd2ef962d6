import type { Notification } from '../../redux/api';
import type { LocalNotification } from '../../services/adapters';
import { APP_LINK_PREFIX } from '../../services/appLinks';

function getLinkPath({ category, jobId }: Notification): string {
  if (!jobId) {
    return 'inbox';
  }
  return category === 'message' ? `jobs/${jobId}/chat` : `jobs/${jobId}`;
}

export function toLocalNotification(notification: Notification): LocalNotification {
  const { id, category, title, body } = notification;
  return {
    id,
    channel: category === 'order' ? 'orders' : 'updates',
    title,
    body,
    url: APP_LINK_PREFIX + getLinkPath(notification),
  };
}
