import { blacken, createBitmap } from '../dots/bitmap.js';

const CURVE_STEPS = 4;
const SCANS_PER_DOT = 3;
// Well under half: thermal paper loses strokes that are one dot wide, such as the joins between Arabic letters.
const INK_THRESHOLD = 0.3 * SCANS_PER_DOT;

/** A TrueType path as straight edges `[x0, y0, x1, y1]`, in dots, with y pointing down. */
function flatten(commands, scale) {
  const edges = [];
  let start;
  let pen;
  const lineTo = (x, y) => {
    if (y !== pen[1]) edges.push([pen[0], pen[1], x, y]);
    pen = [x, y];
  };
  for (const { command, args } of commands) {
    const [x, y, endX, endY] = args.map((value, index) => value * (index % 2 ? -scale : scale));
    if (command === 'moveTo') start = pen = [x, y];
    else if (command === 'lineTo') lineTo(x, y);
    else if (command === 'closePath') lineTo(start[0], start[1]);
    else {
      const [fromX, fromY] = pen;
      for (let step = 1; step <= CURVE_STEPS; step += 1) {
        const t = step / CURVE_STEPS;
        const u = 1 - t;
        lineTo(u * u * fromX + 2 * u * t * x + t * t * endX, u * u * fromY + 2 * u * t * y + t * t * endY);
      }
    }
  }
  return edges;
}

function boundsOf(edges) {
  const xs = edges.flatMap((edge) => [edge[0], edge[2]]);
  const ys = edges.flatMap((edge) => [edge[1], edge[3]]);
  const left = Math.floor(Math.min(...xs));
  const top = Math.floor(Math.min(...ys));
  return { left, top, width: Math.ceil(Math.max(...xs)) - left, height: Math.ceil(Math.max(...ys)) - top };
}

function crossingsByScan(edges, { left, top, height }) {
  const scans = Array.from({ length: height * SCANS_PER_DOT }, () => []);
  for (const [x0, y0, x1, y1] of edges) {
    const end = (Math.max(y0, y1) - top) * SCANS_PER_DOT - 0.5;
    for (let scan = Math.ceil((Math.min(y0, y1) - top) * SCANS_PER_DOT - 0.5); scan < end; scan += 1) {
      const y = top + (scan + 0.5) / SCANS_PER_DOT;
      scans[scan].push({ x: x0 + ((y - y0) * (x1 - x0)) / (y1 - y0) - left, turn: y1 > y0 ? 1 : -1 });
    }
  }
  return scans;
}

function addInk(ink, crossings) {
  crossings.sort((a, b) => a.x - b.x);
  let winding = 0;
  for (let index = 0; index < crossings.length - 1; index += 1) {
    winding += crossings[index].turn;
    if (winding === 0) continue;
    const from = crossings[index].x;
    const to = crossings[index + 1].x;
    for (let x = Math.floor(from); x < to; x += 1) ink[x] += Math.min(to, x + 1) - Math.max(from, x);
  }
}

/** Fills a glyph's outline. `left` and `top` place the result against the pen on the baseline. */
export function fillOutline(commands, scale) {
  const edges = flatten(commands, scale);
  if (edges.length === 0) return { ...createBitmap(0, 0), left: 0, top: 0 };
  const bounds = boundsOf(edges);
  const bitmap = createBitmap(bounds.width, bounds.height);
  const scans = crossingsByScan(edges, bounds);
  const ink = new Float64Array(bounds.width);
  for (let y = 0; y < bounds.height; y += 1) {
    ink.fill(0);
    for (let scan = 0; scan < SCANS_PER_DOT; scan += 1) addInk(ink, scans[y * SCANS_PER_DOT + scan]);
    for (let x = 0; x < bounds.width; x += 1) if (ink[x] >= INK_THRESHOLD) blacken(bitmap, x, y);
  }
  return { ...bitmap, left: bounds.left, top: bounds.top };
}
