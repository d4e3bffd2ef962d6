import type { ReactElement } from 'react';

import { CodeBoxes, Notice } from '../../../components';
import { t } from '../../../i18n';
import type { Job } from '../../../redux/api';
import { useDeviceActions } from '../../device/useDeviceActions';
import { useHostConfig } from '../../session/useHostConfig';
import { DROP_CODE_LENGTH, type StepInput } from '../useStepSubmission';

type Props = { job: Job; input: StepInput; onChange: (changes: StepInput) => void };

export function DropCodeEntry({ job, input, onChange }: Props): ReactElement {
  const { supportContact } = useHostConfig();
  const { contactSupport } = useDeviceActions();

  if (job.remainingDropCodeAttemptCount === 0) {
    return (
      <Notice
        tone="danger"
        icon="lock"
        title={t('jobProgress.dropCode.blockedTitle')}
        message={t('jobProgress.dropCode.blockedMessage', {
          contact: supportContact,
          reference: job.reference,
        })}
        action={{
          label: t('common.contactSupport'),
          onPress: () => void contactSupport(),
        }}
      />
    );
  }
  return (
    <CodeBoxes
      label={t('jobProgress.dropCode.label')}
      length={DROP_CODE_LENGTH}
      value={input.dropCode ?? ''}
      error={input.dropCodeError}
      onChange={(dropCode) => onChange({ dropCode, dropCodeError: undefined })}
    />
  );
}
