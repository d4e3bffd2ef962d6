import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { ErrorView } from '../../../components';
import { t } from '../../../i18n';
import { api } from '../../../redux/api';
import { selectHostConfig, selectProfile } from '../../../redux/api/selectors';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import type { RootState } from '../../../redux/rootReducer';
import { selectSessionStatus } from '../../../redux/slices/sessionSlice';
import { createThemedStyles, useTheme } from '../../../theme';

export function selectIsReady(state: RootState): boolean {
  const status = selectSessionStatus(state);
  const isSessionKnown =
    status === 'signedOut' || (status === 'signedIn' && selectProfile(state) !== undefined);
  return isSessionKnown && selectHostConfig(state) !== undefined;
}

/** Renders `children` once the host's settings and, if signed in, the profile are in the cache. */
export function StartupGate({ children }: PropsWithChildren): ReactNode {
  return useAppSelector(selectIsReady) ? children : <StartupProgress />;
}

function StartupProgress(): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const configQuery = api.endpoints.getConfig.useQueryState();
  const profileQuery = api.endpoints.getProfile.useQueryState();

  return (
    <View style={styles.container}>
      <StatusBar />
      {configQuery.isError || profileQuery.isError ? (
        <ErrorView onRetry={() => dispatch(api.util.invalidateTags(['Config', 'Profile']))} />
      ) : (
        <ActivityIndicator size="large" color={colors.accent} aria-label={t('common.loading')} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1, justifyContent: 'center', backgroundColor: colors.background },
}));
