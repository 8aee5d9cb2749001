import type {Unit} from '../../src/domain/units.ts';

export interface DemoItem {
  productName: string;
  /** As the supplier prints it. */
  description: string;
  unit: Unit;
  /** The content of one `unit`, in the product's base unit. */
  pack?: {quantity: string; unit: Unit};
  usualQuantity: number;
  /** Oldest first: [the number of days ago from which the price applies, the unit price]. */
  prices: [daysAgo: number, unitPrice: string][];
}

export interface DemoSupplier {
  details: {name: string; contactName: string; phone?: string; email?: string};
  categoryName: string;
  numberPrefix: string;
  taxRatePct: string;
  intervalDays: number;
  lastDeliveryDaysAgo: number;
  items: DemoItem[];
}

export const HISTORY_DAYS = 365;

// Every name is fictitious. The phone numbers are in the range that Ofcom reserves for drama.
// prettier-ignore
export const DEMO_SUPPLIERS: DemoSupplier[] = [
  {
    details: {name: 'Hartley Fresh Produce Ltd', contactName: 'Sam', phone: '+447700900141'},
    categoryName: 'Fruit and vegetables', numberPrefix: 'HF-9', taxRatePct: '0', intervalDays: 7, lastDeliveryDaysAgo: 2,
    items: [
      {productName: 'Tomatoes', description: 'Tomatoes', unit: 'kg', usualQuantity: 12, prices: [[365, '2.15'], [270, '1.85'], [190, '1.70'], [110, '1.90'], [50, '2.00']]},
      {productName: 'Red onions', description: 'Red onions', unit: 'kg', usualQuantity: 6, prices: [[365, '1.10'], [160, '1.20']]},
      {productName: 'Iceberg lettuce', description: 'Iceberg lettuce', unit: 'unit', usualQuantity: 12, prices: [[365, '0.92'], [240, '0.78'], [80, '0.85']]},
      {productName: 'Lemons', description: 'Lemons Primofiori', unit: 'kg', usualQuantity: 5, prices: [[365, '2.30'], [200, '2.45'], [90, '2.40'], [2, '2.60']]},
      {productName: 'Maris Piper potatoes', description: 'Potato Maris Piper 25kg', unit: 'case', pack: {quantity: '25', unit: 'kg'}, usualQuantity: 4, prices: [[365, '13.50'], [130, '14.50']]},
      {productName: 'Chestnut mushrooms', description: 'Chestnut mushrooms', unit: 'kg', usualQuantity: 4, prices: [[365, '4.60'], [220, '4.80']]},
    ],
  },
  {
    details: {name: 'Dale Dairy', contactName: 'Priya', phone: '+447700900172', email: 'orders@daledairy.example'},
    categoryName: 'Dairy and eggs', numberPrefix: '77', taxRatePct: '0', intervalDays: 7, lastDeliveryDaysAgo: 3,
    items: [
      {productName: 'Unsalted butter', description: 'Butter unsalted', unit: 'kg', usualQuantity: 12, prices: [[365, '6.70'], [250, '6.90'], [140, '7.00'], [95, '7.20'], [60, '7.10'], [30, '7.20'], [3, '8.10']]},
      {productName: 'Whole milk', description: 'Whole milk', unit: 'l', usualQuantity: 40, prices: [[365, '0.92'], [180, '0.96']]},
      {productName: 'Double cream', description: 'Double cream', unit: 'l', usualQuantity: 10, prices: [[365, '4.10'], [210, '4.25'], [70, '4.20']]},
      {productName: 'Mature cheddar', description: 'Cheddar mature block', unit: 'kg', usualQuantity: 5, prices: [[365, '7.40'], [120, '7.65']]},
    ],
  },
  {
    details: {name: 'Moor Farm', contactName: 'Tom', email: 'shop@moorfarm.example'},
    categoryName: 'Dairy and eggs', numberPrefix: 'MF-2', taxRatePct: '0', intervalDays: 21, lastDeliveryDaysAgo: 6,
    items: [
      {productName: 'Unsalted butter', description: 'Farmhouse butter unsalted', unit: 'kg', usualQuantity: 5, prices: [[365, '7.30'], [115, '7.50'], [65, '7.45']]},
      {productName: 'Free-range eggs', description: 'Free range eggs large', unit: 'unit', usualQuantity: 360, prices: [[365, '0.22'], [150, '0.24']]},
    ],
  },
  {
    details: {name: 'Harlow Butchers', contactName: 'Dan', phone: '+447700900233', email: 'dan@harlowbutchers.example'},
    categoryName: 'Meat', numberPrefix: 'H-5', taxRatePct: '0', intervalDays: 7, lastDeliveryDaysAgo: 4,
    items: [
      {productName: 'Chicken thigh', description: 'Chicken thigh boneless', unit: 'kg', usualQuantity: 20, prices: [[365, '4.50'], [230, '4.70'], [150, '4.60'], [85, '4.80'], [4, '5.10']]},
      {productName: 'Beef mince', description: 'Beef mince', unit: 'kg', usualQuantity: 14, prices: [[365, '7.20'], [260, '7.60'], [100, '8.10']]},
      {productName: 'Sirloin steak', description: 'Sirloin dry aged', unit: 'kg', usualQuantity: 8, prices: [[365, '24.50'], [170, '25.90']]},
      {productName: 'Smoked bacon', description: 'Bacon smoked streaky', unit: 'kg', usualQuantity: 5, prices: [[365, '8.40'], [125, '8.20']]},
    ],
  },
  {
    details: {name: 'North Coast Fish', contactName: 'Isla', phone: '+447700900318'},
    categoryName: 'Fish', numberPrefix: 'NC-3', taxRatePct: '0', intervalDays: 7, lastDeliveryDaysAgo: 5,
    items: [
      {productName: 'Cod fillet', description: 'Cod fillet skin on', unit: 'kg', usualQuantity: 10, prices: [[365, '14.80'], [280, '15.60'], [175, '15.20'], [45, '16.40']]},
      {productName: 'Salmon fillet', description: 'Salmon fillet', unit: 'kg', usualQuantity: 6, prices: [[365, '17.50'], [205, '16.90'], [75, '17.40']]},
      {productName: 'Mussels', description: 'Mussels rope grown', unit: 'kg', usualQuantity: 10, prices: [[365, '3.90']]},
    ],
  },
  {
    details: {name: 'Casa Oliva', contactName: 'Marta', email: 'sales@casaoliva.example'},
    categoryName: 'Dry goods', numberPrefix: 'CO-1', taxRatePct: '0', intervalDays: 14, lastDeliveryDaysAgo: 9,
    items: [
      {productName: 'Olive oil', description: 'Olive oil extra virgin 5l', unit: 'unit', pack: {quantity: '5', unit: 'l'}, usualQuantity: 4, prices: [[365, '41.00'], [245, '43.50'], [135, '44.50'], [23, '46.25']]},
      {productName: 'Chopped tomatoes', description: 'Chopped tomatoes 6x2.5kg', unit: 'case', pack: {quantity: '15', unit: 'kg'}, usualQuantity: 3, prices: [[365, '25.50'], [185, '27.00']]},
      {productName: 'Arborio rice', description: 'Arborio rice', unit: 'kg', usualQuantity: 10, prices: [[365, '2.85'], [105, '2.75']]},
    ],
  },
  {
    details: {name: 'Fellside Brewery', contactName: 'Jo', phone: '+447700900455', email: 'trade@fellside.example'},
    categoryName: 'Drinks', numberPrefix: 'FB-4', taxRatePct: '20', intervalDays: 14, lastDeliveryDaysAgo: 7,
    items: [
      {productName: 'Pale ale', description: 'Pale ale keg 50l', unit: 'unit', pack: {quantity: '50', unit: 'l'}, usualQuantity: 4, prices: [[365, '118.00'], [195, '124.00']]},
      {productName: 'Lager', description: 'Lager keg 50l', unit: 'unit', pack: {quantity: '50', unit: 'l'}, usualQuantity: 3, prices: [[365, '126.00'], [195, '131.00']]},
    ],
  },
];
