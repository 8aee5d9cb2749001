import {CHANNEL_COUNT, type RasterImage} from '../pages/rasterImage.ts';

/** One plane of a model's input: a channel of the image, and the model's value for each of its 256 levels. */
export interface InputPlane {
  channel: number;
  levels: Float32Array;
}

/** `mean` and `deviation` are for values from 0 to 1. */
export function createInputPlane(channel: number, mean: number, deviation: number): InputPlane {
  return {channel, levels: Float32Array.from({length: 256}, (_, level) => (level / 255 - mean) / deviation)};
}

/** Returns the normalised image in CHW layout. */
export function createModelInput({data, width, height}: RasterImage, planes: InputPlane[]): Float32Array {
  const pixelCount = width * height;
  const input = new Float32Array(planes.length * pixelCount);
  let inputIndex = 0;
  for (const {channel, levels} of planes) {
    for (let index = 0; index < pixelCount; index++)
      input[inputIndex++] = levels[data[index * CHANNEL_COUNT + channel] ?? 0] ?? 0;
  }
  return input;
}
