import {screen, waitFor} from '@testing-library/react-native';
import {createFixture, createPage} from '../../../jest/fixtures';
import {renderApp} from '../../../jest/renderApp';
import {StubProblem, StubServer} from '../../../jest/StubServer';
import type {Category, Product, ProductDetail, SupplierPrice} from '../../services/generatedApi';

const PRICE = createFixture<SupplierPrice>('SupplierPrice', {
  invoiceId: 'invoice-2',
  supplierName: 'Dale Dairy',
  currency: 'GBP',
  date: '2026-12-01',
  normalizedPrice: '8.1',
});
const DAIRY = createFixture<Category>('Category', {id: 'dairy', name: 'Dairy'});
const BUTTER = createFixture<Product>('Product', {
  id: 'butter',
  name: 'Butter',
  baseUnit: 'kg',
  categoryId: DAIRY.id,
  lastPrice: {...PRICE, recentPrices: []},
});
const LAMB = createFixture<Product>('Product', {id: 'lamb', name: 'Lamb', aliases: ['LMB SHLDR']});

function createServer(nextCursor: string | null = null) {
  const detail = {...BUTTER, supplierPrices: [PRICE], priceHistory: {items: [PRICE], nextCursor}};
  return new StubServer()
    .on('listCategories', createPage([DAIRY]))
    .on('listProducts', ({archived}) => createPage(archived ? [] : [BUTTER, LAMB]))
    .on('getProduct', createFixture<ProductDetail>('ProductDetail', detail));
}

async function openProducts(server = createServer()) {
  const app = await renderApp({server});
  await app.openDrawerItem('Products');
  await screen.findByText('Butter');
  return app;
}

async function openButter(server?: StubServer) {
  const app = await openProducts(server);
  await app.user.press(screen.getByText('Butter'));
  await screen.findByRole('heading', {name: 'Price history'});
  return app;
}

async function chooseMenuAction({user}: Awaited<ReturnType<typeof renderApp>>, label: string) {
  await user.press(screen.getByRole('button', {name: 'More actions'}));
  await user.press(await screen.findByText(label));
}

it('filters by category', async () => {
  const {user} = await openProducts();

  await user.press(await screen.findByRole('button', {name: 'Dairy 1'}));

  expect(screen.getByText('£8.10/kg')).toBeOnTheScreen();
  expect(screen.queryByText('Lamb')).toBeNull();
});

it('finds a product by an alias', async () => {
  const {user} = await openProducts();

  await user.paste(screen.getByRole('searchbox'), 'shldr');

  await waitFor(() => expect(screen.queryByText('Butter')).toBeNull());
  expect(screen.getByText('Lamb')).toBeOnTheScreen();
});

it('shows the cached last price offline when the detail was never loaded', async () => {
  const {user, goOffline} = await openProducts();
  await goOffline();

  await user.press(screen.getByText('Butter'));

  expect(await screen.findByText('£8.10')).toBeOnTheScreen();
});

it('loads the prices that precede the detail’s page', async () => {
  const olderPrice = {...PRICE, invoiceId: 'invoice-1', date: '2026-11-01', normalizedPrice: '7.2'};

  await openButter(createServer('cursor').on('listProductPrices', createPage([PRICE, olderPrice])));

  expect(await screen.findByText(/^1 Nov.* · Dale Dairy$/)).toBeOnTheScreen();
});

it('warns when a new base unit does not convert', async () => {
  const {user} = await openButter();
  await user.press(screen.getByRole('button', {name: 'Edit product'}));

  await user.press(await screen.findByRole('button', {name: 'Base unit, kg'}));
  await user.press(await screen.findByText('Case, box or tray'));

  expect(await screen.findByText(/^Past prices that don’t convert to case/)).toBeOnTheScreen();
});

it('disables merging offline', async () => {
  const app = await openButter();
  await app.goOffline();

  await chooseMenuAction(app, 'Merge');

  expect(await screen.findByText('Merging needs a connection.')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Merge'})).toBeDisabled();
});

it('keeps an alias that another product has in its field', async () => {
  const problem = new StubProblem(422, 'validation_failed', {errors: [{path: 'text', code: 'duplicate'}]});
  const app = await openButter(createServer().on('createProductAlias', problem));
  await chooseMenuAction(app, 'Names on invoices');

  await app.user.paste(await screen.findByLabelText('Another name'), 'LMB SHLDR');
  await app.user.press(screen.getByRole('button', {name: 'Add name'}));

  expect(await screen.findByText('Another product already has that name.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Another name')).toHaveDisplayValue('LMB SHLDR');
});

it('undoes a category assignment', async () => {
  const {user, server} = await openProducts();
  await user.press(screen.getByText('Categorise 1 product'));
  await user.press(await screen.findByRole('checkbox', {name: /Lamb/}));
  await user.press(screen.getByRole('button', {name: 'Dairy'}));

  await user.press(await screen.findByRole('button', {name: 'Undo'}));

  await waitFor(() =>
    expect(server.getRequests('assignCategory').map(({body}) => body)).toEqual([
      {productIds: ['lamb'], categoryId: 'dairy'},
      {productIds: ['lamb'], categoryId: null},
    ]),
  );
});
