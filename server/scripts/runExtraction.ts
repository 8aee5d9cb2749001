import {EXTRACTION_TIMEOUT_MS} from '../src/domain/limits.ts';
import type {ProcessExtractor} from '../src/extraction/createExtractor.ts';
import type {ExtractionResult} from '../src/extraction/types.ts';

export interface TimedResult {
  result: ExtractionResult;
  /** Excludes loading the models. */
  durationMs: number;
}

/** Extracts one document as the worker does, with no hints but today's date. */
export async function runExtraction(extractor: ProcessExtractor, files: Uint8Array[]): Promise<TimedResult> {
  await extractor.waitUntilReady();
  const hints = {today: new Date().toISOString().slice(0, 10)};
  const startTime = performance.now();
  const result = await extractor.extractInvoice(files, hints, AbortSignal.timeout(EXTRACTION_TIMEOUT_MS));
  return {result, durationMs: Math.round(performance.now() - startTime)};
}
