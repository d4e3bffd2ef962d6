import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { CircleButton } from '../../../components';
import { t } from '../../../i18n';
import type { Job } from '../../../redux/api';

export function ChatButton({ job }: { job: Job }): ReactElement | null {
  const navigation = useNavigation();
  if (!job.allowedActions.includes('read_messages')) return null;

  return (
    <CircleButton
      icon="message-circle"
      label={t('job.chat')}
      badgeCount={job.unreadMessageCount}
      onPress={() => navigation.navigate('Chat', { jobId: job.id })}
    />
  );
}
