import type {Notifications} from '../../device/Device';
import {Decimal} from '../../domain';
import type {PriceAlert} from '../../services/generatedApi';
import {getFormatters} from '../../utils/formatters';
import {joinDetails} from '../../utils/text';
import {formatPriceChange} from '../alerts/formatPriceChange';
import type {AlertTarget} from './notificationsSlice';

type Notification = Parameters<Notifications['showNotification']>[0];

interface NotificationOptions {
  languageTag: string;
  /** Given when the user has several businesses. */
  businessName?: string;
}

function compareByCost(a: PriceAlert, b: PriceAlert): number {
  return (
    new Decimal(b.monthlyCost ?? 0).comparedTo(a.monthlyCost ?? 0) ||
    new Decimal(b.changePct).comparedTo(a.changePct)
  );
}

function composeNotification(
  alert: PriceAlert,
  otherAlertCount: number,
  options: NotificationOptions,
): Notification {
  const {id: alertId, businessId, invoiceId, productId, productName, supplierName} = alert;
  const formatters = getFormatters(options.languageTag, alert.currency);
  const bodyParts = [
    options.businessName,
    supplierName,
    formatPriceChange(alert, formatters),
    otherAlertCount > 0 && `${formatters.formatCount(otherAlertCount, 'more rise')} on this invoice`,
  ];
  return {
    id: invoiceId,
    title: `${productName} up ${formatters.formatPercent(alert.changePct)}`,
    body: joinDetails(bodyParts),
    data: {businessId, alertId, productId, productName} satisfies AlertTarget,
  };
}

/** One notification for each invoice. It names, and opens, the invoice's costliest alert. */
export function composeNotifications(alerts: PriceAlert[], options: NotificationOptions): Notification[] {
  const invoiceIds = new Set(alerts.map(alert => alert.invoiceId));
  return [...invoiceIds].flatMap(invoiceId => {
    const [costliestAlert, ...otherAlerts] = alerts
      .filter(alert => alert.invoiceId === invoiceId)
      .sort(compareByCost);
    return costliestAlert ? [composeNotification(costliestAlert, otherAlerts.length, options)] : [];
  });
}
