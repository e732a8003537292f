import { PixelRatio, Platform } from 'react-native';

const IN_BROWSER = Platform.OS === 'web';
const ROOT_FONT_SIZE = 16;

const family = (name) => (IN_BROWSER ? `${name}, system-ui, sans-serif` : name);
export const TYPEFACE = { regular: family('DMSansRegular'), bold: family('DMSansBold') };

// Read once: asking a browser for a style while it draws makes it stop and work them all out.
const WEB_TEXT_SCALE =
  IN_BROWSER &&
  parseFloat(globalThis.getComputedStyle(globalThis.document.documentElement).fontSize) /
    ROOT_FONT_SIZE;

/** How far the user has enlarged text. */
export const textScale = () => WEB_TEXT_SCALE || PixelRatio.getFontScale();

/** Whether text is so large that things side by side must be stacked. */
export const hasLargeText = () => textScale() > 1.4;

// A browser's text size setting moves rem, and leaves px alone.
const scalable = (size, maxScale) => {
  if (!IN_BROWSER) return size;
  const rem = `${size / ROOT_FONT_SIZE}rem`;
  return maxScale ? `min(${rem}, ${size * maxScale}px)` : rem;
};

const variant = (size, lineHeight, weight, maxScale) => ({
  maxScale,
  style: {
    fontFamily: TYPEFACE[weight],
    fontSize: scalable(size, maxScale),
    lineHeight: scalable(lineHeight, maxScale),
  },
});

export const TYPE_SCALE = {
  hero: variant(52, 60, 'bold', 1.4),
  title: variant(22, 28, 'bold', 1.6),
  heading: variant(16, 22, 'bold'),
  large: variant(16, 24, 'regular'),
  body: variant(14, 20, 'regular'),
  strong: variant(14, 20, 'bold'),
  meta: variant(12, 16, 'regular'),
  label: variant(12, 16, 'bold'),
  // For bars and banners that do not scroll. They grow less, to leave the content room.
  control: variant(14, 20, 'bold', 1.3),
  banner: variant(14, 20, 'regular', 1.15),
  // In a fifth or a seventh of the screen's width, these cannot grow far.
  compact: variant(12, 16, 'regular', 1.05),
  compactBold: variant(12, 16, 'bold', 1.05),
  tight: variant(16, 22, 'bold', 1.4),
};
