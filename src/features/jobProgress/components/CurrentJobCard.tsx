import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import {
  AppText,
  Button,
  IllustrationTile,
  Pill,
  Row,
  Skeleton,
  SkeletonGroup,
  Surface,
  TitleBlock,
} from '../../../components';
import { formatMinorUnits, t } from '../../../i18n';
import { useGetJobQuery } from '../../../redux/api';
import { getJobIllustration } from '../../job/jobAppearance';
import { getNextStop, getStepTitle } from '../jobStep';

type Props = { jobId: string };

export function CurrentJobCard({ jobId }: Props): ReactElement {
  const navigation = useNavigation();
  const { currentData: job } = useGetJobQuery(jobId);

  return (
    <Surface variant="highlighted" gap="md">
      <Row justify="space-between">
        <Pill label={t('jobProgress.title')} tone="accent" />
        {job && <AppText variant="section">{formatMinorUnits(job.fareEstimate)}</AppText>}
      </Row>
      {job ? (
        <Row>
          <IllustrationTile name={getJobIllustration(job)} />
          <TitleBlock
            variant="section"
            title={getStepTitle(job)}
            subtitle={getNextStop(job).text}
            numberOfLines={2}
          />
        </Row>
      ) : (
        <SkeletonGroup>
          <Skeleton height={56} />
        </SkeletonGroup>
      )}
      <Button
        label={t('jobProgress.continue')}
        size="compact"
        onPress={() => navigation.navigate('JobInProgress', { jobId })}
      />
    </Surface>
  );
}
