import {screen, waitFor, within} from '@testing-library/react-native';
import {
  CERTAIN_HEADER,
  CERTAIN_LINE,
  createInvoice,
  createInvoiceServer,
  createLine,
  findButton,
  openInvoice,
  TOMATOES,
} from '../../../jest/invoiceFixtures';
import {renderApp} from '../../../jest/renderApp';
import {StubProblem} from '../../../jest/StubServer';
import * as lineText from '../../features/invoiceDrafts/lineText';

const BASIL_LINE = createLine({
  rawDescription: 'BASIL',
  productId: null,
  product: null,
  newProduct: {name: 'Basil', baseUnit: 'kg'},
});

function waitForEditorToClose() {
  return waitFor(() => expect(screen.queryByLabelText('Quantity', {includeHiddenElements: true})).toBeNull());
}

async function setTomatoQuantity(user, quantity: string) {
  await user.press(await findButton(/Tomatoes/));
  await user.paste(await screen.findByLabelText('Quantity'), quantity);
  await user.press(await findButton('Done'));
  await waitForEditorToClose();
}

function createLongInvoice() {
  const lines = Array.from({length: 100}, (_, index) =>
    createLine({
      ...BASIL_LINE,
      id: `line-${index}`,
      quantity: String(index + 1),
      lineTotal: String(2 * (index + 1)),
      newProduct: {name: `Item ${index + 1}`, baseUnit: 'kg'},
    }),
  );
  return createInvoice({lines});
}

afterEach(() => jest.restoreAllMocks());

it('confirms a clean invoice in one request that carries the whole draft', async () => {
  const {user, server} = await openInvoice(createInvoice());

  await user.press(await findButton('Confirm'));

  await screen.findByText('Invoice confirmed');
  expect(server.getRequests('confirmInvoice')).toMatchObject([
    {
      body: {
        version: 1,
        supplierId: 'supplier-dale',
        number: '77310',
        lines: [{productId: TOMATOES.id, quantity: '10'}],
      },
    },
  ]);
});

it('acceptance 7: blocks Confirm and highlights a line whose quantity is 0', async () => {
  const {user, server} = await openInvoice(createInvoice());
  await setTomatoQuantity(user, '0');

  await user.press(await findButton('Confirm'));

  await screen.findByText('Correct line 1');
  expect(within(await findButton(/Tomatoes/)).getByText('Quantity must be more than 0.')).toBeOnTheScreen();
  expect(server.getRequests('confirmInvoice')).toEqual([]);
});

it('blocks Confirm until the user chooses between two currencies', async () => {
  const {user} = await openInvoice(createInvoice({printedCurrency: 'EUR'}));

  await user.press(await findButton('Confirm'));

  expect(await screen.findByText('The page shows EUR. Choose the currency.')).toBeOnTheScreen();
});

it('expands the header when one of its fields has low confidence', async () => {
  await openInvoice(createInvoice({fieldConfidence: {...CERTAIN_HEADER, number: 0.5}}));

  expect((await screen.findByLabelText('Invoice number')).props.accessibilityHint).toMatch(/Hard to read/);
});

it('shows only the flagged lines under To check', async () => {
  const flaggedLine = {...BASIL_LINE, fieldConfidence: {...CERTAIN_LINE, unitPrice: 0.4}};
  const {user} = await openInvoice(createInvoice({lines: [createLine(), flaggedLine]}));

  await user.press(await findButton('To check 1'));

  expect(await findButton(/Basil/)).toHaveTextContent(/Check price/);
  expect(screen.queryByRole('button', {name: /Tomatoes/})).toBeNull();
});

it('matches a line to a suggested product in one tap', async () => {
  const {user} = await openInvoice(createInvoice({lines: [{...BASIL_LINE, suggestedProducts: [TOMATOES]}]}));
  await user.press(await findButton(/Basil/));

  await user.press(await findButton('Tomatoes'));

  expect(await findButton('Product, Tomatoes')).toBeOnTheScreen();
});

