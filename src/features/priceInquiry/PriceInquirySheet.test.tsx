import {screen} from '@testing-library/react-native';
import {createFixture, createPage} from '../../../jest/fixtures';
import {createOrderServer} from '../../../jest/orderFixtures';
import {renderApp} from '../../../jest/renderApp';
import {StubProblem} from '../../../jest/StubServer';
import type {PriceAlert, ProductDetail, SupplierPrice} from '../../services/generatedApi';

const PRODUCT = {id: 'tomatoes', name: 'Tomatoes'};
const ALERT = createFixture<PriceAlert>('PriceAlert', {
  productId: PRODUCT.id,
  supplierId: 'greenfield',
  previousPrice: '2',
  newPrice: '2.2',
  changePct: '10',
});

async function openInquiry(server = createOrderServer()) {
  const supplierPrices = [
    createFixture<SupplierPrice>('SupplierPrice', {
      supplierId: ALERT.supplierId,
      normalizedPrice: ALERT.newPrice,
    }),
  ];
  const product = createFixture<ProductDetail>('ProductDetail', {
    ...PRODUCT,
    supplierPrices,
    latestAlert: ALERT,
  });
  server.on('listProducts', ({archived}) => createPage(archived ? [] : [product])).on('getProduct', product);
  const app = await renderApp({server});
  await app.openDrawerItem('Products');
  await app.user.press(await screen.findByText('Tomatoes'));
  await app.user.press(await screen.findByRole('button', {name: 'Query this rise'}));
  await screen.findByLabelText('Message');
  return app;
}

it('keeps the edited text when the email is refused', async () => {
  const {user} = await openInquiry(
    createOrderServer().on('sendPriceInquiry', new StubProblem(422, 'email_refused')),
  );
  await user.paste(screen.getByLabelText('Message'), 'Is this right?');

  await user.press(screen.getByRole('button', {name: 'Send via email'}));

  expect(await screen.findByText(/Check the supplier’s address/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Is this right?');
});

it('offers email when WhatsApp is not installed', async () => {
  const {user, device} = await openInquiry();
  device.controls.setState({isWhatsAppInstalled: false});

  await user.press(screen.getByRole('button', {name: 'Send via WhatsApp'}));

  expect(await screen.findByText(/Send it by email, or copy or share it/)).toBeOnTheScreen();
});
