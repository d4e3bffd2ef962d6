import {
  useListRecentAddressesQuery,
  useListSavedAddressesQuery,
  type Address,
  type SavedAddress,
} from '../../redux/api';

type KnownAddresses = { saved: SavedAddress[]; recent: Address[]; isLoading: boolean };

/** Returns the saved addresses, and the recent drop-offs that are not among them. */
export function useKnownAddresses(): KnownAddresses {
  const savedQuery = useListSavedAddressesQuery();
  const recentQuery = useListRecentAddressesQuery();
  const saved = savedQuery.data?.items ?? [];
  const savedTexts = new Set(saved.map(({ text }) => text));

  return {
    saved,
    recent: recentQuery.data?.items.filter(({ text }) => !savedTexts.has(text)) ?? [],
    isLoading: savedQuery.isLoading || recentQuery.isLoading,
  };
}
