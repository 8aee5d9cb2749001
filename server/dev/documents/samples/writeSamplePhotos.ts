import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {addDays} from '../dates.ts';
import {renderPhotos} from '../renderImages.ts';
import {renderInvoicePdf} from '../renderInvoice.ts';
import {renderListingPdf} from '../renderListing.ts';
import {createProduceInvoice, createWholesaleInvoice, MENU} from './sampleDocuments.ts';

/** Writes the photos that the stub camera offers, dated up to today (YYYY-MM-DD). Returns their paths. */
export async function writeSamplePhotos(outputDirectory: string, today: string): Promise<string[]> {
  const pdfsByFileName = {
    '1-produce-invoice.jpg': await renderInvoicePdf(
      createProduceInvoice('HF-10412', addDays(today, -7), '2.00'),
    ),
    '2-produce-invoice-later.jpg': await renderInvoicePdf(createProduceInvoice('HF-10468', today, '2.10')),
    '3-wholesale-invoice.jpg': await renderInvoicePdf(createWholesaleInvoice(addDays(today, -2)), {
      accentColor: '#1f3a68',
      supplierPosition: 'besideLogo',
      fieldArrangement: 'grid',
      dateFormat: 'shortMonth',
      ruling: 'stripes',
      columns: [
        'itemCode',
        'description',
        'packSize',
        'quantity',
        'unit',
        'unitPrice',
        'taxRate',
        'lineTotal',
      ],
    }),
    '4-menu.jpg': await renderListingPdf(MENU, {fontFamily: 'serif', fontSize: 15, accentColor: '#7a2e1d'}),
  };
  await mkdir(outputDirectory, {recursive: true});
  return Promise.all(
    Object.entries(pdfsByFileName).map(async ([fileName, pdf]) => {
      const filePath = path.join(outputDirectory, fileName);
      const [photo] = await renderPhotos(pdf);
      if (!photo) throw new Error(`the PDF of ${fileName} has no page`);
      await writeFile(filePath, photo);
      return filePath;
    }),
  );
}
