import sharp from 'sharp';
import type {ExtractionRequest} from './createExtractor.ts';
import {serveRequests} from './isolation/serveRequests.ts';
import {createOcrEngine} from './ocr/createOcrEngine.ts';
import {runPipeline} from './runPipeline.ts';

/** Far above the needs of any ordinary document; it stops decompression bombs. */
const MAX_RESIDENT_BYTES = 3 * 2 ** 30;

// No image is processed twice, so the libvips cache would only hold memory.
sharp.cache(false);
const ocrEngine = await createOcrEngine();
serveRequests(
  ({files, hints}: ExtractionRequest) => runPipeline(files, hints, ocrEngine),
  MAX_RESIDENT_BYTES,
);
