import { useCallback, useEffect, useState } from 'react';
import { useRuntime } from '../useRuntime';

interface PriceQuery {
  /** Null while loading, and if the store did not answer. */
  price: string | null;
  isLoading: boolean;
  reloadPrice: () => void;
}

/** The store's price of Inlay Pro. */
export function usePrice(): PriceQuery {
  const { billing } = useRuntime().services;
  const [state, setState] = useState<Omit<PriceQuery, 'reloadPrice'>>({ price: null, isLoading: true });
  const { isLoading } = state;

  useEffect(() => {
    if (isLoading) billing.readPrice().then(price => setState({ price, isLoading: false }));
  }, [billing, isLoading]);

  return { ...state, reloadPrice: useCallback(() => setState({ price: null, isLoading: true }), []) };
}
