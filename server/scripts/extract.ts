import {existsSync} from 'node:fs';
import {createExtractor} from '../src/extraction/createExtractor.ts';
import {readDocumentFiles, resolveArgumentPath} from './readDocumentFiles.ts';
import {runExtraction} from './runExtraction.ts';

const USAGE = `Usage: npm run --silent --prefix server extract -- DOCUMENT...
A DOCUMENT is a file, or a directory whose files, in name order, are the pages of one invoice.
Prints one JSON object a line.`;

const EMPTY_INVOICE = {
  supplierName: null,
  number: null,
  date: null,
  currency: null,
  subtotal: null,
  tax: null,
  total: null,
  lines: [],
};

const sources = process.argv.slice(2);
const missingSource = sources.find(source => !existsSync(resolveArgumentPath(source)));
if (sources.length === 0 || missingSource !== undefined) {
  console.error(missingSource === undefined ? USAGE : `DOCUMENT ${missingSource} does not exist\n${USAGE}`);
  process.exit(2);
}

const extractor = createExtractor();
for (const source of sources) {
  const {result, durationMs} = await runExtraction(
    extractor,
    await readDocumentFiles(resolveArgumentPath(source)),
  );
  const details =
    result.status === 'review' ? result.invoice : {failureReason: result.failureReason, ...EMPTY_INVOICE};
  console.log(JSON.stringify({source, status: result.status, durationMs, ...details}));
}
await extractor.close();
