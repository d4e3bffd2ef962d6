import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, spacing } from '../../theme';
import { OfflineBanner } from '../feedback/OfflineBanner';
import { Row } from '../layout/Flex';
import { FocusedStatusBar } from './FocusedStatusBar';

type Props = { actions?: ReactNode; children: ReactNode };

export function HeaderBar({ actions, children }: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <>
      <FocusedStatusBar />
      <Row style={[styles.bar, { paddingTop: insets.top + spacing.md }]}>
        {children}
        {actions ? <Row gap="sm">{actions}</Row> : null}
      </Row>
      <OfflineBanner />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
