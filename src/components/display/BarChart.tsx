import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, spacing } from '../../theme';
import { Touchable } from '../controls/Touchable';
import { AppText } from './AppText';

const MAX_BAR_HEIGHT = 116;
const MIN_BAR_HEIGHT = 4;
const MAX_LABEL_COUNT = 7;
const LABEL_HEIGHT = 24;
const LABEL_WIDTH = 96;

type Bar = { key: string; label: string; accessibilityLabel: string; value: number };

type Props = { bars: readonly Bar[]; formatValue: (value: number) => string };

/** Aligns the value of a narrow bar near an edge so that it stays inside the chart. */
function getValueAlignment(index: number, barCount: number): 'start' | 'center' | 'end' {
  const position = (index + 0.5) / barCount;
  if (position < 0.07) return 'start';
  return position > 0.93 ? 'end' : 'center';
}

/** White bars for a `Gradient` background. The tapped bar, or else the highest, shows its value. */
export function BarChart({ bars, formatValue }: Props): ReactElement {
  const styles = useStyles();
  const [selectedKey, setSelectedKey] = useState<string>();
  const maxValue = Math.max(1, ...bars.map((bar) => bar.value));
  const activeBar =
    bars.find((bar) => bar.key === selectedKey) ?? bars.find((bar) => bar.value === maxValue);
  const labelInterval = Math.ceil(bars.length / MAX_LABEL_COUNT);

  return (
    <View style={styles.chart}>
      {bars.map((bar, index) => {
        const height = Math.max(MIN_BAR_HEIGHT, (bar.value / maxValue) * MAX_BAR_HEIGHT);
        const alignment = getValueAlignment(index, bars.length);
        return (
          <Touchable
            key={bar.key}
            label={`${bar.accessibilityLabel}, ${formatValue(bar.value)}`}
            onPress={() => setSelectedKey(bar.key)}
            style={styles.column}
          >
            <View style={[styles.bar, bar === activeBar && styles.activeBar, { height }]} />
            {bar === activeBar && (
              <View style={[styles.label, styles[alignment], styles.value]}>
                <AppText variant="pill" color="onGradient">
                  {formatValue(bar.value)}
                </AppText>
              </View>
            )}
            {index % labelInterval === Math.floor(labelInterval / 2) && (
              <View style={[styles.label, styles.center, styles.axisLabel]}>
                <AppText variant="pill" color="onGradient" maxFontSizeMultiplier={1.1}>
                  {bar.label}
                </AppText>
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chart: { flexDirection: 'row', height: MAX_BAR_HEIGHT + 2 * LABEL_HEIGHT },
  column: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: LABEL_HEIGHT,
  },
  bar: { width: '78%', maxWidth: 64, borderRadius: 10, backgroundColor: colors.glassStrong },
  activeBar: { backgroundColor: colors.onGradient },
  label: { position: 'absolute', width: LABEL_WIDTH, pointerEvents: 'none' },
  value: { top: spacing.xs },
  axisLabel: { bottom: 0 },
  start: { left: 0, alignItems: 'flex-start' },
  center: { alignItems: 'center' },
  end: { right: 0, alignItems: 'flex-end' },
}));
