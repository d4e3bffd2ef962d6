import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText, Avatar, Column, Row, Touchable } from '../../../components';
import { t } from '../../../i18n';
import { getFirstName } from '../../job/jobLabels';
import { useProfile } from '../../session/useProfile';
import { getDayPeriod } from '../dayPeriod';

export function HomeGreeting(): ReactElement {
  const navigation = useNavigation();
  const { name } = useProfile();
  const dayPeriod = getDayPeriod(new Date().getHours());

  return (
    <Row>
      <Column flex gap="none">
        <AppText color="onGradientMuted" numberOfLines={1}>
          {t(`ride.home.greeting.${dayPeriod}`, { name: getFirstName(name) })}
        </AppText>
        <AppText variant="title" color="onGradient">
          {t('ride.home.title')}
        </AppText>
      </Column>
      <Touchable
        label={t('ride.home.switchRole')}
        onPress={() => navigation.navigate('RoleSwitcher')}
      >
        <Avatar name={name} variant="glass" />
      </Touchable>
    </Row>
  );
}
