import type { ReactElement } from 'react';

import { Conversation } from '../../features/chat/components/Conversation';
import { ConversationSkeleton } from '../../features/chat/components/ConversationSkeleton';
import { JobLoader } from '../../features/job/components/JobLoader';
import { t } from '../../i18n';
import type { ScreenProps } from '../screenProps';

export function ChatScreen({ route }: ScreenProps<'Chat'>): ReactElement {
  return (
    <JobLoader
      jobId={route.params.jobId}
      title={t('chat.title')}
      skeleton={<ConversationSkeleton />}
    >
      {(job) => <Conversation key={job.driverId} job={job} />}
    </JobLoader>
  );
}
