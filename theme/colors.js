const light = {
  page: '#FEF7FF',
  primary: '#4F378B',
  onPrimary: '#FFFFFF',
  primaryContainer: '#EADDFF',
  onPrimaryContainer: '#21005D',
  chosen: '#E8DEF8',
  onChosen: '#1D192B',
  cardLow: '#F7F2FA',
  card: '#F3EDF7',
  cardHigh: '#ECE6F0',
  text: '#1D1B20',
  secondary: '#49454F',
  outline: '#79747E',
  hairline: '#CAC4D0',
  scrim: '#00000066',
  // Each accent is an ink, and a tint that the ink can be read on.
  accents: {
    good: { ink: '#146C2E', tint: '#D5EFD9' },
    warning: { ink: '#7A4B00', tint: '#FFE2A8' },
    bad: { ink: '#B3261E', tint: '#F9DEDC' },
    neutral: { ink: '#49454F', tint: '#E6E0E9' },
    violet: { ink: '#4F378B', tint: '#EADDFF' },
    teal: { ink: '#00635F', tint: '#CDEDE9' },
    orange: { ink: '#924200', tint: '#FFE0CC' },
    blue: { ink: '#1A56A0', tint: '#D9E5FF' },
    pink: { ink: '#99305F', tint: '#FFDBE7' },
    green: { ink: '#3D6400', tint: '#DDEEC2' },
    gold: { ink: '#6F5700', tint: '#F9E7AE' },
    slate: { ink: '#3D5A6C', tint: '#DAE6EE' },
  },
};

const dark = {
  page: '#141218',
  primary: '#D0BCFF',
  onPrimary: '#381E72',
  primaryContainer: '#4F378B',
  onPrimaryContainer: '#EADDFF',
  chosen: '#4A4458',
  onChosen: '#E8DEF8',
  cardLow: '#1D1B20',
  card: '#211F26',
  cardHigh: '#2B2930',
  text: '#E6E1E5',
  secondary: '#CAC4D0',
  outline: '#938F99',
  hairline: '#49454F',
  scrim: '#000000A6',
  accents: {
    good: { ink: '#6DD58C', tint: '#173823' },
    warning: { ink: '#FFC95C', tint: '#46320A' },
    bad: { ink: '#F2B8B5', tint: '#4F1F1C' },
    neutral: { ink: '#CAC4D0', tint: '#36343B' },
    violet: { ink: '#D0BCFF', tint: '#3A2C5E' },
    teal: { ink: '#7DD6CF', tint: '#123B39' },
    orange: { ink: '#FFB68A', tint: '#4A2A14' },
    blue: { ink: '#A9C7FF', tint: '#1C3354' },
    pink: { ink: '#FFB0CB', tint: '#4E2235' },
    green: { ink: '#B0D67E', tint: '#2A3914' },
    gold: { ink: '#E6C55C', tint: '#3E3310' },
    slate: { ink: '#B0CADB', tint: '#283741' },
  },
};

export const PALETTES = { light, dark };

/** A solid card is deep in both modes: the dark palette's pale inks would glare at that size. */
export const solidFill = (accent) => light.accents[accent].ink;
export const ON_SOLID = '#FFFFFF';
