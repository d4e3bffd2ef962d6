import type { ReactElement } from 'react';

import { t } from '../../i18n';
import { createThemedStyles, radii } from '../../theme';
import { AppText } from '../display/AppText';
import { Row } from '../layout/Flex';
import { CircleButton } from './CircleButton';

type Props = {
  itemName: string;
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max?: number;
};

/** A plus button at 0, and minus, quantity and plus above 0. */
export function QuantityStepper({
  itemName,
  value,
  onChange,
  min = 0,
  max = 20,
}: Props): ReactElement {
  const styles = useStyles();
  const isExpanded = value > 0;
  return (
    <Row gap="none" style={isExpanded && styles.expanded}>
      {isExpanded && (
        <>
          <CircleButton
            icon="minus"
            variant="primary"
            label={t('common.quantity.remove', { name: itemName })}
            disabled={value <= min}
            onPress={() => onChange(value - 1)}
          />
          <AppText
            variant="button"
            color="onAccent"
            align="center"
            aria-live="polite"
            style={styles.value}
          >
            {value}
          </AppText>
        </>
      )}
      <CircleButton
        icon="plus"
        variant={isExpanded ? 'primary' : 'soft'}
        label={t('common.quantity.add', { name: itemName })}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  expanded: { borderRadius: radii.full, backgroundColor: colors.accent },
  value: { zIndex: 1, minWidth: 24, marginHorizontal: -6, pointerEvents: 'none' },
}));
