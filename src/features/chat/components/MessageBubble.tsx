import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, Column } from '../../../components';
import { createThemedStyles, radii, spacing } from '../../../theme';

type Props = {
  text: string;
  /** The time or the delivery state. */
  caption: string;
  isOwn: boolean;
  hasFailed?: boolean;
};

export function MessageBubble({ text, caption, isOwn, hasFailed = false }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="xs" align={isOwn ? 'flex-end' : 'flex-start'}>
      <View style={[styles.bubble, isOwn ? styles.own : styles.other, hasFailed && styles.failed]}>
        <AppText color={isOwn && !hasFailed ? 'onAccent' : 'text'} style={styles.text}>
          {text}
        </AppText>
      </View>
      <AppText variant="caption" color={hasFailed ? 'danger' : 'textMuted'}>
        {caption}
      </AppText>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bubble: {
    maxWidth: '82%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.tile,
    borderWidth: 1,
  },
  own: {
    borderBottomRightRadius: spacing.xs,
    borderColor: colors.accent,
    backgroundColor: colors.accent,
  },
  other: {
    borderBottomLeftRadius: spacing.xs,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  failed: { borderColor: colors.danger, backgroundColor: colors.dangerSoft },
  text: { fontSize: 15, lineHeight: 21 },
}));
