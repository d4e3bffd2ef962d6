import type { ReactElement } from 'react';

import { EmptyView, ErrorView, Notice, StackScaffold } from '../../../components';
import { t } from '../../../i18n';
import { useListMessagePagesInfiniteQuery, usePagedItems, type Job } from '../../../redux/api';
import { CallButton } from '../../job/components/CallButton';
import { getFirstName, getPartyName, getStatusLabel } from '../../job/jobLabels';
import { getOtherParty, isViewedByDriver } from '../../job/jobParties';
import { useOutbox } from '../useOutbox';
import { useReadReceipt } from '../useReadReceipt';
import { ConversationSkeleton } from './ConversationSkeleton';
import { MessageComposer } from './MessageComposer';
import { MessageList } from './MessageList';
import { QuickReplies } from './QuickReplies';

export function Conversation({ job }: { job: Job }): ReactElement {
  const party = getOtherParty(job);
  const name = party ? getPartyName(party) : t('chat.title');
  const canSend = job.allowedActions.includes('send_message');
  const { items, isError, onRefresh, onLoadMore } = usePagedItems(
    useListMessagePagesInfiniteQuery({ id: job.id }),
  );
  const outbox = useOutbox(job, items);
  const messages = [...outbox.messages, ...(items ?? [])];
  useReadReceipt(job, items?.[0]?.id);

  function renderMessages(): ReactElement {
    if (messages.length > 0) {
      return (
        <MessageList
          messages={messages}
          otherName={name}
          onRetry={canSend ? outbox.retryMessage : undefined}
          onLoadMore={onLoadMore}
        />
      );
    }
    if (!items) return isError ? <ErrorView onRetry={onRefresh} /> : <ConversationSkeleton />;
    if (!canSend) return <EmptyView illustration="chat" title={t('chat.empty.ended')} />;
    return (
      <EmptyView
        compact
        illustration="chat"
        title={t('chat.empty.title')}
        message={t('chat.empty.message', { name: getFirstName(name) })}
      />
    );
  }

  const footer = canSend ? (
    <>
      <QuickReplies
        sender={isViewedByDriver(job) ? 'driver' : 'customer'}
        onSend={outbox.sendMessage}
      />
      <MessageComposer onSend={outbox.sendMessage} />
    </>
  ) : (
    <Notice tone="neutral" icon="lock" message={t('chat.readOnly')} />
  );

  return (
    <StackScaffold
      title={name}
      subtitle={`${t(`job.type.${job.type}`)} · ${getStatusLabel(job)}`}
      actions={<CallButton name={name} phone={party?.phone} />}
      footer={footer}
    >
      {renderMessages()}
    </StackScaffold>
  );
}
