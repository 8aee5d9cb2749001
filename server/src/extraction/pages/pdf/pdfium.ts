import {readFile} from 'node:fs/promises';
import {createRequire} from 'node:module';
import {init, type WrappedPdfiumModule} from '@embedpdf/pdfium';
import type {Point} from '../types.ts';

/** PDFium's C API, compiled to WebAssembly. Handles and pointers are offsets into its memory. */
export type Pdfium = Omit<WrappedPdfiumModule, 'pdfium'> & {
  /** Emscripten's access to that memory. */
  runtime: WrappedPdfiumModule['pdfium'];
  outputPointer: number;
};

/** Holds the largest output of any call: a matrix of six floats. */
const OUTPUT_BYTE_COUNT = 24;

const compiledModule = await WebAssembly.compile(
  await readFile(createRequire(import.meta.url).resolve('@embedpdf/pdfium/pdfium.wasm')),
);

/** Each instance has its own memory, which is garbage-collected with it, so its handles need not be closed. */
export async function createPdfium(): Promise<Pdfium> {
  const {pdfium: runtime, ...functions} = await init({
    instantiateWasm(imports, receiveInstance) {
      void WebAssembly.instantiate(compiledModule, imports).then(receiveInstance);
      return undefined;
    },
  });
  functions.PDFiumExt_Init();
  return {...functions, runtime, outputPointer: runtime.wasmExports.malloc(OUTPUT_BYTE_COUNT)};
}

/** Calls a function that writes a struct of `count` floats to `pointer`. */
export function readFloats(
  {runtime, outputPointer}: Pdfium,
  count: number,
  writeOutput: (pointer: number) => void,
): Float32Array {
  writeOutput(outputPointer);
  return new Float32Array(runtime.HEAPU8.buffer, outputPointer, count).slice();
}

/** Calls a function that writes one double to each of its pointers. */
export function readPoint(
  {runtime, outputPointer}: Pdfium,
  writeOutput: (xPointer: number, yPointer: number) => void,
): Point {
  const yPointer = outputPointer + Float64Array.BYTES_PER_ELEMENT;
  writeOutput(outputPointer, yPointer);
  return {x: runtime.getValue(outputPointer, 'double'), y: runtime.getValue(yPointer, 'double')};
}
