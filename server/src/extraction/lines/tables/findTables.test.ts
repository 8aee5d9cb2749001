import {expect, it} from 'vitest';
import {readLineSummaries} from '../../../../test/support/textPages.ts';

it('drops group headings and group subtotals', async () => {
  const lines = await readLineSummaries(`
    Description      Qty   Price   Amount
    DAIRY
    Milk               2    1.00     2.00
    Cream              1    3.00     3.00
      Dairy                          5.00

    BAKERY
    Rolls             10    0.30     3.00
    Total bakery                     3.00`);

  expect(lines).toEqual([
    'Milk | 2 unit x 1.00 = 2.00',
    'Cream | 1 unit x 3.00 = 3.00',
    'Rolls | 10 unit x 0.30 = 3.00',
  ]);
});

it('continues on a page without a heading and drops carried-forward rows', async () => {
  const lines = await readLineSummaries([
    `
    Bezeichnung   Menge   Preis   Betrag
    Mehl              2    9,00    18,00
    Übertrag                       18,00`,
    `
    Übertrag                       18,00
    Hefe              3    1,50     4,50
    Summe                          22,50`,
  ]);

  expect(lines).toEqual(['Mehl | 2 unit x 9.00 = 18.00', 'Hefe | 3 unit x 1.50 = 4.50']);
});

it('does not take a tax summary for lines', async () => {
  const lines = await readLineSummaries(`
    Description   Qty   Price   Amount
    Tonic           1   20.00    20.00

    Code   Rate    Goods     VAT
    1      0.00    20.00    0.00    20.00`);

  expect(lines).toEqual(['Tonic | 1 unit x 20.00 = 20.00']);
});

it('leaves a fee in the totals block out of the lines', async () => {
  const lines = await readLineSummaries(`
    Description   Qty      Price   Amount
    Tonic           2      10.00    20.00
                        Subtotal    20.00
                        Carriage     5.00
                             VAT     5.00
                           Total    30.00`);

  expect(lines).toEqual(['Tonic | 2 unit x 10.00 = 20.00']);
});

it('keeps charges after a group total when the subtotal includes them', async () => {
  const lines = await readLineSummaries(`
    Description        Qty   Price   Amount
    Tonic                2   10.00    20.00
    Soda                 3    5.00    15.00
    Total drinks                      35.00
    Fuel surcharge                     4.00
                          Subtotal    39.00`);

  expect(lines).toEqual([
    'Tonic | 2 unit x 10.00 = 20.00',
    'Soda | 3 unit x 5.00 = 15.00',
    'Fuel surcharge | 1 unit x 4.00 = 4.00',
  ]);
});

it('keeps a product whose name starts with a summary word', async () => {
  const lines = await readLineSummaries(`
    Description            Qty   Price   Amount
    Feta                     2    4.00     8.00
    Total Greek yoghurt      1    3.50     3.50
    Card lids                1    6.00     6.00
                              Subtotal    17.50`);

  expect(lines).toEqual([
    'Feta | 2 unit x 4.00 = 8.00',
    'Total Greek yoghurt | 1 unit x 3.50 = 3.50',
    'Card lids | 1 unit x 6.00 = 6.00',
  ]);
});

it('reads a second table with other columns', async () => {
  const lines = await readLineSummaries(`
    Artikel     Menge    Preis             Betrag
    Pils            2    80,00             160,00
    Summe                                  160,00

    Leergut     Geliefert   Retour   Saldo   Preis   Betrag
    Fass                2        3      -1   30,00   -30,00`);

  expect(lines).toEqual(['Pils | 2 unit x 80.00 = 160.00', 'Fass | 1 unit x 30.00 = -30.00']);
});

it('reads an invoice once when a copy of it follows', async () => {
  const lines = await readLineSummaries([
    `
    Description   Qty   Price   Amount
    Tonic           2   10.00    20.00
    Soda            3    5.00    15.00
                        Total    35.00`,
    `
    Description   Qty   Price   Amount
    Tonic           2   10.00    20.00
    Soda            3    5.00    15.00
                        Total    35.00`,
  ]);

  expect(lines).toEqual(['Tonic | 2 unit x 10.00 = 20.00', 'Soda | 3 unit x 5.00 = 15.00']);
});

it('ignores a list of unpaid invoices under the totals', async () => {
  const lines = await readLineSummaries(`
    Description      Amount
    Linen hire        80.00
    Total             80.00

    Invoice 1041   02/03/2026    75.00
    Invoice 1077   09/03/2026    60.00`);

  expect(lines).toEqual(['Linen hire | 1 unit x 80.00 = 80.00']);
});

it('negates the lines of a credit note that prints them unsigned', async () => {
  const lines = await readLineSummaries(`
    CREDIT NOTE

    Description   Qty   Price   Amount
    Tonic           2   10.00    20.00
                        Total    20.00`);

  expect(lines).toEqual(['Tonic | 2 unit x 10.00 = -20.00']);
});

it('reads every notation of a credit', async () => {
  const lines = await readLineSummaries(`
    Description   Qty   Price    Amount
    Lager           9   10.00     90.00
    Keg             1    5.00     -5.00
    Crate           2    3.00      6.00-
    Pallet          1    7.00     (7.00)
    Cylinder        1    8.00      8.00 CR`);

  expect(lines).toEqual([
    'Lager | 9 unit x 10.00 = 90.00',
    'Keg | 1 unit x 5.00 = -5.00',
    'Crate | 2 unit x 3.00 = -6.00',
    'Pallet | 1 unit x 7.00 = -7.00',
    'Cylinder | 1 unit x 8.00 = -8.00',
  ]);
});

it('applies the heading of the first page to a page without one', async () => {
  const lines = await readLineSummaries([
    `
    Artículo     Kilos   Precio   Importe
    Lomo         2,500    20,00     50,00`,
    `
    Rabo             3    10,00     30,00`,
  ]);

  expect(lines).toEqual(['Lomo | 2.5 kg x 20.00 = 50.00', 'Rabo | 3 kg x 10.00 = 30.00']);
});

it('ends the table at an unlabelled subtotal', async () => {
  const lines = await readLineSummaries(`
    Description   Qty   Price   Amount
    Leeks           3    2.10     6.30
    Lemons          8    0.30     2.40
                                  8.70
    Mill Lane                     1.74
    Sheffield                    10.44`);

  expect(lines).toEqual(['Leeks | 3 unit x 2.10 = 6.30', 'Lemons | 8 unit x 0.30 = 2.40']);
});