it('renames a proposed product by editing its name', async () => {
  const {user} = await openInvoice(createInvoice({lines: [BASIL_LINE]}));
  await user.press(await findButton(/Basil/));
  await user.press(await findButton('Rename product'));

  await user.type(await screen.findByLabelText('Product name'), ' leaves');
  await user.press(await findButton('Use this name'));

  expect(await findButton('Product, Basil leaves')).toBeOnTheScreen();
});

it('restores a deleted line with Undo', async () => {
  const {user} = await openInvoice(createInvoice({lines: [createLine(), BASIL_LINE]}));
  await user.press(await findButton(/Tomatoes/));
  await user.press(await findButton('Delete line'));
  await waitForEditorToClose();
  await screen.findByText('1 line');

  await user.press(await findButton('Undo'));

  expect(await screen.findByText('2 lines')).toBeOnTheScreen();
});

it('keeps the edits and names the field when the server refuses them', async () => {
  const invoice = createInvoice();
  const problem = new StubProblem(422, 'validation_failed', {
    errors: [{path: 'lines.0.productId', code: 'not_found'}],
  });
  const server = createInvoiceServer(invoice).on('confirmInvoice', problem).on('getInvoice', invoice);
  const {user} = await openInvoice(invoice, server);
  await setTomatoQuantity(user, '12');

  await user.press(await findButton('Confirm'));

  await screen.findByText('Line 1: This no longer exists. Choose another.');
  expect(await findButton(/Tomatoes/)).toHaveTextContent(/12 kg/);
});

it('returns to Reading when a failed extraction is retried', async () => {
  const invoice = createInvoice({status: 'failed', failureReason: 'timeout', supplier: null, lines: []});
  const server = createInvoiceServer(invoice);
  const {user} = await openInvoice(invoice, server);
  await screen.findByRole('alert', {name: /Reading took too long/});
  const processingInvoice = {...invoice, status: 'processing' as const};
  server.on('retryExtraction', processingInvoice).on('getInvoice', processingInvoice);

  await user.press(await findButton('Retry'));

  expect(await screen.findByText('Reading')).toBeOnTheScreen();
});

it('offers a late extraction instead of overwriting what was typed', async () => {
  const invoice = createInvoice({status: 'processing', supplier: null, number: null, lines: []});
  const {user, server} = await openInvoice(invoice);
  await user.press(await findButton('Enter it myself'));
  await user.paste(await screen.findByLabelText('Invoice number'), 'TYPED-1');

  server.on('getInvoice', createInvoice({id: invoice.id, pages: [{pageNumber: 1, width: 100, height: 140}]}));

  await findButton('Use it');
  expect(screen.getByLabelText('Invoice number')).toHaveDisplayValue('TYPED-1');
});

it('resumes an unfinished manual entry after a restart', async () => {
  const {user, openTab, restart} = await renderApp();
  await openTab('Invoices');
  await user.press(await findButton('Enter an invoice by hand'));
  await user.paste(await screen.findByLabelText('Invoice number'), 'TYPED-1');

  await restart();
  await openTab('Invoices');
  await user.press(await findButton('Enter an invoice by hand'));

  expect(await screen.findByLabelText('Invoice number')).toHaveDisplayValue('TYPED-1');
});

describe('with 100 lines', () => {
  it('mounts only the cards near the viewport', async () => {
    await openInvoice(createLongInvoice());

    const cards = await screen.findAllByText(/^Item \d+$/);

    expect(cards.length).toBeLessThan(30);
  });

  it('re-renders only the card of the line that is typed in', async () => {
    const {user} = await openInvoice(createLongInvoice());
    await user.press(await screen.findByText('Item 2'));
    const priceField = await screen.findByLabelText('Unit price');
    // Each render of a card formats its line's quantity once, and the quantities are distinct.
    const formatLineQuantity = jest.spyOn(lineText, 'formatLineQuantity');

    await user.type(priceField, '15');

    expect(formatLineQuantity.mock.calls.map(([line]) => line.quantity)).toEqual(['2', '2']);
  });
});
