import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Column,
  FocusedStatusBar,
  Gradient,
  Notice,
  OfflineBanner,
  useRefreshControl,
} from '../../components';
import { ActiveJobBanner } from '../../features/home/components/ActiveJobBanner';
import { DestinationButton } from '../../features/home/components/DestinationButton';
import { HomeGreeting } from '../../features/home/components/HomeGreeting';
import { RideShortcuts } from '../../features/home/components/RideShortcuts';
import { ServiceGrid } from '../../features/home/components/ServiceGrid';
import { t } from '../../i18n';
import { useListJobsQuery, useListSavedAddressesQuery } from '../../redux/api';
import { createThemedStyles, gradients, radii, spacing } from '../../theme';

export function CustomerHomeScreen(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const activeJobs = useListJobsQuery({ status: 'active' });
  const savedAddresses = useListSavedAddressesQuery();
  const refetchAll = (): Promise<unknown> =>
    Promise.all([activeJobs.refetch(), savedAddresses.refetch()]);
  const refreshControl = useRefreshControl(refetchAll);
  const hasFailed = [activeJobs, savedAddresses].some(({ isError, data }) => isError && !data);

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <FocusedStatusBar style="light" />
      <OfflineBanner />
      <View style={styles.bottomBackdrop} />
      <ScrollView contentContainerStyle={styles.scrollContent} refreshControl={refreshControl}>
        <Gradient colors={gradients.home} direction="vertical" style={styles.header}>
          <HomeGreeting />
          <DestinationButton />
          <ServiceGrid />
        </Gradient>
        <Column style={styles.content}>
          {activeJobs.data?.items.map((job) => (
            <ActiveJobBanner key={job.id} job={job} />
          ))}
          {hasFailed ? (
            <Notice
              tone="warning"
              message={t('ride.home.loadFailed')}
              action={{ label: t('common.retry'), onPress: refetchAll }}
            />
          ) : (
            <RideShortcuts />
          )}
        </Column>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: gradients.home[0] },
  // Overscroll on iOS reveals `screen` above the content and this below it.
  bottomBackdrop: {
    position: 'absolute',
    inset: 0,
    top: '60%',
    backgroundColor: colors.background,
  },
  scrollContent: { flexGrow: 1, backgroundColor: colors.background },
  header: {
    gap: spacing.lg,
    padding: spacing.lg,
    paddingBottom: 20,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
  },
  content: { padding: spacing.lg },
}));
