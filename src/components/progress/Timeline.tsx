import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, spacing } from '../../theme';
import { AppText } from '../display/AppText';
import { Circle } from '../display/Circle';
import { Icon } from '../display/Icon';
import { Column, Row } from '../layout/Flex';

const MARKER_SIZE = 20;

const markers = {
  done: (
    <Circle size={MARKER_SIZE} color="accent">
      <Icon name="check" size={12} color="onAccent" />
    </Circle>
  ),
  failed: (
    <Circle size={MARKER_SIZE} color="danger">
      <Icon name="x" size={12} color="onAccent" />
    </Circle>
  ),
  current: (
    <Circle size={MARKER_SIZE} color="accentSoft">
      <Circle size={10} color="accent" />
    </Circle>
  ),
};

type TimelineEntry = { title: string; time: string; state: keyof typeof markers };

export function Timeline({ entries }: { entries: readonly TimelineEntry[] }): ReactElement {
  const styles = useStyles();
  return (
    <View role="list">
      {entries.map(({ title, time, state }, index) => {
        const hasNext = index < entries.length - 1;
        return (
          <Row key={index} accessible role="listitem" align="stretch">
            <Column gap="none" align="center">
              {markers[state]}
              {hasNext && (
                <View style={[styles.connector, state === 'done' && styles.doneConnector]} />
              )}
            </Column>
            <Column flex gap="none" style={hasNext && styles.spacedTexts}>
              <AppText variant="row">{title}</AppText>
            </Column>
            <AppText color="textMuted">{time}</AppText>
          </Row>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  connector: { flex: 1, width: 2, backgroundColor: colors.border },
  doneConnector: { backgroundColor: colors.accent },
  spacedTexts: { paddingBottom: spacing.lg },
}));
