import { useEffect, useState } from 'react';

import { listOffers } from '@/services/entitlement/listOffers';
import type { Offer } from '@/types/billing';

import { useServices } from './useServices';

/** `offers` is null while loading. A store can take seconds, so this is not an endpoint. */
export function useOffers() {
  const services = useServices();
  const [offers, setOffers] = useState<Offer[] | null>(null);

  useEffect(() => {
    if (offers === null) void listOffers(services).then(setOffers);
  }, [offers, services]);

  return { offers, reloadOffers: () => setOffers(null) };
}
