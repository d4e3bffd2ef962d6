import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { t } from '../../i18n';
import { spacing } from '../../theme';
import { Star } from '../display/Star';
import { Row } from '../layout/Flex';
import { Touchable } from './Touchable';

const STAR_COUNTS = [1, 2, 3, 4, 5];

type Props = { label: string; value: number; onChange: (value: number) => void };

export function StarInput({ label, value, onChange }: Props): ReactElement {
  return (
    <Row role="radiogroup" aria-label={label} gap="xs" justify="center">
      {STAR_COUNTS.map((count) => (
        <Touchable
          key={count}
          role="radio"
          label={t('common.rating.stars', { count })}
          aria-checked={count === value}
          onPress={() => onChange(count)}
          style={styles.star}
        >
          <Star
            size={36}
            filled={count <= value}
            color={count <= value ? 'star' : 'borderStrong'}
          />
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  star: { padding: spacing.xs },
});
