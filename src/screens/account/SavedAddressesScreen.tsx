import type { ReactElement } from 'react';

import {
  EmptyView,
  FloatingActionButton,
  IllustrationTile,
  ListGroup,
  ListRow,
  PagedList,
  StackScaffold,
} from '../../components';
import { SavedAddressMap } from '../../features/account/components/SavedAddressMap';
import { getSavedAddressIcon } from '../../features/address/savedAddressIcon';
import { t } from '../../i18n';
import { useListSavedAddressesQuery } from '../../redux/api';
import type { ScreenProps } from '../screenProps';

const iconIllustrations = { home: 'house', briefcase: 'office', star: 'star' } as const;

export function SavedAddressesScreen({ navigation }: ScreenProps<'SavedAddresses'>): ReactElement {
  const { data, isError, refetch } = useListSavedAddressesQuery();
  const hasAddresses = data !== undefined && data.items.length > 0;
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
        header={hasAddresses && <SavedAddressMap addresses={data.items} />}
        keyExtractor={(address) => address.id}
        renderItem={({ id, label, text }) => (
          <ListGroup>
            <ListRow
              leading={
                <IllustrationTile name={iconIllustrations[getSavedAddressIcon(label)]} size={52} />
              }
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
