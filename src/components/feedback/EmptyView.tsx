import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { spacing } from '../../theme';
import { Button } from '../controls/Button';
import { AppText } from '../display/AppText';
import { IllustrationHalo } from '../display/IllustrationHalo';
import type { IllustrationName } from '../display/illustrationSources';
import { Column } from '../layout/Flex';
import type { LabeledAction } from '../types';

type Props = {
  illustration: IllustrationName;
  title: string;
  message?: string;
  action?: LabeledAction;
  /** A smaller layout for a sheet or a card. */
  compact?: boolean;
};

export function EmptyView({
  illustration,
  title,
  message,
  action,
  compact = false,
}: Props): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <Column align="center" justify="center" gap={compact ? 'md' : 'lg'} style={styles.container}>
      <IllustrationHalo name={illustration} size={compact ? 112 : Math.min(208, height * 0.24)} />
      <Column gap="sm" style={styles.texts}>
        <AppText variant={compact ? 'section' : 'sheetTitle'} role="heading" align="center">
          {title}
        </AppText>
        {message ? (
          <AppText color="textMuted" align="center">
            {message}
          </AppText>
        ) : null}
      </Column>
      {action && (
        <Button {...action} size={compact ? 'compact' : 'regular'} style={styles.action} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, padding: spacing.md },
  texts: { width: '100%', maxWidth: 300 },
  action: { minWidth: 160, marginTop: spacing.sm, paddingHorizontal: spacing.xxl },
});
