import { contract, type ListingCard, type ListingChanges } from '@fieldday/core';
import { api } from '@/data/api';
import { refresh, remember, updateItem } from '@/data/reads';
import { refreshMarket } from '@/features/orders';
import { useMoney } from '@/ui/money';
import { type Action, useAction } from '@/ui/use-action';

const { listings } = contract;

export function usePrice(): (listing: Pick<ListingCard, 'priceCents' | 'currency'>) => string {
  const money = useMoney();
  return ({ priceCents, currency }) => (priceCents === 0 ? 'Free' : money(priceCents, currency));
}

export async function changeListing(id: string, body: ListingChanges): Promise<void> {
  remember(listings.get, { params: { id } }, await api(listings.edit, { params: { id }, body }));
  refreshMarket();
}

export function useFavourite({ id, favourite }: ListingCard): Action {
  const show = (wanted: boolean): void =>
    updateItem([listings.search, listings.get, listings.ofSeller, listings.favourites], {
      id,
      favourite: wanted,
    });
  return useAction(async () => {
    show(!favourite);
    await api(favourite ? listings.unfavour : listings.favour, { params: { id } }).catch((error: unknown) => {
      show(favourite);
      throw error;
    });
    refresh(listings.favourites);
  });
}
