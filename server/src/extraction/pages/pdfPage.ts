import {createCanvas} from '@napi-rs/canvas';
import {Util, type PageViewport, type PDFPageProxy} from 'pdfjs-dist/legacy/build/pdf.mjs';
import sharp from 'sharp';
import {readRasterImage, type RasterImage} from './rasterImage.ts';
import {findUprightRotation, mergeTextRuns, type TextRun} from './textLayer.ts';
import type {PageText} from './types.ts';

type TextContent = Awaited<ReturnType<PDFPageProxy['getTextContent']>>;

export function getViewport(page: PDFPageProxy, pixelCount: number, rotationDegrees = 0): PageViewport {
  const {width, height} = page.getViewport({scale: 1});
  return page.getViewport({
    scale: Math.sqrt(pixelCount / (width * height)),
    rotation: page.rotate + rotationDegrees,
  });
}

function getTextRuns({items}: TextContent, viewport: PageViewport): TextRun[] {
  return items
    .filter(item => 'str' in item)
    .map(item => {
      const [a, b, c, d, x, y] = Util.transform(viewport.transform, item.transform);
      return {
        text: item.str,
        origin: {x, y},
        angle: Math.atan2(b, a),
        length: item.width * viewport.scale,
        fontSize: Math.hypot(c, d),
      };
    });
}

export async function readTextLayer(
  page: PDFPageProxy,
  pixelCount: number,
): Promise<{text: PageText; viewport: PageViewport}> {
  const content = await page.getTextContent();
  const viewport = getViewport(
    page,
    pixelCount,
    findUprightRotation(getTextRuns(content, getViewport(page, pixelCount))),
  );
  const boxes = mergeTextRuns(getTextRuns(content, viewport));
  return {
    text: {source: 'textLayer', width: Math.ceil(viewport.width), height: Math.ceil(viewport.height), boxes},
    viewport,
  };
}

export async function renderPage(page: PDFPageProxy, viewport: PageViewport): Promise<RasterImage> {
  const canvas = createCanvas(Math.ceil(viewport.width), Math.ceil(viewport.height));
  await page.render({canvas, viewport}).promise;
  return readRasterImage(
    sharp(canvas.data(), {raw: {width: canvas.width, height: canvas.height, channels: 4}}).removeAlpha(),
  );
}
