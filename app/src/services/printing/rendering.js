// Loaded on demand: the shaper is large, and a shop without printers may never need it.
import { DOTS_PER_MM } from '@cloud-pos/printing/dots/bitmap';
import { imageUri } from '@cloud-pos/printing/dots/imageUri';
import { createRenderer } from '@cloud-pos/printing/renderer';
import { warmUpSteps } from '@cloud-pos/printing/warmUp';

const pageImage = (page) =>
  `<img alt="" src="${imageUri(page)}" style="display:block;width:${page.width / DOTS_PER_MM}mm;max-width:100%;margin:0 auto 8mm">`;

export function openRendering(fonts) {
  const renderer = createRenderer(fonts);
  return {
    encode: renderer.encode,
    warmUpSteps: (menu, language) => warmUpSteps(renderer, menu, language),

    picture(document, printer) {
      const [page] = renderer.render(document, printer);
      return { uri: imageUri(page), width: page.width, height: page.height };
    },

    html: (documents, printer) =>
      `<!doctype html><meta charset="utf-8"><style>@page{margin:4mm}body{margin:0}</style>${documents
        .flatMap((document) => renderer.render(document, printer))
        .map(pageImage)
        .join('')}`,
  };
}
