import {expect, it} from 'vitest';
import {createTextPage, readLineSummaries} from '../../../test/support/textPages.ts';

it('joins a name with the factors and total on the next row', async () => {
  const lines = await readLineSummaries(`
    COCONUT MILK
       2 x 1.49          2.98 A
    OIL 20L             29.99 A
    LIMES
       6 x 1.15          6.90 A
    TOTAL               39.87
    CASH                40.00`);

  expect(lines).toEqual([
    'COCONUT MILK | 2 unit x 1.49 = 2.98',
    'OIL 20L | 1 unit x 29.99 = 29.99',
    'LIMES | 6 unit x 1.15 = 6.90',
  ]);
});

it('takes factors from the row above a name and its total', async () => {
  const lines = await readLineSummaries(`
       2 x 0,89
    Sahne                1,78 A
    Butter               2,29 A
       0,756 kg x 1,99 EUR/kg
    Bananen              1,50 A
    SUMME                5,57`);

  expect(lines).toEqual([
    'Sahne | 2 unit x 0.89 = 1.78',
    'Butter | 1 unit x 2.29 = 2.29',
    'Bananen | 0.756 kg x 1.99 = 1.50',
  ]);
});

it('takes factors from the row below a name and its total', async () => {
  const lines = await readLineSummaries(`
    MILK                 3.30
      3 @ 1.10
    BREAD                1.40
    GRAPES               2.48
      1.24 lb @ 2.00 /lb
    TOTAL                7.18`);

  expect(lines).toEqual([
    'MILK | 3 unit x 1.10 = 3.30',
    'BREAD | 1 unit x 1.40 = 1.40',
    'GRAPES | 1.24 lb x 2.00 = 2.48',
  ]);
});

it('reads a price that precedes its count', async () => {
  const lines = await readLineSummaries(`
    Joghurt     0,59 x 4    2,36 A
    Quark                   1,19 A
    zu zahlen               3,55`);

  expect(lines).toEqual(['Joghurt | 4 unit x 0.59 = 2.36', 'Quark | 1 unit x 1.19 = 1.19']);
});

it('reads factors that OCR joined into one word', async () => {
  const lines = await readLineSummaries(
    createTextPage(
      `
    PANEER
     3×7.25         21.75Z
    RICE
     2x11.00        22.00Z
    TOTAL           43.75`,
      {source: 'ocr'},
    ),
  );

  expect(lines).toEqual(['PANEER | 3 unit x 7.25 = 21.75', 'RICE | 2 unit x 11.00 = 22.00']);
});

it('takes a leading count as the quantity', async () => {
  const lines = await readLineSummaries(`
    2 BAGUETTE           2.40
    1 BRIOCHE            3.10
    4 CROISSANT          4.40
    TOTAL                9.90`);

  expect(lines).toEqual([
    'BAGUETTE | 2 unit x 1.20 = 2.40',
    'BRIOCHE | 1 unit x 3.10 = 3.10',
    'CROISSANT | 4 unit x 1.10 = 4.40',
  ]);
});

it('takes a leading count with a multiplication sign on some rows', async () => {
  const lines = await readLineSummaries(`
    2x Baguette          2.40
    Brioche              3.10
    4 x Croissant        4.40
    TOTAL                9.90`);

  expect(lines).toEqual([
    'Baguette | 2 unit x 1.20 = 2.40',
    'Brioche | 1 unit x 3.10 = 3.10',
    'Croissant | 4 unit x 1.10 = 4.40',
  ]);
});

it('reads a unit price that is printed only for counts above one', async () => {
  const lines = await readLineSummaries(`
    Descripción         P. Unit   Importe
    1 LECHE ENTERA                   0,95
    3 HARINA TRIGO         0,70      2,10
    1 TOMATE PERA
      1,250 kg          2,00 €/kg    2,50
    TOTAL                            5,55`);

  expect(lines).toEqual([
    'LECHE ENTERA | 1 unit x 0.95 = 0.95',
    'HARINA TRIGO | 3 unit x 0.70 = 2.10',
    'TOMATE PERA | 1.25 kg x 2.00 = 2.50',
  ]);
});

