import {expect, it} from 'vitest';
import {createTextPage, readLineSummaries} from '../../../../test/support/textPages.ts';

it('finds the columns by arithmetic when there is no heading', async () => {
  const lines = await readLineSummaries(`
    1042   Leeks       3    2.10    6.30
    1077   Parsnips   12    0.45    5.40`);

  expect(lines).toEqual(['Leeks | 3 unit x 2.10 = 6.30', 'Parsnips | 12 unit x 0.45 = 5.40']);
});

it('takes the shipped quantity, and drops a line with nothing shipped', async () => {
  const lines = await readLineSummaries(`
    Description   Ordered   Shipped   Price   Amount
    Butter              4         3    2.00     6.00
    Cream               2         0    3.10     0.00
    Yoghurt             1         0    1.20
    Milk                5         5    1.10     5.50`);

  expect(lines).toEqual(['Butter | 3 unit x 2.00 = 6.00', 'Milk | 5 unit x 1.10 = 5.50']);
});

it('does not take a row number for the quantity', async () => {
  const lines = await readLineSummaries(`
    1   Flour     1   9.00    9.00
    2   Sugar     2   4.50    9.00
    3   Yeast     7   1.25    8.75`);

  expect(lines).toEqual([
    'Flour | 1 unit x 9.00 = 9.00',
    'Sugar | 2 unit x 4.50 = 9.00',
    'Yeast | 7 unit x 1.25 = 8.75',
  ]);
});

it('reads 3.456 as a weight and 1,250 as a count by arithmetic', async () => {
  const lines = await readLineSummaries(`
    Description     Qty    Price    Amount
    Sirloin       3.456    20.00     69.12
    Napkins       1,250     0.02     25.00`);

  expect(lines).toEqual(['Sirloin | 3.456 kg x 20.00 = 69.12', 'Napkins | 1250 unit x 0.02 = 25.00']);
});

it('separates a quantity from a price that follows it after one space', async () => {
  const lines = await readLineSummaries(`
    Désignation   Qté  Prix     Montant
    Foie gras       2 115,00     230,00
    Caviar         10 125,00   1 250,00`);

  expect(lines).toEqual(['Foie gras | 2 unit x 115.00 = 230.00', 'Caviar | 10 unit x 125.00 = 1250.00']);
});

it('takes the total after the discount when the gross amount is printed too', async () => {
  const lines = await readLineSummaries(`
    Description   Qty   Price   Gross   Disc %     Net
    Rioja           6   10.00   60.00       10   54.00
    Cava            3    8.00   24.00            24.00
    Port            2   15.00   30.00            30.00`);

  expect(lines).toEqual([
    'Rioja | 6 unit x 10.00 -10% = 54.00',
    'Cava | 3 unit x 8.00 = 24.00',
    'Port | 2 unit x 15.00 = 30.00',
  ]);
});

it('combines chained discounts', async () => {
  const lines = await readLineSummaries(`
    Descrizione   Q.tà   Prezzo   Sconto   Importo   IVA
    Barolo          10    20,00     10+5    171,00    22`);

  expect(lines).toEqual(['Barolo | 10 unit x 20.00 -14.5% = 171.00']);
});

it('combines two discount columns', async () => {
  const lines = await readLineSummaries(`
    Descripción   Cant.   Precio   Dto.1   Dto.2   Importe
    Cerveza          10    20,00   10,00    5,00    171,00`);

  expect(lines).toEqual(['Cerveza | 10 unit x 20.00 -14.5% = 171.00']);
});

it('converts a discount per unit or per line to a percentage', async () => {
  const lines = await readLineSummaries(`
    Description   Qty   Price   Discount   Amount
    Gin             2   25.00       5.00    40.00
    Rum             4   20.00       8.00    72.00`);

  expect(lines).toEqual(['Gin | 2 unit x 25.00 -20% = 40.00', 'Rum | 4 unit x 20.00 -10% = 72.00']);
});

