export const lightColors = {
  background: '#fbf8f3',
  surface: '#ffffff',
  subtle: '#f1ede5',
  border: '#ddd8cd',
  text: '#1f2a2c',
  secondary: '#5c6668',
  brand: '#185f66',
  brandStrong: '#124a4f',
  brandTint: '#d9ecea',
  onBrand: '#ffffff',
  success: '#2d6a4a',
  us: '#80440f',
  usTint: '#fbe8d6',
  eu: '#37458f',
  euTint: '#e6e9f8',
  notice: '#72520a',
  noticeTint: '#faeec6',
  danger: '#9c3232',
  dangerTint: '#f9e0dd',
  backdrop: 'rgba(31, 42, 44, 0.4)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: '#141a1b',
  surface: '#1e2627',
  subtle: '#2a3334',
  border: '#3b4647',
  text: '#eef0ec',
  secondary: '#a9b3b3',
  brand: '#7cc7c9',
  brandStrong: '#b4e3e2',
  brandTint: '#1b3b3e',
  onBrand: '#141a1b',
  success: '#8fd0aa',
  us: '#f2c08f',
  usTint: '#402b17',
  eu: '#bac3f5',
  euTint: '#272e52',
  notice: '#ecd288',
  noticeTint: '#3b3214',
  danger: '#f4aca6',
  dangerTint: '#472222',
  backdrop: 'rgba(0, 0, 0, 0.6)',
};

/** Pairs of colours that keep a text contrast of 4.5 in both schemes. */
export const tones = {
  neutral: { foreground: 'secondary', background: 'subtle' },
  outline: { foreground: 'secondary', background: 'surface' },
  brand: { foreground: 'brandStrong', background: 'brandTint' },
  selected: { foreground: 'onBrand', background: 'brand' },
  US: { foreground: 'us', background: 'usTint' },
  EU: { foreground: 'eu', background: 'euTint' },
  notice: { foreground: 'notice', background: 'noticeTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;
