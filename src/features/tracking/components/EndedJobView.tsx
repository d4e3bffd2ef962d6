import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Button,
  FocusedStatusBar,
  FooterBar,
  KeyboardSafeView,
  ListGroup,
  ListRow,
  OfflineBanner,
  ScrollContent,
} from '../../../components';
import { t } from '../../../i18n';
import type { Job } from '../../../redux/api';
import { JobStopList } from '../../job/components/JobStopList';
import { RecomputedFareNotice } from '../../job/components/RecomputedFareNotice';
import { isUnfulfilled } from '../../job/jobAmounts';
import { RatingCards } from '../../rating/components/RatingCards';
import { RepeatJobButton } from '../../receipt/components/RepeatJobButton';
import { OutcomeCharge } from './OutcomeCharge';
import { OutcomeHeader } from './OutcomeHeader';

export function EndedJobView({ job }: { job: Job }): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const canRetry = isUnfulfilled(job) && job.cancelCause !== 'customer';

  return (
    <KeyboardSafeView style={{ paddingTop: insets.top }}>
      <FocusedStatusBar />
      <OfflineBanner />
      <ScrollContent>
        <OutcomeHeader job={job} />
        <OutcomeCharge job={job} />
        <RecomputedFareNotice job={job} />
        {job.status === 'completed' ? (
          <RatingCards job={job} submitsOnExit />
        ) : (
          <JobStopList job={job} />
        )}
        {job.total > 0 ? (
          <ListGroup>
            <ListRow
              icon="file-text"
              title={t('ride.outcome.viewReceipt')}
              onPress={() =>
                navigation.dispatch(StackActions.replace('Receipt', { jobId: job.id }))
              }
            />
          </ListGroup>
        ) : null}
      </ScrollContent>
      <FooterBar>
        {canRetry ? <RepeatJobButton job={job} label={t('ride.outcome.tryAgain')} /> : null}
        <Button
          variant={canRetry ? 'neutral' : 'primary'}
          label={t('common.done')}
          onPress={() => navigation.goBack()}
        />
      </FooterBar>
    </KeyboardSafeView>
  );
}
