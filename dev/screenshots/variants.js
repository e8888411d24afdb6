/** A small Android phone, an iPhone 14 and an iPhone 15 Pro Max, in points. */
const PHONES = [
  { width: 360, height: 640, topInset: 24, bottomInset: 24 },
  { width: 390, height: 844, topInset: 47, bottomInset: 34 },
  { width: 430, height: 932, topInset: 59, bottomInset: 34 },
];
const LARGE_TEXT_PARAMETERS = { fontScale: 1.3, longNames: true };

function buildVariant({ width, height, ...insets }, colorScheme, hasLargeText = false) {
  return {
    name: `${width}x${height}-${hasLargeText ? 'large-text' : colorScheme}`,
    viewport: { width, height },
    colorScheme,
    urlParameters: { ...insets, ...(hasLargeText && LARGE_TEXT_PARAMETERS) },
  };
}

const ALL_VARIANTS = PHONES.flatMap(phone => [
  buildVariant(phone, 'dark'),
  buildVariant(phone, 'light'),
  buildVariant(phone, 'dark', true),
]);

const QUICK_VARIANTS = ['390x844-dark', '390x844-light', '360x640-large-text'].map(name =>
  ALL_VARIANTS.find(variant => variant.name === name),
);

module.exports = { ALL_VARIANTS, QUICK_VARIANTS };
