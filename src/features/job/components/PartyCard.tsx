import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Avatar,
  Column,
  Divider,
  Icon,
  Illustration,
  PlateBadge,
  RatingSummary,
  Row,
  Surface,
  TitleBlock,
} from '../../../components';
import { t } from '../../../i18n';
import type { Job } from '../../../redux/api';
import { spacing } from '../../../theme';
import { getPartyName } from '../jobLabels';
import { getOtherParty, isViewedByDriver } from '../jobParties';
import { CallButton } from './CallButton';
import { ChatButton } from './ChatButton';

/** Shows the viewer's other party, or nothing while the job has no driver. */
export function PartyCard({ job }: { job: Job }): ReactElement | null {
  const party = getOtherParty(job);
  if (!party) return null;
  const name = getPartyName(party);
  const vehicle = isViewedByDriver(job) ? undefined : job.vehicle;

  return (
    <Surface padding="md" gap="md">
      <Row gap="sm">
        <Row flex>
          <Avatar name={party.name} />
          <Column flex gap="none">
            <AppText variant="row" numberOfLines={2}>
              {name}
            </AppText>
            {party.name ? (
              <Row wrap gap="none">
                <View style={styles.rating}>
                  <RatingSummary {...party.rating} />
                </View>
                {party.tripCount ? (
                  <Row gap="xs">
                    <Icon name="navigation" size={12} color="textMuted" />
                    <AppText variant="metadata" color="textMuted">
                      {t('job.tripCount', { count: party.tripCount })}
                    </AppText>
                  </Row>
                ) : null}
              </Row>
            ) : null}
          </Column>
        </Row>
        <ChatButton job={job} />
        <CallButton name={name} phone={party.phone} />
      </Row>
      {vehicle ? (
        <>
          <Divider />
          <Row>
            <Illustration name={vehicle.rideClass} size={36} />
            <TitleBlock title={`${vehicle.make} ${vehicle.model}`} numberOfLines={2} />
            <PlateBadge plate={vehicle.plate} />
          </Row>
        </>
      ) : null}
    </Surface>
  );
}

const styles = StyleSheet.create({
  rating: { marginRight: spacing.sm },
});
