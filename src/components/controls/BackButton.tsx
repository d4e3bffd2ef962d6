import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { t } from '../../i18n';
import type { IconName } from '../display/Icon';
import type { ButtonVariant } from './buttonColors';
import { CircleButton } from './CircleButton';

type Props = { variant?: ButtonVariant; icon?: IconName };

export function BackButton({ variant = 'neutral', icon = 'arrow-left' }: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <CircleButton
      icon={icon}
      label={t('common.back')}
      variant={variant}
      onPress={() => navigation.goBack()}
    />
  );
}
