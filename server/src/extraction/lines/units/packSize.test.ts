import {expect, it} from 'vitest';
import {readLines} from '../../../../test/support/textPages.ts';
import {readPack} from './packSize.ts';

it.each([
  ['6x2.5kg', '15', 'kg'],
  ['4/10 LB', '40', 'lb'],
  ['2/10#AVG', '20', 'lb'],
  ['24×33cl', '7920', 'ml'],
  ['500g x 12', '6000', 'g'],
  ['4/1 GAL', '4', 'gal'],
  ['1/15 DZ', '180', 'unit'],
  ['Eggs 5 dozen', '60', 'unit'],
  ['10/100CT', '1000', 'unit'],
  ['12oz hot cup (500)', '500', 'unit'],
  ['Food box 300 per case', '300', 'unit'],
  ['Croquettes 35g 4x1kg', '4', 'kg'],
  ['Coconut milk 4OOML', '400', 'ml'],
  ['FARINA SACCO KG 25', '25', 'kg'],
  ['PELATI KG 2,5 X 6', '15', 'kg'],
  ['20x0,5', '10', 'l'],
  ['AGUA 50CL PET C-24', '12000', 'ml'],
  ['Kopfsalat 12er', '12', 'unit'],
  ['12/1 QT', '3', 'gal'],
  ['Buttermilk 1/2 GAL', '0.5', 'gal'],
  ['Liner 45GAL 100/CS', '100', 'unit'],
  ['8oz ripple cup x 500', '500', 'unit'],
])('reads %s as %s %s', (text, quantity, unit) => {
  expect(readPack(text)).toMatchObject({quantity, unit});
});

it.each(['Prawns 16/20', 'Rioja (2019)', 'Fries 10 mm', 'Sack 20x34x47'])('finds no pack in %s', text => {
  expect(readPack(text)).toBeNull();
});

it('joins separate pack and size columns', async () => {
  const [line] = await readLines(`
    Qty   Description   Pack   Size    Price   Amount
      2   Passata         12   680G    14.00    28.00`);

  expect(line).toMatchObject({unit: 'case', packQuantity: '8160', packUnit: 'g'});
});

it('gives the size of one piece when the quantity counts pieces', async () => {
  const [line] = await readLines(`
    Description    Cases   Qty   Price   Amount
    Cava 6x75cl        2    12    9.00   108.00`);

  expect(line).toMatchObject({quantity: '12', unit: 'unit', packQuantity: '750', packUnit: 'ml'});
});

it('gives no pack size to goods that are billed by weight', async () => {
  const [line] = await readLines(`
    Description      Qty   Price   Amount
    Coffee 6x1kg    6 kg   20.00   120.00`);

  expect(line).toMatchObject({unit: 'kg', packQuantity: null});
});

it('takes the count on a wrapped row, not the size of one piece', async () => {
  const [line] = await readLines(`
    Description               Qty   Price   Amount
    Leakproof food box 46oz     2   42.00    84.00
    (300 per case)`);

  expect(line).toMatchObject({packQuantity: '300', packUnit: 'unit'});
});

it('reads gallons as imperial on an invoice with VAT', async () => {
  const [line] = await readLines(`
    Description         Qty   Price   Amount   VAT
    Bitter 9 gal cask     1   82.00    82.00   20%`);

  expect(line).toMatchObject({packQuantity: '40.9148', packUnit: 'l'});
});

it('gives a quantity in dozens a pack of twelve', async () => {
  const [line] = await readLines(`
    Description     Qty   Price   Amount
    Eggs          15 DZ    3.20    48.00`);

  expect(line).toMatchObject({quantity: '15', packQuantity: '12', packUnit: 'unit'});
});
