import { banner, text } from './documents/blocks.js';
import { DISH, labelsBlocks, ticketBlocks } from './documents/kitchen.js';
import { cashSummaryBlocks, testPageBlocks } from './documents/office.js';
import { billBlocks, receiptBlocks, refundBlocks } from './documents/sale.js';
import { wordingFor } from './documents/wording.js';
import { DOTS_PER_MM } from './dots/bitmap.js';
import { clipBlocks, drawBlocks, heightOf, measureBlocks } from './dots/page.js';
import { protocolOf } from './protocols/index.js';
import { openTypeface } from './text/typeface.js';

const LAYOUTS = {
  receipt: receiptBlocks,
  bill: billBlocks,
  refund: refundBlocks,
  ticket: ticketBlocks,
  cashSummary: cashSummaryBlocks,
  testPage: testPageBlocks,
};
const NARROW_PAPER = { widthDots: 384, scale: 0.85 };
const LABEL_SCALES = [1.2, 1, 0.9, 0.8, 0.7, 0.6, 0.5];
const DEFAULT_LABEL = { labelWidthMm: 50, labelHeightMm: 30 };

function labelSize(printer) {
  const { labelWidthMm, labelHeightMm } = printer.role === 'label' ? printer : DEFAULT_LABEL;
  const headDots = printer.protocol === 'tspl' ? Infinity : printer.widthDots;
  return {
    widthDots: Math.min(labelWidthMm * DOTS_PER_MM, headDots),
    heightDots: labelHeightMm * DOTS_PER_MM,
  };
}

/** Draws documents (see documents/index.js) as dots. `fonts` holds the bytes of two TrueType files. */
export function createRenderer(fonts) {
  const typefaces = { regular: openTypeface(fonts.regular), bold: openTypeface(fonts.bold) };

  function drawOnRoll(blocks, { widthDots }, rtl) {
    const scale = widthDots <= NARROW_PAPER.widthDots ? NARROW_PAPER.scale : 1;
    return drawBlocks(measureBlocks(blocks, typefaces, { widthDots, scale }), { widthDots, rtl });
  }

  function drawOnLabel(blocks, printer, rtl) {
    const size = labelSize(printer);
    const measure = (list, scale) => measureBlocks(list, typefaces, { ...size, scale });
    const fits = (measured) => heightOf(measured) <= size.heightDots;
    for (const scale of LABEL_SCALES) {
      const measured = measure(blocks, scale);
      if (fits(measured)) return drawBlocks(measured, { ...size, rtl });
    }
    // Smaller print could not be read, so the label shows that it has left something out.
    const smallest = LABEL_SCALES.at(-1);
    const cutMark = measure([banner('• • •', 26)], smallest);
    const kept = clipBlocks(measure(blocks, smallest), size.heightDots - heightOf(cutMark));
    return drawBlocks([...kept, ...cutMark], { ...size, rtl });
  }

  /** One bitmap for each piece of paper. A printer with no language of its own follows the document's. */
  function render(document, printer) {
    const language = printer.language ?? document.language;
    const wording = wordingFor(document, language);
    const rtl = language === 'ar';
    if (document.kind === 'labels') {
      return labelsBlocks(document, wording).map((blocks) => drawOnLabel(blocks, printer, rtl));
    }
    const draw = printer.role === 'label' && document.kind === 'testPage' ? drawOnLabel : drawOnRoll;
    return [draw(LAYOUTS[document.kind](document, wording), printer, rtl)];
  }

  return {
    render,
    encode: (document, printer) => protocolOf(printer).encode(render(document, printer), printer),

    /** Draws a name as this printer will need it, for the sake of the caches. */
    prepareName: (name, printer) => drawOnRoll([text(name, printer.role === 'kitchen' ? DISH : {})], printer),
  };
}
