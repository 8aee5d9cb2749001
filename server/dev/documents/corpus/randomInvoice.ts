import {addDays} from '../dates.ts';
import type {DocumentLine, InvoiceDocument, InvoiceLayout, Party} from '../types.ts';
import {
  BATCH_NOTE,
  DEPOSIT,
  GROUP_HEADINGS,
  PRODUCTS,
  RETURNED_CRATE,
  translate,
  type CatalogItem,
} from './catalog.ts';
import type {Random} from './Random.ts';
import type {Region} from './regions.ts';

const NUMBER_PATTERNS = [
  '######',
  '00#####',
  'INV-#####',
  '2026/####',
  'F26-####',
  'A/###',
  '##-######',
  'FT 26/###',
];
const ITEM_CODE_PATTERNS = ['#####', '###', 'AB-####', '##.###', '#############'];
const FIRST_DATE = '2026-01-05';
const GROUP_SIZE = 5;

export function createRandomParty(
  random: Random,
  region: Region,
  namePatterns: string,
  surname: string,
): Party {
  const fillPattern = (patterns: string): string => random.fillDigits(random.pickOne(patterns.split('|')));
  return {
    name: fillPattern(namePatterns).replace('*', surname),
    addressLines: [fillPattern(region.streetPatterns), fillPattern(region.cityPatterns)],
    contact: random.nextBoolean(0.7) ? fillPattern(region.phonePattern) : undefined,
    taxId: random.nextBoolean(0.8) ? fillPattern(region.taxIdPattern) : undefined,
  };
}

function createRandomLine(
  random: Random,
  region: Region,
  layout: InvoiceLayout,
  item: CatalogItem,
): DocumentLine {
  const isCatchWeight = item.unit === 'kg' && random.nextBoolean(0.7);
  const count = random.nextInteger(1, random.pickOne([1, 4, 12])) * (item.price < 0.5 ? 250 : 1);
  const isFree = layout.paper !== 'receipt' && random.nextBoolean(0.02);
  const hasDiscount = layout.columns.includes('discount') && random.nextBoolean(0.4);
  return {
    description: translate(item.names, region.language),
    packSize: item.packSize?.replace('.', (1.5).toLocaleString(region.locale).charAt(1)),
    quantity: isCatchWeight ? random.nextFloat(0.4, 14).toFixed(random.pickOne([2, 3])) : String(count),
    orderedQuantity: String(count + (random.nextBoolean(0.15) ? 1 : 0)),
    unit: item.unit === 'kg' && region.currency === 'USD' ? 'lb' : item.unit,
    unitPrice: isFree ? '0' : (item.price * random.nextFloat(0.8, 1.25)).toFixed(item.price < 0.5 ? 3 : 2),
    discountPct: hasDiscount ? random.pickOne(['5', '10', '12.5']) : undefined,
  };
}

function createRandomLines(
  random: Random,
  region: Region,
  layout: InvoiceLayout,
  isCreditNote: boolean,
): DocumentLine[] {
  const isLong = !isCreditNote && layout.paper !== 'receipt' && random.nextBoolean(0.15);
  const lineCount = isLong ? random.nextInteger(28, 48) : random.nextInteger(1, isCreditNote ? 4 : 13);
  const products = [...random.shuffle(PRODUCTS), ...random.shuffle(PRODUCTS)].slice(0, lineCount);
  const hasDeposits = !isCreditNote && lineCount > 4 && random.nextBoolean(0.3);
  const [hasHeadings, hasNotes, hasSeveralRates] = [0.2, 0.2, 0.5].map(probability =>
    random.nextBoolean(probability),
  );
  const itemCodePattern = random.pickOne(ITEM_CODE_PATTERNS);
  return [...products, ...(hasDeposits ? [DEPOSIT, RETURNED_CRATE] : [])].map((item, index) => {
    const line = createRandomLine(random, region, layout, item);
    const heading = hasHeadings && index % GROUP_SIZE === 0 ? random.pickOne(GROUP_HEADINGS) : undefined;
    const sign = isCreditNote || item === RETURNED_CRATE ? '-' : '';
    return {
      ...line,
      quantity: sign + line.quantity,
      itemCode: random.fillDigits(itemCodePattern),
      taxRatePct: hasSeveralRates ? random.pickOne(region.taxRates) : region.taxRates[0],
      heading: heading && translate(heading, region.language),
      note:
        hasNotes && item.unit === 'kg'
          ? random.fillDigits(translate(BATCH_NOTE, region.language))
          : undefined,
    };
  });
}

export function createRandomInvoice(random: Random, region: Region, layout: InvoiceLayout): InvoiceDocument {
  const isReceipt = layout.paper === 'receipt';
  const documentType =
    isReceipt || random.nextBoolean(0.82) ? 'invoice' : random.pickOne(['creditNote', 'deliveryNote']);
  const isInvoicePage = !isReceipt && documentType === 'invoice';
  const [supplierSurname = '', customerSurname = ''] = random.shuffle(region.surnames.split('|'));
  const date = addDays(FIRST_DATE, random.nextInteger(0, 200));
  const extraFields: InvoiceDocument['extraFields'] = [
    {label: 'dueDate', value: addDays(date, random.pickOne([7, 14, 30]))},
    {label: 'orderDate', value: addDays(date, -random.nextInteger(1, 4))},
    {label: 'orderNumber', value: random.fillDigits('#####')},
    {label: 'customerNumber', value: random.fillDigits('C####')},
  ];
  const customer = createRandomParty(random, region, region.customerPatterns, customerSurname);
  return {
    supplier: createRandomParty(random, region, region.supplierPatterns, supplierSurname),
    customer: random.nextBoolean(0.7) ? {name: customer.name, addressLines: customer.addressLines} : customer,
    number: random.fillDigits(random.pickOne(NUMBER_PATTERNS)),
    date,
    currency: region.currency,
    documentType,
    lines: createRandomLines(random, region, layout, documentType === 'creditNote'),
    pricesIncludeTax: region.currency !== 'USD' && random.nextBoolean(isReceipt ? 0.85 : 0.05),
    extraFields: random.shuffle(extraFields).slice(0, random.nextInteger(0, 3)),
    deliveryFee: isInvoicePage && random.nextBoolean(0.15) ? random.nextFloat(4, 15).toFixed(2) : undefined,
    previousBalance:
      isInvoicePage && random.nextBoolean(0.15) ? random.nextFloat(40, 900).toFixed(2) : undefined,
  };
}
