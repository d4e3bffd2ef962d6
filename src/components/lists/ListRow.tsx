import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, spacing } from '../../theme';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';
import { Icon, type IconName } from '../display/Icon';
import { IconBadge } from '../display/IconBadge';
import { TitleBlock } from '../display/TitleBlock';
import type { Tone } from '../tones';

type Props = {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
  /** When defined, the row is a radio button. */
  checked?: boolean;
};

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  disabled,
  checked,
}: Props): ReactElement {
  const styles = useStyles();
  const isRadio = checked !== undefined;
  const content = (
    <>
      {icon && <IconBadge icon={icon} tone={tone} size={38} />}
      {leading}
      <TitleBlock title={title} subtitle={subtitle} numberOfLines={3} />
      {value ? (
        <AppText color="textMuted" numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={isRadio ? 'radio' : 'button'}
      label={[title, subtitle, value].filter(Boolean).join(', ')}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.row, disabled && styles.disabled]}
    >
      {content}
      {isRadio && <View style={[styles.radio, checked && styles.checkedRadio]} />}
      {!isRadio && !trailing && <Icon name="chevron-right" color="textMuted" />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: 14,
    paddingVertical: 11,
  },
  disabled: { opacity: 0.6 },
  value: { maxWidth: '40%' },
  radio: {
    width: 22,
    height: 22,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.borderStrong,
  },
  checkedRadio: { borderWidth: 7, borderColor: colors.accent },
}));
