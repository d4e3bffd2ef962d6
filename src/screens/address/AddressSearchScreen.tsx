import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScrollContent, SearchField, StackScaffold } from '../../components';
import { getFieldAccent } from '../../features/address/addressFieldAccent';
import { AddressCredit } from '../../features/address/components/AddressCredit';
import { AddressResults } from '../../features/address/components/AddressResults';
import { AddressSuggestions } from '../../features/address/components/AddressSuggestions';
import { useDevicePosition } from '../../features/location/useDevicePosition';
import { useSearchText } from '../../features/search/useSearchText';
import { t } from '../../i18n';
import type { Address } from '../../redux/api';
import { useAppDispatch } from '../../redux/hooks';
import { addressDraftSet } from '../../redux/slices/addressDraftsSlice';
import { AccentProvider, spacing } from '../../theme';
import type { ScreenProps } from '../screenProps';

export function AddressSearchScreen({
  route,
  navigation,
}: ScreenProps<'AddressSearch'>): ReactElement {
  const { field } = route.params;
  const dispatch = useAppDispatch();
  const { position } = useDevicePosition();
  const { text, setText, query } = useSearchText();

  function selectAddress(address: Address): void {
    // The device address arrives asynchronously, possibly after the user has left.
    if (!navigation.isFocused()) return;
    dispatch(addressDraftSet({ field, address }));
    navigation.goBack();
  }

  function openMap(): void {
    navigation.replace('AddressPin', { field });
  }

  return (
    <AccentProvider accent={getFieldAccent(field)}>
      <StackScaffold title={t(`address.title.${field}`)}>
        <View style={styles.search}>
          <SearchField
            label={t('address.search')}
            value={text}
            onChangeText={setText}
            autoComplete="street-address"
            autoFocus
          />
        </View>
        <ScrollContent>
          {text.trim() ? (
            <AddressResults
              query={query}
              origin={position}
              onSelect={selectAddress}
              onOpenMap={openMap}
            />
          ) : (
            <AddressSuggestions
              offersDeviceAddress={field !== 'rideDrop'}
              onSelect={selectAddress}
              onOpenMap={openMap}
            />
          )}
          <AddressCredit />
        </ScrollContent>
      </StackScaffold>
    </AccentProvider>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
