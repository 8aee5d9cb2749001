import {Decimal} from '../../domain';
import type {PriceAlert, ProductDetail} from '../../services/generatedApi';
import {useApiList} from '../../services/useApiList';
import {useApiQuery} from '../../services/useApiQuery';

/** The latest alert, unless its series has since returned to the previous price or below. */
function findCurrentAlert({latestAlert: alert, supplierPrices}: ProductDetail): PriceAlert | undefined {
  if (alert === null) return undefined;
  const lastPrice = supplierPrices.find(
    ({supplierId, currency, includesTax}) =>
      supplierId === alert.supplierId && currency === alert.currency && includesTax === alert.includesTax,
  );
  return lastPrice && new Decimal(lastPrice.normalizedPrice).gt(alert.previousPrice) ? alert : undefined;
}

/** The alert that a price inquiry is about: the one that opened the screen, else the current one. */
export function useInquiryAlert(
  alertId: string | undefined,
  detail: ProductDetail | undefined,
): PriceAlert | undefined {
  const query = useApiQuery('getAlert', {id: alertId ?? ''}, {skip: alertId === undefined});
  const listedAlerts = useApiList('listAlerts', {}, {isCacheOnly: true}).items;
  const openedAlert = query.data ?? listedAlerts.find(({id}) => id === alertId);
  if (openedAlert || query.isLoading) return openedAlert;
  return detail && findCurrentAlert(detail);
}
