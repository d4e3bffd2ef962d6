import type { ReactElement } from 'react';

import { ScrollContent, StackScaffold } from '../../components';
import { JobLoader } from '../../features/job/components/JobLoader';
import { isAnonymized } from '../../features/job/jobStops';
import { ReceiptSections } from '../../features/receipt/components/ReceiptSections';
import { ReceiptSkeleton } from '../../features/receipt/components/ReceiptSkeleton';
import { RepeatJobButton } from '../../features/receipt/components/RepeatJobButton';
import { t } from '../../i18n';
import type { Job } from '../../redux/api';
import type { ScreenProps } from '../screenProps';

function renderReceipt(job: Job): ReactElement {
  const canRepeat = job.viewerRole === 'customer' && !job.active && !isAnonymized(job);
  return (
    <StackScaffold
      title={t('ride.receipt.title')}
      subtitle={`#${job.reference}`}
      footer={canRepeat ? <RepeatJobButton job={job} /> : null}
    >
      <ScrollContent>
        <ReceiptSections job={job} />
      </ScrollContent>
    </StackScaffold>
  );
}

export function ReceiptScreen({ route }: ScreenProps<'Receipt'>): ReactElement {
  return (
    <JobLoader
      jobId={route.params.jobId}
      title={t('ride.receipt.title')}
      skeleton={<ReceiptSkeleton />}
    >
      {renderReceipt}
    </JobLoader>
  );
}
