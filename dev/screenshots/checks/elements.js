const CONTROL_ROLES = [
  'button',
  'checkbox',
  'combobox',
  'link',
  'menuitem',
  'option',
  'radio',
  'slider',
  'switch',
  'tab',
];
const ICON_GLYPH_PATTERN = /\p{Private_Use}/gu;

/** The computed value of the color `transparent`. */
export const TRANSPARENT = 'rgba(0, 0, 0, 0)';

/** Matches an element that has the role of a control. */
export const CONTROL_SELECTOR = [
  'a[href], button, input, select, textarea',
  ...CONTROL_ROLES.map(role => `[role="${role}"]`),
].join(', ');

export function removeIconGlyphs(text) {
  return text.replace(ICON_GLYPH_PATTERN, '').trim();
}

/** Returns the text that `element` draws itself, without that of its child elements. */
function getOwnText(element) {
  if (element.matches('input, textarea')) {
    return element.value || element.placeholder;
  }
  const textNodes = Array.from(element.childNodes).filter(node => node.nodeType === Node.TEXT_NODE);
  return removeIconGlyphs(textNodes.map(node => node.data).join(''));
}

export function describeElement(element) {
  const text = element.ariaLabel || removeIconGlyphs(element.textContent);
  const { x, y } = element.getBoundingClientRect();
  return text
    ? `"${text.slice(0, 40)}"`
    : `<${element.localName}> at ${Math.round(x)},${Math.round(y)}`;
}

/** Returns `element` and its ancestors, innermost first. */
export function listAncestors(element) {
  return element ? [element, ...listAncestors(element.parentElement)] : [];
}

/** Lists the rendered matches in the top sheet or dialog, or else on the screen. */
function listVisibleElements(selector) {
  const layer =
    Array.from(document.querySelectorAll('[aria-modal="true"]')).at(-1) ?? document.body;
  return Array.from(layer.querySelectorAll(selector)).filter(
    element =>
      element.checkVisibility({ opacityProperty: true, visibilityProperty: true }) &&
      !element.closest('[aria-hidden="true"]'),
  );
}

export function listControls() {
  // react-native-web gives tabindex 0 to every enabled Pressable.
  return listVisibleElements(
    `${CONTROL_SELECTOR}, [tabindex="0"]:not([role="none"], [role="presentation"])`,
  );
}

export function listTextElements() {
  return listVisibleElements('*').filter(getOwnText);
}
