import type { CountryCode } from 'libphonenumber-js';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Divider, EmptyView, ListRow, SearchField } from '../../../components';
import { t } from '../../../i18n';
import { spacing } from '../../../theme';
import { searchCountries } from '../countries';

type Props = { selectedCode: CountryCode; onSelect: (code: CountryCode) => void };

export function CountryList({ selectedCode, onSelect }: Props): ReactElement {
  const [query, setQuery] = useState('');
  return (
    <>
      <View style={styles.search}>
        <SearchField
          label={t('common.phone.searchCountries')}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <FlatList
        data={searchCountries(query, selectedCode)}
        keyExtractor={(country) => country.code}
        renderItem={({ item }) => (
          <ListRow
            title={item.name}
            value={item.callingCode}
            checked={item.code === selectedCode}
            onPress={() => onSelect(item.code)}
          />
        )}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyView
            compact
            illustration="globe"
            title={t('common.phone.noCountries')}
            message={t('common.phone.noCountriesHint')}
          />
        }
        initialNumToRender={14}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
