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
import { RatingCards } from '../../rating/components/RatingCards';
import { OutcomeCharge } from './OutcomeCharge';
import { OutcomeHeader } from './OutcomeHeader';

type Props = { job: Job; retryButton?: ReactElement };

export function EndedJobView({ job, retryButton }: Props): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();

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
        {retryButton}
        <Button
          variant={retryButton ? 'neutral' : 'primary'}
          label={t('common.done')}
          onPress={() => navigation.goBack()}
        />
      </FooterBar>
    </KeyboardSafeView>
  );
}
