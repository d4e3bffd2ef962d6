import type { ReactElement } from 'react';

import {
  EmptyView,
  FloatingActionButton,
  ListGroup,
  ListRow,
  PagedList,
  StackScaffold,
} from '../../components';
import { getSavedAddressIcon } from '../../features/address/savedAddressIcon';
import { t } from '../../i18n';
import { useListSavedAddressesQuery } from '../../redux/api';
import type { ScreenProps } from '../screenProps';

export function SavedAddressesScreen({ navigation }: ScreenProps<'SavedAddresses'>): ReactElement {
  const { data, isError, refetch } = useListSavedAddressesQuery();
  const hasAddresses = Boolean(data?.items.length);
  const addAction = {
    label: t('account.addresses.add'),
    onPress: (): void => navigation.navigate('SavedAddressForm', {}),
  };
  return (
    <StackScaffold title={t('account.addresses.title')}>
      <PagedList
        items={data?.items}
        isError={isError}
        onRefresh={refetch}
        hasFloatingButton={hasAddresses}
        keyExtractor={(address) => address.id}
        renderItem={({ id, label, text }) => (
          <ListGroup>
            <ListRow
              icon={getSavedAddressIcon(label)}
              title={label}
              subtitle={text}
              onPress={() => navigation.navigate('SavedAddressForm', { addressId: id })}
            />
          </ListGroup>
        )}
        empty={
          <EmptyView
            illustration="house"
            title={t('account.addresses.emptyTitle')}
            message={t('account.addresses.emptyMessage')}
            action={addAction}
          />
        }
      />
      {hasAddresses && <FloatingActionButton icon="plus" {...addAction} />}
    </StackScaffold>
  );
}
