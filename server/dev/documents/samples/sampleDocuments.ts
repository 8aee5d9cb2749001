import {addDays} from '../dates.ts';
import type {Listing} from '../renderListing.ts';
import type {InvoiceDocument, Party} from '../types.ts';

const CUSTOMER: Party = {name: 'The Copper Pot', addressLines: ['8 Mill Street', 'Bristol BS1 4QA']};
const GREENGROCER: Party = {
  name: 'Hartley Fresh Produce Ltd',
  addressLines: ['Unit 12, Wholesale Market', 'Bristol BS2 0YQ'],
  contact: 'Tel 0117 496 0321',
  taxId: 'GB 417 2093 55',
};
const WHOLESALER: Party = {
  name: 'Marlowe Catering Supplies Ltd',
  addressLines: ['3 Canal Road', 'Gloucester GL2 5DH'],
  contact: 'orders@marlowe.example',
  taxId: 'GB 882 6410 07',
};

export function createProduceInvoice(number: string, date: string, tomatoPrice: string): InvoiceDocument {
  return {
    supplier: GREENGROCER,
    customer: CUSTOMER,
    number,
    date,
    currency: 'GBP',
    extraFields: [{label: 'dueDate', value: addDays(date, 30)}],
    lines: [
      {description: 'Tomatoes', quantity: '10', unit: 'kg', unitPrice: tomatoPrice},
      {description: 'Red onions', quantity: '5', unit: 'kg', unitPrice: '1.20'},
      {description: 'Iceberg lettuce', quantity: '12', unit: 'unit', unitPrice: '0.85'},
    ],
  };
}

export function createWholesaleInvoice(date: string): InvoiceDocument {
  // prettier-ignore
  const lines: InvoiceDocument['lines'] = [
    {itemCode: '10442', description: 'Chopped tomatoes', packSize: '6x2.5kg', quantity: '2', unit: 'case', unitPrice: '27.00'},
    {itemCode: '20918', description: 'Extra virgin olive oil', packSize: '4x5l', quantity: '1', unit: 'case', unitPrice: '118.40'},
    {itemCode: '11307', description: 'Strong white flour', packSize: '16kg', quantity: '3', unit: 'unit', unitPrice: '14.25'},
    {itemCode: '11562', description: 'Penne rigate', packSize: '12x500g', quantity: '4', unit: 'case', unitPrice: '11.76'},
    {itemCode: '30115', description: 'Unsalted butter', packSize: '40x250g', quantity: '1', unit: 'case', unitPrice: '79.60'},
    {itemCode: '30471', description: 'Whole milk', packSize: '6x2l', quantity: '5', unit: 'case', unitPrice: '9.90'},
    {itemCode: '30820', description: 'Parmesan wedge', quantity: '2.36', unit: 'kg', unitPrice: '18.90'},
    {itemCode: '40233', description: 'Chicken breast fillets', quantity: '7.5', unit: 'kg', unitPrice: '6.80'},
    {itemCode: '50672', description: 'Sparkling water', packSize: '24x330ml', quantity: '3', unit: 'case', unitPrice: '10.32', taxRatePct: '20'},
    {itemCode: '70049', description: 'Washing-up liquid', packSize: '2x5l', quantity: '2', unit: 'case', unitPrice: '12.45', taxRatePct: '20'},
  ];
  return {
    supplier: WHOLESALER,
    customer: CUSTOMER,
    number: 'MC-208841',
    date,
    currency: 'GBP',
    extraFields: [
      {label: 'customerNumber', value: 'COP014'},
      {label: 'dueDate', value: addDays(date, 14)},
    ],
    lines,
  };
}

// prettier-ignore
export const MENU: Listing = {
  issuerName: CUSTOMER.name,
  title: 'Lunch menu',
  sections: [
    {heading: 'Starters', rows: [['Roast tomato soup', '6.50'], ['Burrata with peaches', '9.00'], ['Salt cod croquettes', '7.50']]},
    {heading: 'Mains', rows: [['Chicken and leek pie', '16.00'], ['Penne with wild mushrooms', '14.50'], ['Hake with butter beans', '19.00']]},
    {heading: 'Desserts', rows: [['Lemon tart', '7.00'], ['Chocolate pot', '6.50']]},
  ],
};