it('takes the name from the row under a code and its amounts', async () => {
  const lines = await readLineSummaries(`
    Item        Qty   Price   Amount  Tax
    955610001     2    3.50     7.00   SR
    CHILLI SAUCE
    955610444     1    9.90     9.90   SR
    SESAME OIL
    Total                      16.90`);

  expect(lines).toEqual(['CHILLI SAUCE | 2 unit x 3.50 = 7.00', 'SESAME OIL | 1 unit x 9.90 = 9.90']);
});

it('takes the name from the row above a code and its amounts', async () => {
  const lines = await readLineSummaries(`
    Cashier Maria
    CHILLI SAUCE 340G
    9556100012345   2*3.50     7.00 S
    SESAME OIL
    9556104441234   1*9.90     9.90 S
    Total                     16.90`);

  expect(lines).toEqual(['CHILLI SAUCE 340G | 2 unit x 3.50 = 7.00', 'SESAME OIL | 1 unit x 9.90 = 9.90']);
});

it('drops item numbers and reads savings as credits', async () => {
  const lines = await readLineSummaries(`
    E  41207 PAPER TOWEL      18.99 A
    E   9921 EGGS 60CT        12.49
       30055 COUPON            3.00-
    SUBTOTAL                  28.48
    TAX                        1.52
    TOTAL                     30.00`);

  expect(lines).toEqual([
    'PAPER TOWEL | 1 unit x 18.99 = 18.99',
    'EGGS 60CT | 1 unit x 12.49 = 12.49',
    'COUPON | 1 unit x 3.00 = -3.00',
  ]);
});

it('does not take a time or a phone number above the items for a line', async () => {
  const lines = await readLineSummaries(`
    Tel. 02.41.55.10.20
    Caisse 2   le 04.03.26    10.42
    POULET                    12,40
    RIZ                        3,10
    TOTAL                     15,50`);

  expect(lines).toEqual(['POULET | 1 unit x 12.40 = 12.40', 'RIZ | 1 unit x 3.10 = 3.10']);
});

it('goes on after an intermediate subtotal', async () => {
  const lines = await readLineSummaries(`
    FLOUR                 4.00
    SUGAR                 2.10
    SUBTOTAL              6.10
    EGGS                  3.20
    BUTTER                2.70
    TOTAL                12.00`);

  expect(lines).toEqual([
    'FLOUR | 1 unit x 4.00 = 4.00',
    'SUGAR | 1 unit x 2.10 = 2.10',
    'EGGS | 1 unit x 3.20 = 3.20',
    'BUTTER | 1 unit x 2.70 = 2.70',
  ]);
});

it('takes a labelled count from the row under the total', async () => {
  const lines = await readLineSummaries(`
    CHICKEN WINGS
      76069501234         $178.40
      CASES 2 UNITS 0
    SOY OIL
      76069505555          $31.50
      UNITS 1
    SUBTOTAL              $209.90`);

  expect(lines).toEqual(['CHICKEN WINGS | 2 unit x 89.20 = 178.40', 'SOY OIL | 1 unit x 31.50 = 31.50']);
});

it('does not take a column of weights for the totals', async () => {
  const lines = await readLineSummaries(
    createTextPage(
      `
    3,334 kg x 2,91
    Tomaten                     9,70
    1 kg x 12,51
    Garnelen                   12,51
    Gesamtbetrag               22,21`,
      {source: 'ocr'},
    ),
  );

  expect(lines).toEqual(['Tomaten | 3.334 kg x 2.91 = 9.70', 'Garnelen | 1 kg x 12.51 = 12.51']);
});

it('does not take a time above the items for a misread amount', async () => {
  const lines = await readLineSummaries(
    createTextPage(
      `
    Till 11   26-01-26     14:39
    PARING KNIFE            7.03
    SCOURER                 7.54`,
      {source: 'ocr'},
    ),
  );

  expect(lines).toEqual(['PARING KNIFE | 1 unit x 7.03 = 7.03', 'SCOURER | 1 unit x 7.54 = 7.54']);
});

