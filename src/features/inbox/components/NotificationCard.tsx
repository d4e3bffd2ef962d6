import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import {
  AppText,
  Circle,
  Column,
  IconBadge,
  Row,
  Surface,
  TitleBlock,
  type IconName,
} from '../../../components';
import { formatTimeOfDay, t } from '../../../i18n';
import {
  useMarkNotificationReadMutation,
  type Notification,
  type NotificationCategory,
} from '../../../redux/api';

const categoryIcons: Record<NotificationCategory, IconName> = {
  job: 'navigation',
  offer: 'zap',
  order: 'shopping-bag',
  message: 'message-circle',
  invite: 'user-plus',
  fleet: 'users',
  vehicle: 'truck',
  account: 'shield',
};

type Props = { notification: Notification; onOpenInvite: (inviteId: string) => void };

/** Pressing the card marks the notification as read and opens the record that it refers to. */
export function NotificationCard({ notification, onOpenInvite }: Props): ReactElement {
  const { id, category, title, body, read, createdAt, jobId, vehicleId, inviteId } = notification;
  const navigation = useNavigation();
  const [markNotificationRead] = useMarkNotificationReadMutation();
  const time = formatTimeOfDay(createdAt);
  const isPressable = !read || Boolean(jobId ?? vehicleId ?? inviteId);

  function openNotification(): void {
    // After a failure the card stays unread, which needs no toast.
    if (!read) void markNotificationRead(id);
    if (jobId) navigation.navigate(category === 'message' ? 'Chat' : 'JobLink', { jobId });
    else if (vehicleId) navigation.navigate('VehicleForm', { vehicleId });
    else if (inviteId && category === 'invite') onOpenInvite(inviteId);
    else if (inviteId) navigation.navigate('FleetDriver', { inviteId });
  }

  return (
    <Surface
      padding="md"
      label={[!read && t('account.inbox.unread'), title, body, time].filter(Boolean).join(', ')}
      onPress={isPressable ? openNotification : undefined}
    >
      <Row align="flex-start">
        <IconBadge icon={categoryIcons[category]} tone={read ? 'neutral' : 'accent'} />
        <TitleBlock title={title} subtitle={body} />
        <Column gap="sm" align="flex-end">
          <AppText variant={read ? 'caption' : 'pill'} color={read ? 'textMuted' : 'accent'}>
            {time}
          </AppText>
          {!read && <Circle size={10} color="accent" />}
        </Column>
      </Row>
    </Surface>
  );
}
