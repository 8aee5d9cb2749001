import {expect, it} from 'vitest';
import {readLineSummaries} from '../../../../test/support/textPages.ts';

it('joins a description that wraps below its numbers', async () => {
  const lines = await readLineSummaries(`
    Description                 Qty   Price   Amount
    Free range chicken thigh,     2    9.00    18.00
    boneless
    Eggs                          3    4.00    12.00`);

  expect(lines).toEqual([
    'Free range chicken thigh, boneless | 2 unit x 9.00 = 18.00',
    'Eggs | 3 unit x 4.00 = 12.00',
  ]);
});

it('joins a description that wraps above and below its numbers', async () => {
  const lines = await readLineSummaries(`
     Description                 Qty   Price   Amount
     Eggs                          3    4.00    12.00
     Free range chicken thigh,
    ~                              2    9.00    18.00
    ~boneless
     Milk                          1    1.00     1.00`);

  expect(lines).toEqual([
    'Eggs | 3 unit x 4.00 = 12.00',
    'Free range chicken thigh, boneless | 2 unit x 9.00 = 18.00',
    'Milk | 1 unit x 1.00 = 1.00',
  ]);
});

it('joins a description that ends on the row of its numbers', async () => {
  const lines = await readLineSummaries(`
    Code   Description                 Qty   Price   Amount
    101    Eggs                          3    4.00    12.00
    205    Free range chicken thigh,
           boneless                      2    9.00    18.00`);

  expect(lines).toEqual([
    'Eggs | 3 unit x 4.00 = 12.00',
    'Free range chicken thigh, boneless | 2 unit x 9.00 = 18.00',
  ]);
});

it('joins three rows around their numbers', async () => {
  const lines = await readLineSummaries(`
    Description                 Qty   Price   Amount

    Free range chicken thigh,
    boneless and skinless, in     2    9.00    18.00
    trays

    Eggs                          3    4.00    12.00`);

  expect(lines).toEqual([
    'Free range chicken thigh, boneless and skinless, in trays | 2 unit x 9.00 = 18.00',
    'Eggs | 3 unit x 4.00 = 12.00',
  ]);
});

it('leaves out lot numbers and dates', async () => {
  const lines = await readLineSummaries(`
    Descripción                  Kilos   Precio   Importe
    Lomo de vaca madurado        2,000    20,00     40,00
    Lote 2602-3 Cad. 27/02/26
    Carrillada                   1,500    10,00     15,00`);

  expect(lines).toEqual([
    'Lomo de vaca madurado | 2 kg x 20.00 = 40.00',
    'Carrillada | 1.5 kg x 10.00 = 15.00',
  ]);
});

it('leaves out a code that touches the description', async () => {
  const lines = await readLineSummaries(`
    Article                 Qty   Price   Amount
    AB-1042 Leeks             3    2.10     6.30
    77031 Parsnips           12    0.45     5.40`);

  expect(lines).toEqual(['Leeks | 3 unit x 2.10 = 6.30', 'Parsnips | 12 unit x 0.45 = 5.40']);
});

it('keeps the numbers in a description', async () => {
  const lines = await readLineSummaries(`
    Description              Qty   Price   Amount
    7 Up 2 l                   2    1.50     3.00
    Rioja Reserva 2019         6    9.00    54.00`);

  expect(lines).toEqual(['7 Up 2 l | 2 unit x 1.50 = 3.00', 'Rioja Reserva 2019 | 6 unit x 9.00 = 54.00']);
});

it('does not take the brand column for the description', async () => {
  const lines = await readLineSummaries(`
    Qty   Brand            Description     Price   Amount
      2   NORTHERN FARMS   Peas            11.00    22.00
      1   HARBOUR SELECT   Cod loin        80.00    80.00`);

  expect(lines).toEqual(['Peas | 2 unit x 11.00 = 22.00', 'Cod loin | 1 unit x 80.00 = 80.00']);
});

it('takes a description that has a full row above its numbers', async () => {
  const lines = await readLineSummaries(`
    Pos   Artikel            Menge   Preis   Betrag
    1     Bergkäse 12 Monate gereift, am Stück vakuumiert
          40211               2 kg   18,00    36,00
    2     Butter
          40377              10 St    2,10    21,00`);

  expect(lines).toEqual([
    'Bergkäse 12 Monate gereift, am Stück vakuumiert | 2 kg x 18.00 = 36.00',
    'Butter | 10 unit x 2.10 = 21.00',
  ]);
});

