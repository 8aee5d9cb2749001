import {useState} from 'react';
import {useToday} from '../../hooks/useToday';
import type {ApiError} from '../../services/apiError';
import type {PriceEntry, ProductDetail} from '../../services/generatedApi';
import {useFullList} from '../../services/useApiList';
import {getDefaultPeriod, getPeriodStart, type PricePeriod} from './priceSeries';

export interface PriceHistory {
  /** Newest first. */
  prices: PriceEntry[];
  period: PricePeriod;
  startDate: string;
  setPeriod(period: PricePeriod): void;
  loadMore(): void;
  isLoadingMore: boolean;
  /** Why the older prices could not be loaded. */
  error: ApiError | undefined;
  refresh(): Promise<void>;
}

/** The detail has the newest prices. The rest load when the period or the list reaches beyond them. */
export function usePriceHistory(productId: string, detail: ProductDetail | undefined): PriceHistory {
  const today = useToday();
  const [selectedPeriod, setPeriod] = useState<PricePeriod>();
  const [isEndReached, setIsEndReached] = useState(false);
  const firstPage = detail?.priceHistory.items ?? [];
  const period = selectedPeriod ?? getDefaultPeriod(firstPage, today);
  const startDate = getPeriodStart(period, today);

  const hasOlderPrices = Boolean(detail?.priceHistory.nextCursor);
  const isRestRequired = hasOlderPrices && (isEndReached || firstPage.every(({date}) => date >= startDate));
  const fullList = useFullList('listProductPrices', {id: productId}, {skip: !isRestRequired, maxAgeMs: 0});
  return {
    prices: fullList.items.length > 0 ? fullList.items : firstPage,
    period,
    startDate,
    setPeriod,
    loadMore: () => setIsEndReached(true),
    isLoadingMore: fullList.isLoading,
    error: fullList.error,
    refresh: fullList.refresh,
  };
}
