import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { View } from 'react-native';

import { EmptyView } from '../../../components';
import { t } from '../../../i18n';
import { useAdapters } from '../../../services/AdaptersContext';
import { createThemedStyles } from '../../../theme';

/** Reports a render error and offers to remount `children`. The store keeps its state. */
export function CrashBoundary({ children }: PropsWithChildren): ReactElement {
  const { crashReporter } = useAdapters();
  return (
    <ErrorBoundary
      FallbackComponent={CrashFallback}
      onError={(error) => crashReporter.reportError(error)}
    >
      {children}
    </ErrorBoundary>
  );
}

function CrashFallback({ resetErrorBoundary }: FallbackProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <StatusBar />
      <EmptyView
        illustration="tools"
        title={t('system.crash.title')}
        message={t('system.crash.message')}
        action={{ label: t('system.backToHome'), onPress: resetErrorBoundary }}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1, backgroundColor: colors.background },
}));
