// Every colour in the app. Text tokens keep 4.5:1 on `page`, `card` and `paper`.
const light = {
  page: '#F2F2F2',
  card: '#FFFFFF',
  paper: '#FFFBF2',
  line: '#D1D5DB',
  outline: '#848D9A',
  skeleton: '#E2E8F0',
  ink: '#1C1917',
  muted: '#475569',
  hint: '#5B6878',
  primary: '#A84D08',
  onPrimary: '#FFFFFF',
  tint: '#F9E8D6',
  onTint: '#6E3205',
  danger: '#B91C1C',
  dangerTint: '#FDE4E4',
  success: '#166534',
  successTint: '#DCF3E3',
  white: '#FFFFFF'
};

export type ColorToken = keyof typeof light;

const dark: Record<ColorToken, string> = {
  page: '#121110',
  card: '#211F1C',
  paper: '#26211A',
  line: '#433E38',
  outline: '#756E65',
  skeleton: '#36322D',
  ink: '#F5F2ED',
  muted: '#C9C2B8',
  hint: '#A8A097',
  primary: '#F5A524',
  onPrimary: '#241300',
  tint: '#3B2A12',
  onTint: '#FBCB7C',
  danger: '#FCA5A5',
  dangerTint: '#451A1A',
  success: '#86EFAC',
  successTint: '#14331F',
  white: '#FFFFFF'
};

export const PALETTES = { light, dark };

/** `deep` carries white text. `bright` stands out on a dark card. */
export const HUES = {
  amber: { deep: '#A84D08', bright: '#F5A524' },
  red: { deep: '#DC2626', bright: '#FCA5A5' },
  pink: { deep: '#BE185D', bright: '#F9A8D4' },
  violet: { deep: '#6D28D9', bright: '#C4B5FD' },
  blue: { deep: '#1D4ED8', bright: '#93C5FD' },
  teal: { deep: '#0E7490', bright: '#67E8F9' },
  green: { deep: '#15703A', bright: '#86EFAC' },
  gold: { deep: '#85660A', bright: '#FDE047' },
  slate: { deep: '#475569', bright: '#CBD5E1' }
};

export type Hue = keyof typeof HUES;
