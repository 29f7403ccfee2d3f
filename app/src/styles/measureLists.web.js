// Takes the place of FlashList's measuring in browsers. On a hidden screen everything measures as nothing,
// and the list would then find room for every one of its rows, and keep them all.
import * as measuring from '@shopify/flash-list/dist/recyclerview/utils/measureLayout.web.js';

const isHidden = (element) => element.getClientRects().length === 0;

function keptWhileHidden(measure) {
  const lastSeen = new WeakMap();
  return (element, ...rest) => {
    if (!lastSeen.has(element) || !isHidden(element)) lastSeen.set(element, measure(element, ...rest));
    return { ...lastSeen.get(element) };
  };
}

export const { areDimensionsEqual, areDimensionsNotEqual, roundOffPixel } = measuring;
export const measureParentSize = keptWhileHidden(measuring.measureParentSize);
export const measureFirstChildLayout = keptWhileHidden(measuring.measureFirstChildLayout);

export const measureItemLayout = (item, known) =>
  known && isHidden(item)
    ? { x: 0, y: 0, width: known.width, height: known.height }
    : measuring.measureItemLayout(item, known);
