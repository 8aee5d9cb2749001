import {queryOptionalRow, queryRows, type Database} from '../../db/query.ts';
import type {PageImage} from '../../extraction/types.ts';
import type {FileResult} from '../../http/responses.ts';
import type {Invoice} from '../invoices/schemas.ts';
import type {InvoiceKey} from '../invoices/types.ts';
import type {UploadedFile} from './upload.ts';

export async function insertFiles(db: Database, key: InvoiceKey, files: UploadedFile[]): Promise<void> {
  // One statement per file: pg sends a Buffer as binary, but an array of Buffers as hexadecimal text.
  for (const [index, {mimeType, pageCount, content}] of files.entries()) {
    await db.query(
      `INSERT INTO invoice_files (business_id, invoice_id, file_number, mime_type, page_count, content)
       VALUES ($1, $2, $3, $4, $5, $6)`,
      [key.businessId, key.invoiceId, index + 1, mimeType, pageCount, content],
    );
  }
}

export async function upsertPageImages(db: Database, key: InvoiceKey, images: PageImage[]): Promise<void> {
  for (const [index, {width, height, content}] of images.entries()) {
    await db.query(
      `INSERT INTO invoice_pages (business_id, invoice_id, page_number, width, height, content)
       VALUES ($1, $2, $3, $4, $5, $6)
       ON CONFLICT (business_id, invoice_id, page_number) DO UPDATE SET width = $4, height = $5, content = $6`,
      [key.businessId, key.invoiceId, index + 1, width, height, content],
    );
  }
}

export function selectFileMetadata(
  db: Database,
  {businessId, invoiceId}: InvoiceKey,
): Promise<(Invoice['files'][number] & {imageKey: string})[]> {
  return queryRows(
    db,
    `SELECT invoice_id || '/' || file_number AS image_key, file_number, mime_type, page_count
     FROM invoice_files WHERE business_id = $1 AND invoice_id = $2 ORDER BY file_number`,
    [businessId, invoiceId],
  );
}

export function selectPageMetadata(
  db: Database,
  {businessId, invoiceId}: InvoiceKey,
): Promise<Invoice['pages']> {
  return queryRows(
    db,
    `SELECT page_number, width, height FROM invoice_pages
     WHERE business_id = $1 AND invoice_id = $2 ORDER BY page_number`,
    [businessId, invoiceId],
  );
}

export async function selectFileContents(
  db: Database,
  {businessId, invoiceId}: InvoiceKey,
): Promise<Buffer[]> {
  const rows = await queryRows<{content: Buffer}>(
    db,
    'SELECT content FROM invoice_files WHERE business_id = $1 AND invoice_id = $2 ORDER BY file_number',
    [businessId, invoiceId],
  );
  return rows.map(row => row.content);
}

export function selectFile(db: Database, key: InvoiceKey, fileNumber: number): Promise<FileResult | null> {
  return queryOptionalRow(
    db,
    `SELECT mime_type AS content_type, content FROM invoice_files
     WHERE business_id = $1 AND invoice_id = $2 AND file_number = $3`,
    [key.businessId, key.invoiceId, fileNumber],
  );
}

export function selectPageImage(
  db: Database,
  key: InvoiceKey,
  pageNumber: number,
): Promise<FileResult | null> {
  return queryOptionalRow(
    db,
    `SELECT 'image/jpeg' AS content_type, content FROM invoice_pages
     WHERE business_id = $1 AND invoice_id = $2 AND page_number = $3`,
    [key.businessId, key.invoiceId, pageNumber],
  );
}