it('divides a price per 100', async () => {
  const lines = await readLineSummaries(`
    Bezeichnung    Menge    Preis    PE   Betrag
    Servietten       500     3,20   100    16,00
    Schürze            2     7,50     1    15,00`);

  expect(lines).toEqual(['Servietten | 500 unit x 0.032 = 16.00', 'Schürze | 2 unit x 7.50 = 15.00']);
});

it('reads grams that are priced per kilogram', async () => {
  const lines = await readLineSummaries(`
    Description   Quantity      Price   Amount
    Truffle          250 g   80.00/kg    20.00`);

  expect(lines).toEqual(['Truffle | 250 g x 0.08 = 20.00']);
});

it('multiplies cases by the pack column when the price is per bottle', async () => {
  const lines = await readLineSummaries(`
    Désignation    Colisage   Qté    Prix   Montant
    Limonade             12     2   1,100     26,40
    Sirop                 1     3   4,000     12,00`);

  expect(lines).toEqual(['Limonade | 24 unit x 1.10 = 26.40', 'Sirop | 3 unit x 4.00 = 12.00']);
});

it('multiplies cases by the weight in the description when the price is per pound', async () => {
  const lines = await readLineSummaries(`
    Qty   Description          Price/LB   Amount
      2   Squid rings 4x5 LB       3.10   124.00`);

  expect(lines).toEqual(['Squid rings 4x5 LB | 40 lb x 3.10 = 124.00']);
});

it('takes the net amount when each line also prints its tax and gross amount', async () => {
  const lines = await readLineSummaries(`
    Description   Qty   Price     Net   VAT %    VAT   Gross
    Bleach          2    5.00   10.00      20   2.00   12.00
    Sponges         1    3.00    3.00      20   0.60    3.60`);

  expect(lines).toEqual(['Bleach | 2 unit x 5.00 = 10.00', 'Sponges | 1 unit x 3.00 = 3.00']);
});

it('includes a duty or deposit per unit in the price', async () => {
  const lines = await readLineSummaries(`
    Description   Qty   Price   Deposit    Total
    Lager           2   30.00      1.20    62.40
    Stout           3   40.00      1.20   123.60`);

  expect(lines).toEqual(['Lager | 2 unit x 31.20 = 62.40', 'Stout | 3 unit x 41.20 = 123.60']);
});

it('keeps free goods as a line', async () => {
  const lines = await readLineSummaries(`
    Description   Qty   Price   Amount
    Merlot         12    6.00    72.00
    Merlot          1    6.00     FREE
    Glasses         6    0.00     0.00`);

  expect(lines).toEqual([
    'Merlot | 12 unit x 6.00 = 72.00',
    'Merlot | 1 unit x 6.00 -100% = 0.00',
    'Glasses | 6 unit x 0.00 = 0.00',
  ]);
});

it('reads amounts without decimals', async () => {
  const lines = await readLineSummaries(`
    Item       Qty   Rate   Amount
    Paneer       4    300    1,200
    Ghee         2    450      900`);

  expect(lines).toEqual(['Paneer | 4 unit x 300.00 = 1200.00', 'Ghee | 2 unit x 450.00 = 900.00']);
});

it('derives the price when the table prints none', async () => {
  const lines = await readLineSummaries(`
    Qty   Description    Amount
      4   Baguette         4.80
      1   Rye loaf         3.10`);

  expect(lines).toEqual(['Baguette | 4 unit x 1.20 = 4.80', 'Rye loaf | 1 unit x 3.10 = 3.10']);
});

it('multiplies quantity and price when the table prints no line totals', async () => {
  const lines = await readLineSummaries(`
    Description    Qty   Unit price
    Baguette         4         1.20
    Rye loaf         2         3.10

                 Total        11.00`);

  expect(lines).toEqual(['Baguette | 4 unit x 1.20 = 4.80', 'Rye loaf | 2 unit x 3.10 = 6.20']);
});

