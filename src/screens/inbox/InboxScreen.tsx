import { useState, type ReactElement } from 'react';

import { Button, EmptyView, PagedList, showToast, TabScaffold } from '../../components';
import { runAction } from '../../features/connection/runAction';
import { InviteCard } from '../../features/inbox/components/InviteCard';
import { NotificationCard } from '../../features/inbox/components/NotificationCard';
import { useUnreadCount } from '../../features/inbox/useUnreadCount';
import { useActiveRole } from '../../features/session/useActiveRole';
import { useOpenRoleHome } from '../../features/session/useOpenRoleHome';
import { formatDayHeading, t, toCalendarDate } from '../../i18n';
import {
  useListNotificationPagesInfiniteQuery,
  useListOwnInvitesQuery,
  useMarkInboxReadMutation,
  usePagedItems,
} from '../../redux/api';

export function InboxScreen(): ReactElement {
  const notifications = usePagedItems(useListNotificationPagesInfiniteQuery({}));
  const invitesQuery = useListOwnInvitesQuery();
  const invites = invitesQuery.data?.items ?? [];
  const unreadCount = useUnreadCount();
  const [markInboxRead, { isLoading }] = useMarkInboxReadMutation();
  const [openInviteId, setOpenInviteId] = useState<string>();
  const activeRole = useActiveRole();
  const openRoleHome = useOpenRoleHome();

  function openInvite(inviteId: string): void {
    if (invitesQuery.data?.items.every(({ id }) => id !== inviteId)) {
      showToast({ message: t('account.invite.closed'), tone: 'info' });
    } else {
      setOpenInviteId(inviteId);
    }
  }

  return (
    <TabScaffold
      title={t('account.inbox.title')}
      eyebrow={
        unreadCount > 0
          ? t('account.inbox.unreadCount', { count: unreadCount })
          : t('account.inbox.eyebrow')
      }
      actions={
        unreadCount > 0 && (
          <Button
            requiresConnection
            variant="soft"
            size="compact"
            label={t('account.inbox.markInboxRead')}
            busy={isLoading}
            onPress={() => void runAction(() => markInboxRead().unwrap())}
          />
        )
      }
    >
      <PagedList
        {...notifications}
        onRefresh={() => Promise.all([notifications.onRefresh(), invitesQuery.refetch()])}
        keyExtractor={(notification) => notification.id}
        getSectionTitle={(notification) => formatDayHeading(toCalendarDate(notification.createdAt))}
        renderItem={(notification) => (
          <NotificationCard notification={notification} onOpenInvite={openInvite} />
        )}
        header={
          invites.length > 0 &&
          invites.map((invite) => (
            <InviteCard
              key={invite.id}
              invite={invite}
              isOpen={invite.id === openInviteId}
              onOpen={() => setOpenInviteId(invite.id)}
              onClose={() => setOpenInviteId(undefined)}
            />
          ))
        }
        empty={
          <EmptyView
            illustration="bell"
            title={t('account.inbox.emptyTitle')}
            message={t('account.inbox.emptyMessage')}
            action={{
              label: t('account.inbox.emptyAction'),
              onPress: () => openRoleHome(activeRole),
            }}
          />
        }
      />
    </TabScaffold>
  );
}
