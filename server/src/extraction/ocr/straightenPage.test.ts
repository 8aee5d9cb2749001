import {expect, it} from 'vitest';
import {straightenPage} from './straightenPage.ts';

const [WIDTH, HEIGHT] = [400, 600];
const CENTER = {x: 350, y: 50};

/** A white page with a black square at the centre of its only line. */
function createPage(angle) {
  const data = new Uint8Array(WIDTH * HEIGHT * 3).fill(255);
  for (let y = CENTER.y - 3; y < CENTER.y + 3; y++)
    data.fill(0, (y * WIDTH + CENTER.x - 3) * 3, (y * WIDTH + CENTER.x + 3) * 3);
  return {
    image: {data, width: WIDTH, height: HEIGHT},
    texts: [{rectangle: {center: CENTER, width: 80, height: 10, angle}, characters: []}],
  };
}

it.each([0.1, -0.1])('moves a line at %d radians together with its pixels', async angle => {
  const {image, texts} = await straightenPage(createPage(angle));

  const {center, angle: newAngle} = texts[0].rectangle;
  expect(newAngle).toBeCloseTo(0);
  expect(image.data[(Math.round(center.y) * image.width + Math.round(center.x)) * 3]).toBe(0);
});

it('leaves a nearly straight page unchanged', async () => {
  const page = createPage(0.01);

  expect(await straightenPage(page)).toBe(page);
});