it('reads a catch weight that is printed under its item', async () => {
  const lines = await readLineSummaries(`
    Qty   Description         Price   Amount
    2 CS  Fries               20.00    40.00
    1 CS  Beef brisket        4.250   176.38
          T/WT= 41.50 LB
    3 CS  Buns                10.00    30.00`);

  expect(lines).toEqual([
    'Fries | 2 case x 20.00 = 40.00',
    'Beef brisket | 41.5 lb x 4.25 = 176.38',
    'Buns | 3 case x 10.00 = 30.00',
  ]);
});

it('reads a discount that has a row of its own as a credit', async () => {
  const lines = await readLineSummaries(`
    Description       Qty   Price   Amount
    Olive oil           2   30.00    60.00
      Discount 10%                   -6.00
    Vinegar             1    4.00     4.00
    Subtotal                         58.00`);

  expect(lines).toEqual([
    'Olive oil | 2 unit x 30.00 = 60.00',
    'Discount 10% | 1 unit x 6.00 = -6.00',
    'Vinegar | 1 unit x 4.00 = 4.00',
  ]);
});

it('reads currency codes and marks that stand apart from the amounts', async () => {
  const lines = await readLineSummaries(`
    Description    Quantity        Price         Amount
    Saffron          2 pcs     EUR 12.50      EUR 25.00
    Vanilla          3 pcs     EUR  4.00      EUR 12.00`);

  expect(lines).toEqual(['Saffron | 2 unit x 12.50 = 25.00', 'Vanilla | 3 unit x 4.00 = 12.00']);
});

it('reads a table whose description comes last', async () => {
  const lines = await readLineSummaries(`
    Amount   Price   Qty   Description
      6.30    2.10     3   Leeks
      5.40    0.45    12   Parsnips`);

  expect(lines).toEqual(['Leeks | 3 unit x 2.10 = 6.30', 'Parsnips | 12 unit x 0.45 = 5.40']);
});

it('reads grouped integers as amounts on an invoice without cents', async () => {
  const lines = await readLineSummaries(`
    Descripcion   Cantidad   Precio    Valor
    ACEITE               4    8.990   35.960
    HARINA               2   17.500   35.000`);

  expect(lines).toEqual(['ACEITE | 4 unit x 8990.00 = 35960.00', 'HARINA | 2 unit x 17500.00 = 35000.00']);
});

it('bills the case, not pack count x bottle price, when OCR missed the count of cases', async () => {
  const lines = await readLineSummaries(
    createTextPage(
      `
    Cases   Description   Pack   Bottle price   Case price   Amount
            Seltzer          6           7.50        45.00    45.00
        2   Ginger beer      4           6.00        24.00    48.00`,
      {source: 'ocr'},
    ),
  );

  expect(lines).toEqual(['Seltzer | 1 case x 45.00 = 45.00', 'Ginger beer | 2 case x 24.00 = 48.00']);
});

it('restores the separators that OCR lost from both the price and the total', async () => {
  const lines = await readLineSummaries(
    createTextPage(
      `
    Description   Qty   Price   Amount
    Leeks           3    2.10     6.30
    Gin             1    1020     1020
    Lemons          8    0.30     2.40`,
      {source: 'ocr'},
    ),
  );

  expect(lines).toEqual([
    'Leeks | 3 unit x 2.10 = 6.30',
    'Gin | 1 unit x 10.20 = 10.20',
    'Lemons | 8 unit x 0.30 = 2.40',
  ]);
});

it('does not take the tax amount times a size for the price of a case', async () => {
  const lines = await readLineSummaries(`
    Description   Pack   Unit   Qty   Price   Amount    VAT
    Flour         5kg    each     1   10.50    10.50   2.10`);

  expect(lines).toEqual(['Flour | 1 unit x 10.50 = 10.50']);
});

it('keeps free goods whose quantity lies beside the column of the others', async () => {
  const lines = await readLineSummaries(`
    Description   Quantity     Price   Amount
    Sea bass      4 boxes      10.30    41.20
    Avocado       3 boxes       1.03     3.09
    Cream                2 l    0.00     0.00`);

  expect(lines.at(-1)).toBe('Cream | 2 l x 0.00 = 0.00');
});
