import pTimeout from 'p-timeout';
import { useCallback, useEffect, useState } from 'react';
import { SECOND_MS } from '../../constants/time';
import { useServices } from '../../context/ServicesContext';
import type { PriceResult } from '../../types/premium';

const PRICE_TIMEOUT_MS = 10 * SECOND_MS;

type PriceQuery = {
  /** Undefined while it loads. */
  price: PriceResult | undefined;
  loadPrice: () => Promise<void>;
};

export function usePrice(): PriceQuery {
  const { billing } = useServices();
  const [price, setPrice] = useState<PriceResult>();

  const loadPrice = useCallback(async () => {
    setPrice(undefined);
    setPrice(
      await pTimeout(billing.getPrice(), {
        milliseconds: PRICE_TIMEOUT_MS,
        fallback: (): PriceResult => ({ status: 'unreachable' }),
      }),
    );
  }, [billing]);

  useEffect(() => {
    void loadPrice();
  }, [loadPrice]);

  return { price, loadPrice };
}