it('does not take item counters for a heading, and reads on when no total is visible', async () => {
  const lines = await readLineSummaries(`
    PARING KNIFE            7.03
    SCOURER                 7.54
    UNITS ENTERED     2
    ITEMS RUNG UP     2
    SUBTOTAL               14.57
    CORNMEAL               22.10
    FOAM TRAYS             21.42`);

  expect(lines).toEqual([
    'PARING KNIFE | 1 unit x 7.03 = 7.03',
    'SCOURER | 1 unit x 7.54 = 7.54',
    'CORNMEAL | 1 unit x 22.10 = 22.10',
    'FOAM TRAYS | 1 unit x 21.42 = 21.42',
  ]);
});

it('reads amounts after dot leaders', async () => {
  const lines = await readLineSummaries(`
    Flour..........4.00
    Sugar..........2.10
    TOTAL..........6.10`);

  expect(lines).toEqual(['Flour | 1 unit x 4.00 = 4.00', 'Sugar | 1 unit x 2.10 = 2.10']);
});

it('takes factors that are printed under the totals', async () => {
  const lines = await readLineSummaries(`
    MILK           3.30
             3 @   1.10
    BREAD          1.40
    TOTAL          4.70`);

  expect(lines).toEqual(['MILK | 3 unit x 1.10 = 3.30', 'BREAD | 1 unit x 1.40 = 1.40']);
});

it('keeps an item that costs as much as the items before it', async () => {
  const lines = await readLineSummaries(`
    LIMES
      2 x 1.00     2.00
    BREAD          2.00
    TOTAL          4.00`);

  expect(lines).toEqual(['LIMES | 2 unit x 1.00 = 2.00', 'BREAD | 1 unit x 2.00 = 2.00']);
});

it('takes the whole number beside a multiplication sign for the quantity', async () => {
  const lines = await readLineSummaries(`
    Item               Qty  Price   Amount
    1KG SUGAR
        9555  2.00 x 2.85             5.70
    COCOA 1KG
        9556  1.00 x 16.90           16.90`);

  expect(lines).toEqual(['1KG SUGAR | 2 unit x 2.85 = 5.70', 'COCOA 1KG | 1 unit x 16.90 = 16.90']);
});

it('does not take the payment slip under the total for the items', async () => {
  const lines = await readLineSummaries(`
    SPINACH              4.99
       4 @ 5.79
    CREAM               23.16
    TOMATOES             7.49
    TOTAL               35.64
    AMOUNT:             35.64
    VISA                35.64`);

  expect(lines).toEqual([
    'SPINACH | 1 unit x 4.99 = 4.99',
    'CREAM | 4 unit x 5.79 = 23.16',
    'TOMATOES | 1 unit x 7.49 = 7.49',
  ]);
});

it('keeps a product whose name starts like a summary label when the sum needs it', async () => {
  const lines = await readLineSummaries(`
    SUGAR                3.24
    FOIL                 4.98
    TOTAL GREEK YOGURT   5.47
    BLEACH               4.12
    SUBTOTAL            17.81`);

  expect(lines).toEqual([
    'SUGAR | 1 unit x 3.24 = 3.24',
    'FOIL | 1 unit x 4.98 = 4.98',
    'TOTAL GREEK YOGURT | 1 unit x 5.47 = 5.47',
    'BLEACH | 1 unit x 4.12 = 4.12',
  ]);
});

it('reads a count that follows @', async () => {
  const lines = await readLineSummaries(`
    SARDINES
      @4  X  RM8.20      RM32.80
    SUGAR                 RM2.95
    TOTAL                RM35.75`);

  expect(lines).toEqual(['SARDINES | 4 unit x 8.20 = 32.80', 'SUGAR | 1 unit x 2.95 = 2.95']);
});

it('reads the factors of a row in which OCR took @ for 0', async () => {
  const lines = await readLineSummaries(
    createTextPage(
      `
    TOWELS              22.99
       206.99
    LEMONS              13.98
    BUTTER              13.49
    TOTAL               50.46`,
      {source: 'ocr'},
    ),
  );

  expect(lines).toEqual([
    'TOWELS | 1 unit x 22.99 = 22.99',
    'LEMONS | 2 unit x 6.99 = 13.98',
    'BUTTER | 1 unit x 13.49 = 13.49',
  ]);
});

