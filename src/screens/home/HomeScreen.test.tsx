import {screen} from '@testing-library/react-native';
import {createFixture} from '../../../jest/fixtures';
import {renderApp} from '../../../jest/renderApp';
import {seedWrites} from '../../../jest/seedWrites';
import {StubProblem, StubServer} from '../../../jest/StubServer';
import type {Home, InvoiceSummary} from '../../services/generatedApi';

function createHome(fields: Partial<Home> = {}) {
  const invoice = createFixture<InvoiceSummary>('InvoiceSummary', {
    status: 'confirmed',
    supplierName: 'Dale Dairy',
  });
  return createFixture<Home>('Home', {recentInvoices: [invoice], ...fields});
}

it('prompts for the first scan when there are no invoices', async () => {
  await renderApp();

  expect(await screen.findByRole('heading', {name: 'Scan your first invoice'})).toBeOnTheScreen();
});

it('compares the spend with the same day of last month', async () => {
  const monthSpend = {currency: 'GBP', total: '4318.60', previousTotal: '4450.00', changePct: '-2.95'};

  await renderApp({
    server: new StubServer().on('getHome', createHome({monthSpend, comparisonDate: '2026-12-10'})),
  });

  expect(await screen.findByText('3% less than by 10 Dec')).toBeOnTheScreen();
});

it('makes no comparison before the first invoice of the month', async () => {
  const monthSpend = {currency: 'GBP', total: '0.00', previousTotal: '4450.00', changePct: '-100'};

  await renderApp({server: new StubServer().on('getHome', createHome({monthSpend}))});

  expect(await screen.findByText('so far this month')).toBeOnTheScreen();
});

it('gives spend in another currency apart', async () => {
  const otherCurrencySpend = [{currency: 'EUR', total: '70.00', previousTotal: '0', changePct: null}];

  await renderApp({server: new StubServer().on('getHome', createHome({otherCurrencySpend}))});

  expect(await screen.findByText('Also €70.00 spent')).toBeOnTheScreen();
});

it('loads again on Retry after a server error', async () => {
  const {server, user} = await renderApp({
    server: new StubServer().on('getHome', new StubProblem(500, 'internal_error')),
  });
  const retryButton = await screen.findByRole('button', {name: 'Retry'});
  server.on('getHome', createHome());

  await user.press(retryButton);

  expect(await screen.findByText('Dale Dairy')).toBeOnTheScreen();
});

it('does not count an older invoice whose confirmation is queued', async () => {
  const unconfirmedInvoices = ['first', 'second'].map(id => ({id, status: 'review' as const}));
  const server = new StubServer()
    .on('getHome', createHome({unconfirmedInvoices}))
    .on('confirmInvoice', () => new Promise(() => {}));
  const device = await seedWrites(server, [{operation: 'confirmInvoice', args: {id: 'first', body: {}}}]);

  await renderApp({server, device});

  expect(await screen.findByText('1 invoice ready to review')).toBeOnTheScreen();
});