it('takes the name among labelled details', async () => {
  const lines = await readLineSummaries(`
    Pos   Beschreibung                Menge   Preis   Betrag
    1     Art.-Nr.: TB100                20    9,90   198,00
          Trennblätter A4
          GTIN: 4012345001235
    2     Art.-Nr.: ARNR2                50    5,50   275,00
          Joghurt Banane
          GTIN: 4000050986428`);

  expect(lines).toEqual([
    'Trennblätter A4 | 20 unit x 9.90 = 198.00',
    'Joghurt Banane | 50 unit x 5.50 = 275.00',
  ]);
});

it('keeps the description of an unshipped item from its neighbours', async () => {
  const lines = await readLineSummaries(`
    Description                 Ord   Shp   Price   Amount
    Sanitiser spray, ready to     2     2    3.00     6.00
    use
    Heavy duty oven and grill     1     0   15.00
    degreaser
    Mop head                      4     4    2.00     8.00`);

  expect(lines).toEqual([
    'Sanitiser spray, ready to use | 2 unit x 3.00 = 6.00',
    'Mop head | 4 unit x 2.00 = 8.00',
  ]);
});

it('takes text under Goods for the description, and not the reason for a credit', async () => {
  const lines = await readLineSummaries(`
    Goods      Reason            Qty   Price   Credit
    Burrata    Short dated         2   17.60    35.20
    Lemonade   Picking error       1   21.36    21.36`);

  expect(lines).toEqual(['Burrata | 2 unit x 17.60 = 35.20', 'Lemonade | 1 unit x 21.36 = 21.36']);
});

it('separates a size that touches the description', async () => {
  const lines = await readLineSummaries(`
    QTY     SIZE        DESCRIPTION     PRICE   AMOUNT
      2    24 OZ DRINK MIX LEMONADE     35.95    71.90
      1    20 LB OKRA BREADED           31.95    31.95`);

  expect(lines).toEqual([
    'DRINK MIX LEMONADE | 2 unit x 35.95 = 71.90',
    'OKRA BREADED | 1 unit x 31.95 = 31.95',
  ]);
});

it('starts a description at its position number', async () => {
  const lines = await readLineSummaries(`
    Pos.  Artikel           Menge    Preis    Gesamt
    1     Rinderfilet       3 Stk
          Argentinien    6,420 kg    39,90    256,16
    2     Butter           40 Stk     2,10     84,00`);

  expect(lines).toEqual([
    'Rinderfilet Argentinien | 6.42 kg x 39.90 = 256.16',
    'Butter | 40 unit x 2.10 = 84.00',
  ]);
});

it('joins a name that wraps above the factors of a receipt', async () => {
  const lines = await readLineSummaries(`
    Flour 25kg                    21.15
    Beef sirloin, dry aged and
    vacuum packed
      2.111 kg x 28.69            60.56
    Total                         81.71`);

  expect(lines).toEqual([
    'Flour 25kg | 1 unit x 21.15 = 21.15',
    'Beef sirloin, dry aged and vacuum packed | 2.111 kg x 28.69 = 60.56',
  ]);
});

it('joins a name that wraps onto its total after the factors of the previous item', async () => {
  const lines = await readLineSummaries(`
    Sourdough loaf                 5.50
      2 x 2.75
    Beef sirloin, dry aged and
    vacuum packed                 60.56
      2.111 kg x 28.69
    Total                         66.06`);

  expect(lines).toEqual([
    'Sourdough loaf | 2 unit x 2.75 = 5.50',
    'Beef sirloin, dry aged and vacuum packed | 2.111 kg x 28.69 = 60.56',
  ]);
});

it('takes the name above a row whose only word is NET', async () => {
  const lines = await readLineSummaries(`
    Red peppers
      0.745 kg NET @ 7.90/kg     5.89
    Baking paper                 5.50
    TOTAL                       11.39`);

  expect(lines).toEqual(['Red peppers | 0.745 kg x 7.90 = 5.89', 'Baking paper | 1 unit x 5.50 = 5.50']);
});

it('takes the name above a row that holds a lot number and the amounts', async () => {
  const lines = await readLineSummaries(`
    Désignation       Poids    P.U.   Montant
    ENTRECOTE
    Lot 414187        6,340   24,90    157,87
    MAGRET
    Lot 518916        4,265   18,60     79,33`);

  expect(lines).toEqual(['ENTRECOTE | 6.34 kg x 24.90 = 157.87', 'MAGRET | 4.265 kg x 18.60 = 79.33']);
});

it('keeps a container that names a deposit', async () => {
  const lines = await readLineSummaries(`
    QTY DESCRIPTION      PRICE      EXT
      2 PIER LAGER      139.00   278.00
      3 KEG DEPOSIT      30.00    90.00`);

  expect(lines).toEqual(['PIER LAGER | 2 unit x 139.00 = 278.00', 'KEG DEPOSIT | 3 unit x 30.00 = 90.00']);
});