it('separates a count from the name that it touches', async () => {
  const lines = await readLineSummaries(
    createTextPage(
      `
    QTY  ITEM            AMOUNT
    2 LEMONS               1.40
    4BAGELS                6.00
    3 LIMES                0.90
    TOTAL                  8.30`,
      {source: 'ocr'},
    ),
  );

  expect(lines).toEqual([
    'LEMONS | 2 unit x 0.70 = 1.40',
    'BAGELS | 4 unit x 1.50 = 6.00',
    'LIMES | 3 unit x 0.30 = 0.90',
  ]);
});

it('takes factors that follow a barcode under the name', async () => {
  const lines = await readLineSummaries(`
    FRY OIL 35LB                  $73.98
      041418744120   QTY 2 @ $36.99 EA
    ONIONS 50LB                   $18.50
    Total                         $92.48`);

  expect(lines).toEqual(['FRY OIL 35LB | 2 unit x 36.99 = 73.98', 'ONIONS 50LB | 1 unit x 18.50 = 18.50']);
});

it('leaves out a tax row whose label starts with another word', async () => {
  const lines = await readLineSummaries(`
    OLIVE OIL            2.32
    COLA                 6.35
    SUBTOTAL             8.67
    Add GST @ 6%         0.52
    TOTAL                9.19`);

  expect(lines).toEqual(['OLIVE OIL | 1 unit x 2.32 = 2.32', 'COLA | 1 unit x 6.35 = 6.35']);
});

it('keeps each name with the amounts under it when a zero discount follows the last item', async () => {
  const lines = await readLineSummaries(`
    EGGS
       1 PCS    4.00     4.00
    MILK
       2 PCS    3.40     6.80
    Discount             0.00
    Amount Due          10.80`);

  expect(lines).toEqual(['EGGS | 1 unit x 4.00 = 4.00', 'MILK | 2 unit x 3.40 = 6.80']);
});

it('does not read a size or a grade in a name as a price', async () => {
  const lines = await readLineSummaries(
    createTextPage(
      `
    Qty  UOM    Price      Amt
    2479 TUNA 185G
      10 PCS    13.70   137.00
    9343 PRAWN 31/40
      10 PCS     1.05    10.50`,
      {source: 'ocr'},
    ),
  );

  expect(lines).toEqual(['TUNA 185G | 10 unit x 13.70 = 137.00', 'PRAWN 31/40 | 10 unit x 1.05 = 10.50']);
});

it('takes an unheaded column of integers that divide the totals for the counts', async () => {
  const lines = await readLineSummaries(`
    CHICKEN THIGH      2       3.20
    WHOLE MILK        12       8.40
    TOTAL                     11.60`);

  expect(lines).toEqual(['CHICKEN THIGH | 2 unit x 1.60 = 3.20', 'WHOLE MILK | 12 unit x 0.70 = 8.40']);
});

it('gives a wide Qty heading to the single digits under it', async () => {
  const lines = await readLineSummaries(`
    Qty Item              Amount
    1 WHOLE MILK 2L         4.50
    3 CREAM 1L              6.60
    TOTAL                  11.10`);

  expect(lines).toEqual(['WHOLE MILK 2L | 1 unit x 4.50 = 4.50', 'CREAM 1L | 3 unit x 2.20 = 6.60']);
});

it('does not join the title with the heading under it', async () => {
  const lines = await readLineSummaries(`
                 TAX INVOICE
    Item             Qty     Amount
    GARLIC            12     109.20
    TOTAL                    109.20`);

  expect(lines).toEqual(['GARLIC | 12 unit x 9.10 = 109.20']);
});

it('takes the factor with three decimals for the weight', async () => {
  const lines = await readLineSummaries(`
    HAM      17.33 x 2.246 kg    38.92
    CHEESE   12.40 x 0.505        6.26
    TOTAL                        45.18`);

  expect(lines).toEqual(['HAM | 2.246 kg x 17.33 = 38.92', 'CHEESE | 0.505 kg x 12.40 = 6.26']);
});
