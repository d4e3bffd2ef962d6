import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListGroup, ListRow } from '../../../components';
import { t } from '../../../i18n';
import { useAppDispatch } from '../../../redux/hooks';
import { addressDraftSet } from '../../../redux/slices/addressDraftsSlice';
import { AddressOption } from '../../address/components/AddressOption';
import { useKnownAddresses } from '../../address/useKnownAddresses';

const MAX_SUGGESTION_COUNT = 3;

export function DestinationSuggestions(): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { saved, recent } = useKnownAddresses();
  const suggestions = [...saved, ...recent].slice(0, MAX_SUGGESTION_COUNT);

  return (
    <ListGroup>
      {suggestions.map((suggestion, index) => (
        <AddressOption
          key={index}
          address={suggestion}
          onSelect={(address) => dispatch(addressDraftSet({ field: 'rideDrop', address }))}
        />
      ))}
      {suggestions.length < MAX_SUGGESTION_COUNT ? (
        <ListRow
          icon="map"
          title={t('address.setOnMap')}
          onPress={() => navigation.navigate('AddressPin', { field: 'rideDrop' })}
        />
      ) : null}
    </ListGroup>
  );
}
