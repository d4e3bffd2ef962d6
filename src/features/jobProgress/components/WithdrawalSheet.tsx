import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import {
  Button,
  Column,
  ListGroup,
  ListRow,
  ModalSheet,
  showToast,
  TextField,
} from '../../../components';
import { t } from '../../../i18n';
import { useWithdrawFromJobMutation, type Job, type WithdrawalRequest } from '../../../redux/api';
import { runAction } from '../../connection/runAction';
import { isUnderWay } from '../../job/jobStops';
import { createWithdrawalRequest, WITHDRAWAL_REASONS, type WithdrawalReason } from '../withdrawal';
import { NoShowOption } from './NoShowOption';

const MAX_DETAILS_LENGTH = 500;

type Props = { visible: boolean; job: Job; onClose: () => void };

export function WithdrawalSheet({ visible, job, onClose }: Props): ReactElement {
  const navigation = useNavigation();
  const [withdrawFromJob, { isLoading }] = useWithdrawFromJobMutation();
  const [selectedReason, setSelectedReason] = useState<WithdrawalReason>();
  const [details, setDetails] = useState('');
  const request = selectedReason && createWithdrawalRequest(selectedReason, details);
  const outcome = isUnderWay(job) || selectedReason === 'noShow' ? 'cancel' : 'release';

  async function sendWithdrawal(withdrawalRequest: WithdrawalRequest): Promise<void> {
    await withdrawFromJob({ id: job.id, withdrawalRequest }).unwrap();
    showToast({ message: t(`jobProgress.withdraw.${outcome}.done`), tone: 'info' });
    navigation.goBack();
  }

  const footer = (
    <Column>
      {selectedReason === 'other' && (
        <TextField
          label={t('jobProgress.withdraw.details')}
          value={details}
          onChangeText={setDetails}
          maxLength={MAX_DETAILS_LENGTH}
          autoFocus
        />
      )}
      <Button
        label={t(`jobProgress.withdraw.${outcome}.confirm`)}
        variant="danger"
        requiresConnection
        disabled={!request}
        busy={isLoading}
        onPress={() => request && void runAction(() => sendWithdrawal(request))}
      />
    </Column>
  );

  return (
    <ModalSheet
      visible={visible}
      title={t('jobProgress.withdraw.title')}
      subtitle={t(`jobProgress.withdraw.${outcome}.consequence`)}
      onClose={onClose}
      footer={footer}
    >
      <ListGroup>
        {job.status === 'arrived' && (
          <NoShowOption
            job={job}
            checked={selectedReason === 'noShow'}
            onPress={() => setSelectedReason('noShow')}
          />
        )}
        {WITHDRAWAL_REASONS.map((reason) => (
          <ListRow
            key={reason}
            title={t(`jobProgress.withdraw.reason.${reason}`)}
            checked={selectedReason === reason}
            onPress={() => setSelectedReason(reason)}
          />
        ))}
      </ListGroup>
    </ModalSheet>
  );
}
