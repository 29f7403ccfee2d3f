// A document is a list of blocks, top to bottom. Sizes are in dots on 80 mm paper, and "start" follows the language.

export const SIZE = { small: 22, body: 26, large: 34, huge: 52 };

/** A cell is `{text, grow?, align?, minEm?}`, and exactly one grows. `style` is `{size?, bold?, inverse?}`. */
export const row = (cells, style) => ({ size: SIZE.body, ...style, cells });

export const text = (content, style) => content && row([{ text: content, grow: true }], style);

export const centered = (content, style) =>
  content && row([{ text: content, grow: true, align: 'center' }], style);

/** Numbers and dates get a cell of their own, where Arabic beside them cannot reorder them. */
export const pair = (label, value, style) =>
  value &&
  row(
    [
      { text: label, grow: true },
      { text: value, align: 'end' },
    ],
    style,
  );

export const banner = (content, size = SIZE.large) => centered(content, { size, bold: true, inverse: true });
export const rule = (kind = 'dashed') => ({ rule: kind, height: 20 });
export const gap = (height = 10) => ({ height });

/** Lets layouts nest lists and leave blocks out with `condition && block`. */
export const compose = (...blocks) => blocks.flat(Infinity).filter(Boolean);
