import type {PriceAlert} from '../../services/generatedApi';
import type {Formatters} from '../../utils/formatters';

interface PriceInquiryInput {
  alert: PriceAlert;
  contactName: string | null;
  businessName: string;
}

/** `formatters` must be in the alert's currency. */
export function composePriceInquiry(
  {alert, contactName, businessName}: PriceInquiryInput,
  {formatPricePerUnit, formatPercent, formatShortDate}: Formatters,
): string {
  function formatPriceLine(price: string, invoiceNumber: string | null, date: string): string {
    const invoice = invoiceNumber ? `invoice ${invoiceNumber}` : 'the invoice';
    return `• ${formatPricePerUnit(price, alert.baseUnit)} on ${invoice} of ${formatShortDate(date)}`;
  }

  const prices = [
    `We noticed that the price of ${alert.productName} has gone up by ${formatPercent(alert.changePct)}:`,
    formatPriceLine(alert.previousPrice, alert.previousInvoiceNumber, alert.previousDate),
    formatPriceLine(alert.newPrice, alert.invoiceNumber, alert.date),
  ];
  return [
    contactName ? `Hello ${contactName},` : 'Hello,',
    prices.join('\n'),
    'Could you let us know the reason, and whether the earlier price is still possible?',
    `Thank you, ${businessName}`,
  ].join('\n\n');
}
