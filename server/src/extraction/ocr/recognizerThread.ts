import {parentPort, workerData} from 'node:worker_threads';
import {CHANNEL_COUNT, type RasterImage} from '../pages/rasterImage.ts';
import type {Alphabet} from './alphabet.ts';
import {decodeText} from './decodeText.ts';
import {insertSpaces} from './insertSpaces.ts';
import {loadModel} from './loadModel.ts';
import {resolveHomoglyphs} from './resolveHomoglyphs.ts';

export interface RecognizerThreadData {
  model: Uint8Array;
  alphabet: Alphabet;
}

/** The recogniser takes BGR planes with values from -1 to 1. */
function createInput({data, width, height}: RasterImage): Float32Array {
  const pixelCount = width * height;
  const input = new Float32Array(CHANNEL_COUNT * pixelCount);
  for (let plane = 0; plane < CHANNEL_COUNT; plane++) {
    for (let index = 0; index < pixelCount; index++) {
      input[plane * pixelCount + index] = (data[(index + 1) * CHANNEL_COUNT - 1 - plane] ?? 0) / 127.5 - 1;
    }
  }
  return input;
}

const {model, alphabet}: RecognizerThreadData = workerData;
const runRecognizer = await loadModel(model, 1);
parentPort?.on('message', async (crop: RasterImage) => {
  const probabilities = await runRecognizer(createInput(crop), crop.width, crop.height);
  parentPort?.postMessage(resolveHomoglyphs(insertSpaces(decodeText(probabilities, alphabet), crop)));
});
parentPort?.postMessage('ready');
