import {randomUUID} from 'node:crypto';
import {buffer} from 'node:stream/consumers';
import PdfDocument from 'pdfkit';
import {describe, expect, it} from 'vitest';
import {createBusiness, getBody} from '../../../test/support/clients.ts';
import {PHOTO, uploadPhoto} from '../../../test/support/extraction.ts';
import {uploadPages} from '../../../test/support/invoices.ts';
import {MAX_FILE_BYTES} from '../../domain/limits.ts';

function createPdf(pageCount, options = {}) {
  const document = new PdfDocument({autoFirstPage: false, ...options});
  for (let index = 0; index < pageCount; index++) document.addPage();
  document.end();
  return buffer(document);
}

/** PHOTO with 20,000 × 20,000 pixels in its frame header. */
function createOversizedJpeg() {
  const content = Buffer.from(PHOTO);
  const frameOffset = content.indexOf(Buffer.from([0xff, 0xc0]));
  content.writeUInt16BE(20_000, frameOffset + 5);
  content.writeUInt16BE(20_000, frameOffset + 7);
  return content;
}

describe('an upload', () => {
  it('creates a processing invoice with the given id', async () => {
    const id = randomUUID();

    const invoice = await getBody(
      uploadPages(await createBusiness(), [PHOTO, await createPdf(4)]).field('id', id),
    );

    expect(invoice).toMatchObject({
      id,
      status: 'processing',
      files: [{mimeType: 'image/jpeg'}, {mimeType: 'application/pdf', pageCount: 4}],
    });
  });

  it('creates one invoice when it is replayed', async () => {
    const business = await createBusiness();
    const sendRequest = () => getBody(uploadPages(business, [PHOTO]).set('Idempotency-Key', 'key'));

    await Promise.all([sendRequest(), sendRequest()]);

    expect((await getBody(business.get('/invoices'))).items).toHaveLength(1);
  });

  it.each([
    ['a sixth file', 422, 'too_many_pages', async () => Array(6).fill(PHOTO)],
    ['a sixth page within a PDF', 422, 'too_many_pages', async () => [PHOTO, await createPdf(5)]],
    ['a file past 20 MB', 413, 'file_too_large', async () => [Buffer.alloc(MAX_FILE_BYTES + 1)]],
    ['an image past 100 megapixels', 413, 'too_many_pixels', async () => [createOversizedJpeg()]],
    ['a text file', 415, 'unsupported_file_type', async () => [Buffer.from('Invoice 104')]],
    ['a corrupt image', 422, 'unreadable_file', async () => [PHOTO.subarray(0, 30)]],
    ['a corrupt PDF', 422, 'unreadable_file', async () => [Buffer.from('%PDF-1.7\nbroken')]],
    ['an encrypted PDF', 422, 'encrypted_pdf', async () => [await createPdf(1, {userPassword: 'secret'})]],
  ])('with %s gets %i %s', async (_case, status, code, createFiles) => {
    const response = await uploadPages(await createBusiness(), await createFiles());

    expect(response.body).toMatchObject({status, code});
  });

  it('without a file is rejected', async () => {
    const response = await uploadPages(await createBusiness(), []).field('id', randomUUID());

    expect(response.body.errors).toMatchObject([{path: 'pages', code: 'required'}]);
  });

  it('with a truncated multipart body gets 400', async () => {
    const business = await createBusiness();

    const response = await business.post('/invoices', '--x\r\n').type('multipart/form-data; boundary=x');

    expect(response.body).toMatchObject({status: 400, code: 'malformed_request'});
  });
});

describe('an uploaded file', () => {
  it('is served unchanged while the invoice is processing', async () => {
    const business = await createBusiness();
    const {id} = await uploadPhoto(business);

    const response = await business.get(`/invoices/${id}/image/1`).expect('Content-Type', 'image/jpeg');

    expect(response.body).toEqual(PHOTO);
  });

  it.each(['0', '2', 'first'])('does not exist for n = %s', async n => {
    const business = await createBusiness();
    const {id} = await uploadPhoto(business);

    await business.get(`/invoices/${id}/image/${n}`).expect(404);
  });

  it('is not served to another business', async () => {
    const {id} = await uploadPhoto(await createBusiness());
    const other = await createBusiness();

    await other.get(`/invoices/${id}/image/1`).expect(404);
  });
});
