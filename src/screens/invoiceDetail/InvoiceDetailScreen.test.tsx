import {screen, waitFor} from '@testing-library/react-native';
import {createFixture} from '../../../jest/fixtures';
import {createInvoice, findButton, openInvoice, TOMATOES} from '../../../jest/invoiceFixtures';
import type {Invoice, PriceAlert} from '../../services/generatedApi';

function openConfirmedInvoice(fields: Partial<Invoice> = {}) {
  return openInvoice(createInvoice({status: 'confirmed', ...fields}));
}

it('adds up the monthly cost of the price increases', async () => {
  const alerts = ['30', '24'].map(monthlyCost =>
    createFixture<PriceAlert>('PriceAlert', {monthlyCost, changePct: '5'}),
  );

  await openConfirmedInvoice({alerts});

  expect(await screen.findByText('About £54 a month')).toBeOnTheScreen();
});

it('opens the product of a line', async () => {
  const {user, server} = await openConfirmedInvoice();

  await user.press(await findButton(/Tomatoes/));

  await waitFor(() => expect(server.getRequests('getProduct')[0]).toMatchObject({id: TOMATOES.id}));
});

it('deletes the invoice after a confirmation that names it', async () => {
  const {user, server} = await openConfirmedInvoice();
  await user.press(await findButton('Delete invoice'));
  await screen.findByText('Delete invoice 77310 from Dale Dairy?');

  await user.press(await findButton('Delete'));

  await waitFor(() => expect(server.getRequests('deleteInvoice')).toHaveLength(1));
});

it('marks an edit that waits for a connection', async () => {
  const {user, goOffline} = await openConfirmedInvoice();
  await user.press(await findButton('Edit invoice'));
  await goOffline();

  await user.press(await findButton('Save'));

  expect(await screen.findByText('Saved on this phone')).toBeOnTheScreen();
});

it('asks before leaving unsaved edits to a confirmed invoice', async () => {
  const {user} = await openConfirmedInvoice();
  await user.press(await findButton('Edit invoice'));
  await user.press(await findButton(/^77310/));
  await user.paste(await screen.findByLabelText('Invoice number'), '77311');

  await user.press(await findButton('Back'));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('pages through the viewer', async () => {
  const pages = [1, 2].map(pageNumber => ({pageNumber, width: 100, height: 140}));
  const {user} = await openConfirmedInvoice({pages});
  await user.press(await findButton('Open page 1'));

  await user.press(await findButton('Next page'));

  expect(await screen.findByRole('heading', {name: 'Page 2 of 2'})).toBeOnTheScreen();
});

it('shows a PDF that has no page images in the PDF view', async () => {
  const {user} = await openConfirmedInvoice({
    files: [{fileNumber: 1, mimeType: 'application/pdf', pageCount: 2}],
  });

  await user.press(await findButton('Open page 1'));

  expect(await screen.findByLabelText('PDF view')).toBeOnTheScreen();
});
