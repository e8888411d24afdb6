import { TRANSPARENT, describeElement, listAncestors } from './elements';

const MIN_CONTRAST_RATIO = 4.5;
const WHITE = [255, 255, 255];

/** Draws the computed `cssColor` of `element` over the opaque channels of `backdrop`. */
function blendColor(backdrop, cssColor, element) {
  if (!cssColor.startsWith('rgb')) {
    return backdrop;
  }
  const [red, green, blue, colorAlpha = 1] = cssColor.match(/[\d.]+/g).map(Number);
  const alpha = listAncestors(element).reduce(
    (product, ancestor) => product * getComputedStyle(ancestor).opacity,
    colorAlpha,
  );
  return [red, green, blue].map(
    (channel, index) => channel * alpha + backdrop[index] * (1 - alpha),
  );
}

/** Returns `element` and what is drawn behind it, front to back. */
function listLayers(element) {
  const { x, y, width, height } = element.getBoundingClientRect();
  const hitElements = document.elementsFromPoint(x + width / 2, y + height / 2);
  const index = hitElements.indexOf(element);
  // A hit test misses text that is scrolled out of view.
  return index < 0 ? listAncestors(element) : hitElements.slice(index);
}

function calculateBackgroundColor(element) {
  return listLayers(element).reduceRight((backdrop, layer) => {
    const { backgroundColor, fill } = getComputedStyle(layer);
    return blendColor(
      backdrop,
      layer instanceof SVGGeometryElement ? fill : backgroundColor,
      layer,
    );
  }, WHITE);
}

function getTextColor(element) {
  const pseudoElement = element.matches(':placeholder-shown') ? '::placeholder' : null;
  const { color, fill } = getComputedStyle(element, pseudoElement);
  return element instanceof SVGElement ? fill : color;
}

/** Relative luminance as WCAG 2 defines it. */
function calculateLuminance(channels) {
  const [red, green, blue] = channels
    .map(channel => channel / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

export function findContrastProblem(element) {
  // A transparent input receives the keys for a field that draws its own characters.
  const isTransparentInput = element.matches('input') && getTextColor(element) === TRANSPARENT;
  if (isTransparentInput || element.closest('[aria-disabled="true"], :disabled')) {
    return null;
  }
  const backgroundColor = calculateBackgroundColor(element);
  const textColor = blendColor(backgroundColor, getTextColor(element), element);
  const luminances = [backgroundColor, textColor].map(calculateLuminance);
  const ratio = (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
  return ratio < MIN_CONTRAST_RATIO
    ? `contrast ${ratio.toFixed(2)}:1: ${describeElement(element)}`
    : null;
}
