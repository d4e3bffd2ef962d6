import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconBadge, IllustrationTile, Row, Surface, TitleBlock } from '../../../components';
import { t } from '../../../i18n';

export function SaveAddressPrompt(): ReactElement {
  const navigation = useNavigation();
  const title = t('ride.home.saveAddress.title');
  return (
    <Surface padding="md" label={title} onPress={() => navigation.navigate('SavedAddressForm')}>
      <Row>
        <IllustrationTile name="house" />
        <TitleBlock title={title} subtitle={t('ride.home.saveAddress.subtitle')} />
        <IconBadge icon="plus" />
      </Row>
    </Surface>
  );
}
