import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconBadge, ListGroup, Row, SkeletonRows, Surface, TitleBlock } from '../../../components';
import { t } from '../../../i18n';
import type { Address } from '../../../redux/api';
import { useAppDispatch } from '../../../redux/hooks';
import { addressDraftSet } from '../../../redux/slices/addressDraftsSlice';
import { AddressOption } from '../../address/components/AddressOption';
import { getSavedAddressIcon } from '../../address/savedAddressIcon';
import { useKnownAddresses } from '../../address/useKnownAddresses';
import { SaveAddressPrompt } from './SaveAddressPrompt';

const MAX_RECENT_COUNT = 2;

/** Opens ride booking with a saved or recent address as the destination. */
export function RideShortcuts(): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { saved, recent, isLoading } = useKnownAddresses();

  function bookRide(address: Address): void {
    dispatch(addressDraftSet({ field: 'rideDrop', address }));
    navigation.navigate('RideBooking');
  }

  if (isLoading) return <SkeletonRows count={1} />;
  return (
    <>
      {saved.length === 0 ? (
        <SaveAddressPrompt />
      ) : (
        <Row wrap>
          {saved.map((address) => (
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
      )}
      {recent.length > 0 ? (
        <ListGroup>
          {recent.slice(0, MAX_RECENT_COUNT).map((address, index) => (
            <AddressOption key={index} address={address} onSelect={bookRide} />
          ))}
        </ListGroup>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  shortcut: { flexBasis: '40%', flexGrow: 1 },
});
