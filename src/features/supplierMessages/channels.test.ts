import {createFixture} from '../../../jest/fixtures';
import type {Supplier} from '../../services/generatedApi';
import {listUsableChannels} from './channels';

const SUPPLIER = createFixture<Supplier>('Supplier', {
  phone: '+447700900123',
  email: 'orders@dale.example',
  preferredChannel: 'email',
});

it('lists the preferred channel first', () => {
  expect(listUsableChannels(SUPPLIER)).toEqual(['email', 'whatsapp']);
});

it('omits a preferred channel that has no address', () => {
  expect(listUsableChannels({...SUPPLIER, email: null})).toEqual(['whatsapp']);
});
