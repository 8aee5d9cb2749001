import {createRequire} from 'node:module';
import path from 'node:path';
import {createCanvas, type Canvas} from '@napi-rs/canvas';
import {getDocument} from 'pdfjs-dist/legacy/build/pdf.mjs';

const pdfjsDirectory = path.dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'));

/** Draws each page at scale pixels per point, with the fonts of pdfjs-dist and none of the system's. */
export async function rasterizePdf(pdf: Uint8Array, scale: number): Promise<Canvas[]> {
  const loadingTask = getDocument({
    data: new Uint8Array(pdf),
    standardFontDataUrl: `${pdfjsDirectory}/standard_fonts/`,
    useSystemFonts: false,
  });
  try {
    const document = await loadingTask.promise;
    const canvases: Canvas[] = [];
    for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber++) {
      const page = await document.getPage(pageNumber);
      const viewport = page.getViewport({scale});
      const canvas = createCanvas(Math.round(viewport.width), Math.round(viewport.height));
      await page.render({canvas, viewport}).promise;
      canvases.push(canvas);
    }
    return canvases;
  } finally {
    await loadingTask.destroy();
  }
}
