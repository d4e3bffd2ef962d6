import { useState, type ReactElement } from 'react';

import {
  BackButton,
  Button,
  CashCallout,
  Column,
  Illustration,
  MapPanel,
  MapTopBar,
  Row,
  TitleBlock,
} from '../../../components';
import { t } from '../../../i18n';
import type { Job } from '../../../redux/api';
import { useScreenAwake } from '../../alerts/useScreenAwake';
import { useDeviceActions } from '../../device/useDeviceActions';
import { JobMap } from '../../job/components/JobMap';
import { getJobIllustration } from '../../job/jobAppearance';
import { isUnderWay } from '../../job/jobStops';
import { getNextStop, getStepAction, getStepSubtitle, getStepTitle } from '../jobStep';
import { useStepSubmission } from '../useStepSubmission';
import { ContactRow } from './ContactRow';
import { DropCodeEntry } from './DropCodeEntry';
import { PickupDetails } from './PickupDetails';
import { WithdrawalSheet } from './WithdrawalSheet';

type Props = { job: Job };

export function JobStepView({ job }: Props): ReactElement {
  const { openNavigation } = useDeviceActions();
  const { input, updateInput, canSubmit, isSubmitting, submitStep } = useStepSubmission(job);
  const [panelHeight, setPanelHeight] = useState(0);
  const [isWithdrawalVisible, setIsWithdrawalVisible] = useState(false);
  const action = getStepAction(job);
  const needsDropCode = action === 'completeDelivery';
  useScreenAwake(true);

  // The code is in the footer so that it stays visible above the keyboard.
  const footer = (
    <Column>
      {needsDropCode && <DropCodeEntry job={job} input={input} onChange={updateInput} />}
      <Column gap="none">
        <Button
          label={t(`jobProgress.action.${action}`)}
          requiresConnection
          disabled={!canSubmit}
          busy={isSubmitting}
          onPress={submitStep}
        />
        <Button
          label={t('jobProgress.withdraw.open')}
          variant="text"
          size="compact"
          onPress={() => setIsWithdrawalVisible(true)}
        />
      </Column>
    </Column>
  );

  return (
    <Column flex>
      <JobMap job={job} bottomInset={panelHeight} />
      <MapTopBar>
        <BackButton variant="floating" icon="chevron-down" />
        <Button
          label={t('jobProgress.navigate')}
          icon="navigation"
          variant="inverse"
          size="compact"
          onPress={() => void openNavigation(getNextStop(job))}
        />
      </MapTopBar>
      <MapPanel
        footer={footer}
        maxHeightRatio={needsDropCode ? 0.78 : 0.72}
        onHeightChange={setPanelHeight}
      >
        <Row>
          <TitleBlock
            variant="sheetTitle"
            title={getStepTitle(job)}
            subtitle={getStepSubtitle(job)}
          />
          <Illustration name={getJobIllustration(job)} size={52} />
        </Row>
        <ContactRow job={job} />
        {isUnderWay(job) ? (
          <CashCallout label={t('jobProgress.collectCash')} amount={job.total} />
        ) : (
          <PickupDetails job={job} input={input} onChange={updateInput} />
        )}
      </MapPanel>
      <WithdrawalSheet
        visible={isWithdrawalVisible}
        job={job}
        onClose={() => setIsWithdrawalVisible(false)}
      />
    </Column>
  );
}
