export const SPACE = { hair: 2, xs: 4, sm: 8, md: 12, gutter: 16, section: 24 };
export const RADIUS = { chip: 12, card: 16, sheet: 24, pill: 999 };
export const TOUCH_TARGET = 44;
/** On a wide screen the app stays one readable column. */
export const COLUMN_WIDTH = 640;
/** On a narrower screen, words that share a row with controls take their short form. */
export const ROOMY_WIDTH = 375;
export const ICON_SIZE = { small: 16, medium: 20, large: 24, hero: 40 };
