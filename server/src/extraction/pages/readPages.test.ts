import {expect, it} from 'vitest';
import {drawPdf} from '../../../test/support/documents.ts';
import {readPages} from './readPages.ts';

const SENTENCE = 'Payment is due within thirty days of delivery';
const stubOcrEngine = {readPage: async image => ({image, boxes: []})};

async function readPage(draw) {
  const [page] = await readPages([await drawPdf(draw)], stubOcrEngine);
  return page.text;
}

/** Returns the texts that `draw` adds to a page that already has a usable text layer. */
async function readTexts(draw) {
  const {boxes} = await readPage(document => draw(document.text(SENTENCE, 50, 700)));
  return boxes.map(box => box.text).filter(text => text !== SENTENCE);
}

it('keeps letter-spaced words whole', async () => {
  expect(
    await readTexts(document => document.text('DATE 31/07/2026', 50, 50, {characterSpacing: 2})),
  ).toEqual(['DATE 31/07/2026']);
});

it('joins words that are drawn separately, in any order', async () => {
  expect(await readTexts(document => document.text('onions', 76, 50).text('Red', 50, 50))).toEqual([
    'Red onions',
  ]);
});

it('splits columns that are padded with spaces', async () => {
  expect(await readTexts(document => document.font('Courier').text('Red onions   5', 50, 50))).toEqual([
    'Red onions',
    '5',
  ]);
});

it('reads overprinted text once', async () => {
  expect(await readTexts(document => document.text('Total due', 50, 50).text('Total due', 50.3, 50))).toEqual(
    ['Total due'],
  );
});

it('leaves out text that lies outside the page', async () => {
  expect(await readTexts(document => document.text('Draft', -200, 50, {lineBreak: false}))).toEqual([]);
});

it('keeps a hyphen at the end of a line', async () => {
  expect(await readTexts(document => document.text('Sun-\ndried', 50, 50))).toEqual(['Sun-', 'dried']);
});

it('reads the value of a form field', async () => {
  const texts = await readTexts(document =>
    document.initForm().formText('total', 50, 50, 100, 20, {value: '21.00', fontSize: 10}),
  );

  expect(texts).toEqual(['21.00']);
});

it('keeps the words of slanted text whole', async () => {
  expect(await readTexts(document => document.text('Whole milk 12.50', 50, 50, {oblique: 22}))).toEqual([
    'Whole milk 12.50',
  ]);
});

it('keeps the size of a page that has a link and an inherited MediaBox', async () => {
  const {width, height} = await readPage(document => {
    document.text(SENTENCE).link(50, 50, 100, 20, 'https://supplier.example');
    const page = document.page.dictionary.data;
    page.Parent.data.MediaBox = page.MediaBox;
    delete page.MediaBox;
  });

  expect(height / width).toBeCloseTo(Math.SQRT2);
});

it('gives each character the position of its glyph', async () => {
  const {boxes} = await readPage(document => document.text('iiiW', 50, 50).text(SENTENCE, 50, 700));

  expect(boxes[0].characterPositions[2]).toBeCloseTo((2.5 * 222) / (3 * 222 + 944));
});

it('turns a page upright whose text runs sideways', async () => {
  const page = await readPage(document => document.rotate(90, {origin: [300, 300]}).text(SENTENCE, 100, 100));

  const [topLeft, topRight] = page.boxes[0].corners;
  expect(page.width).toBeGreaterThan(page.height);
  expect(Math.atan2(topRight.y - topLeft.y, topRight.x - topLeft.x)).toBeCloseTo(0);
});

it('keeps the spaces of an upside-down page whose words are drawn in parts', async () => {
  const {boxes} = await readPage(document => {
    document
      .rotate(180, {origin: [300, 400]})
      .font('Courier')
      .fontSize(10)
      .text(SENTENCE, 50, 700);
    document
      .text('R', 50, 50)
      .text('e', 56, 50)
      .text('d ', 62, 50, {lineBreak: false})
      .text('onions', 74, 50);
  });

  expect(boxes[0].text).toBe('Red onions');
});

it.each([
  ['a short stamp', document => document.text('RECEIVED')],
  ["a scanner's invisible text", document => document.addContent('3 Tr').text(SENTENCE)],
])('uses OCR when the text layer is only %s', async (_description, draw) => {
  expect((await readPage(draw)).source).toBe('ocr');
});
