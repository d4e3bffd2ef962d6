import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconBadge, Row, Surface, TitleBlock } from '../../../components';
import { t } from '../../../i18n';
import type { SavedAddress } from '../../../redux/api';
import { useAppDispatch } from '../../../redux/hooks';
import { addressDraftSet } from '../../../redux/slices/addressDraftsSlice';
import { getSavedAddressIcon } from '../../address/savedAddressIcon';

export function SavedAddressShortcuts({ addresses }: { addresses: SavedAddress[] }): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();

  function bookRide(address: SavedAddress): void {
    dispatch(addressDraftSet({ field: 'rideDrop', address }));
    navigation.navigate('RideBooking');
  }

  if (addresses.length === 0) {
    return (
      <Surface
        padding="md"
        label={t('ride.home.saveAddress.title')}
        onPress={() => navigation.navigate('SavedAddressForm', {})}
      >
        <Row>
          <IconBadge icon="plus" />
          <TitleBlock
            title={t('ride.home.saveAddress.title')}
            subtitle={t('ride.home.saveAddress.subtitle')}
          />
        </Row>
      </Surface>
    );
  }
  return (
    <Row wrap>
      {addresses.map((address) => (
        <Surface
          key={address.id}
          padding="md"
          style={styles.shortcut}
          label={t('ride.home.rideTo', { label: address.label })}
          onPress={() => bookRide(address)}
        >
          <Row gap="sm">
            <IconBadge icon={getSavedAddressIcon(address.label)} size={36} />
            <TitleBlock title={address.label} subtitle={address.text} numberOfLines={1} />
          </Row>
        </Surface>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  shortcut: { flexBasis: '40%', flexGrow: 1 },
});
