import {parentPort, workerData} from 'node:worker_threads';
import type {RasterImage} from '../pages/rasterImage.ts';
import type {Alphabet} from './alphabet.ts';
import {decodeText} from './decodeText.ts';
import {insertSpaces} from './insertSpaces.ts';
import {loadModel} from './loadModel.ts';
import {createInputPlane, createModelInput} from './modelInput.ts';
import {resolveHomoglyphs} from './resolveHomoglyphs.ts';

export interface RecognizerThreadData {
  model: Uint8Array;
  alphabet: Alphabet;
}

/** The recogniser takes BGR planes with values from -1 to 1. */
const INPUT_PLANES = [2, 1, 0].map(channel => createInputPlane(channel, 0.5, 0.5));

const {model, alphabet}: RecognizerThreadData = workerData;
const runRecognizer = await loadModel(model, 1);
parentPort?.on('message', async (crop: RasterImage) => {
  const probabilities = await runRecognizer(createModelInput(crop, INPUT_PLANES), crop.width, crop.height);
  parentPort?.postMessage(resolveHomoglyphs(insertSpaces(decodeText(probabilities, alphabet), crop)));
});
parentPort?.postMessage('ready');
