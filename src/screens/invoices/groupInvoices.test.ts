import {createFixture} from '../../../jest/fixtures';
import type {InvoiceListItem} from '../../services/generatedApi';
import {groupInvoices, indexMonthTotals} from './groupInvoices';

function createItem(id: string, fields: Partial<InvoiceListItem>) {
  return createFixture<InvoiceListItem>('InvoiceListItem', {id, status: 'confirmed', ...fields});
}

function listKeys(items: InvoiceListItem[]) {
  return groupInvoices(items, new Map()).map(entry => entry.key);
}

it('puts unconfirmed invoices in a section above the months', () => {
  const items = [
    createItem('a', {date: '2026-03-02'}),
    createItem('b', {status: 'review', date: '2026-01-05'}),
  ];

  expect(listKeys(items)).toEqual(['unconfirmed', 'b', '2026-03', 'a']);
});

it('moves a back-dated invoice into its month', () => {
  const items = [
    createItem('a', {date: '2026-02-10'}),
    createItem('b', {date: '2026-03-02'}),
    createItem('c', {date: '2026-02-20'}),
  ];

  expect(listKeys(items)).toEqual(['2026-03', 'b', '2026-02', 'c', 'a']);
});

it("takes a month's totals from the server, not from the loaded rows", () => {
  const monthTotals = [{currency: 'GBP', total: '900.00'}];
  const items = [createItem('a', {date: '2026-03-02', total: '20.00', monthTotals})];

  expect(groupInvoices(items, indexMonthTotals(items))[0]).toMatchObject({totals: monthTotals});
});
