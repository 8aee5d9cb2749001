import {expect, it} from 'vitest';
import {createTextPage, readLineSummaries} from '../../../../test/support/textPages.ts';

it('takes the billed weight and its unit, not the count of cases', async () => {
  const lines = await readLineSummaries(`
    Qty   Unit   Description   Weight   Price   Amount
      2   CS     Fries 6/5 LB           20.00    40.00
      2   CS     Pork butt      41.30    3.00   123.90
      1   CS     Ribeye         12.00   10.00   120.00
      3   EA     Salt                    2.00     6.00
      4   CS     Buns                    5.00    20.00`);

  expect(lines).toEqual([
    'Fries 6/5 LB | 2 case x 20.00 = 40.00',
    'Pork butt | 41.3 lb x 3.00 = 123.90',
    'Ribeye | 12 lb x 10.00 = 120.00',
    'Salt | 3 unit x 2.00 = 6.00',
    'Buns | 4 case x 5.00 = 20.00',
  ]);
});

it('takes the unit from the heading of the column that is billed', async () => {
  const lines = await readLineSummaries(`
    Vino       Cajas   Botellas   Precio   Importe
    Crianza        2         12     7,00     84,00`);

  expect(lines).toEqual(['Crianza | 12 unit x 7.00 = 84.00']);
});

it('reads cases and singles from their own columns', async () => {
  const lines = await readLineSummaries(`
    Description   Cases   Singles   Price   Amount
    Cola              2             12.00    24.00
    Gin                         3   15.00    45.00`);

  expect(lines).toEqual(['Cola | 2 case x 12.00 = 24.00', 'Gin | 3 unit x 15.00 = 45.00']);
});

it('reads a unit column that precedes the quantity', async () => {
  const lines = await readLineSummaries(`
    Descrizione   U.M.   Quantità   Prezzo   Importo
    Zucchine      KG        5,000     2,00     10,00
    Basilico      MZ        3,000     1,00      3,00
    Pelati        CT        2,000    14,00     28,00
    Olio          LT       10,000     7,00     70,00`);

  expect(lines).toEqual([
    'Zucchine | 5 kg x 2.00 = 10.00',
    'Basilico | 3 unit x 1.00 = 3.00',
    'Pelati | 2 case x 14.00 = 28.00',
    'Olio | 10 l x 7.00 = 70.00',
  ]);
});

it('does not take the unit of a size column for the billed unit', async () => {
  const lines = await readLineSummaries(`
    Details    Size    Qty   Price   Amount
    Milk       2 Ltr     4    1.50     6.00
    Flour      16 kg     2   12.00    24.00`);

  expect(lines).toEqual(['Milk | 4 unit x 1.50 = 6.00', 'Flour | 2 unit x 12.00 = 24.00']);
});

it('does not take a tax code for litres or grams', async () => {
  const lines = await readLineSummaries(`
    Omschrijving   Aantal   Btw   Prijs   Bedrag
    Melk                4   L      1,50     6,00`);

  expect(lines).toEqual(['Melk | 4 unit x 1.50 = 6.00']);
});

it('adds loose pieces to full cases', async () => {
  const lines = await readLineSummaries(`
    Description    Pack   Cases   Units   Price   Amount
    Cola             24       2       0   12.00    24.00
    Gin               6       1       3   90.00   135.00`);

  expect(lines).toEqual(['Cola | 2 case x 12.00 = 24.00', 'Gin | 1.5 case x 90.00 = 135.00']);
});

it('bills a weighed pack by its weight when the row also prints the price of the pack', async () => {
  const lines = await readLineSummaries(`
    Artikel        Einh.   Preis   Inhalt   Kollipreis   Menge   Gesamt
    Milch          KT      0,990       12        11,88       2    23,76
    Rinderhüfte    KG     14,990    2,346        35,17       1    35,17`);

  expect(lines).toEqual(['Milch | 2 case x 11.88 = 23.76', 'Rinderhüfte | 2.346 kg x 14.99 = 35.17']);
});

it('applies the unit column to the billed weight when it follows the count of crates', async () => {
  const lines = await readLineSummaries(`
    Merce      Colli  UM    Netto   Prezzo   Totale
    Cipolla        1  KG    10,00    1,750    17,50
    Basilico       1  PZ       10    0,700     7,00`);

  expect(lines).toEqual(['Cipolla | 10 kg x 1.75 = 17.50', 'Basilico | 10 unit x 0.70 = 7.00']);
});

it('does not bill a few grams when OCR reads a case sign as g', async () => {
  const lines = await readLineSummaries(
    createTextPage(
      `
    Descripción   Cantidad   U.M.   Precio   Importe
    Tomate               2   g       21,00     42,00
    Arroz                4   UD      19,00     76,00`,
      {source: 'ocr'},
    ),
  );

  expect(lines).toEqual(['Tomate | 2 case x 21.00 = 42.00', 'Arroz | 4 unit x 19.00 = 76.00']);
});

it('takes the unit from a description that ends with it', async () => {
  const lines = await readLineSummaries(`
    Description              Qty    Rate   Amount
    Sea scallops, per lb      16   27.50   440.00`);

  expect(lines).toEqual(['Sea scallops, per lb | 16 lb x 27.50 = 440.00']);
});
