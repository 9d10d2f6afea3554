/** The mark's colors, which are the same in both themes. */
export const brandColors = { green: '#1B7254', amber: '#F4B13C' } as const;

export const lightColors = {
  background: '#F7F7F3',
  surface: '#FFFFFF',
  surfaceMuted: '#EFEFEA',
  border: '#E2E4DC',
  /** Neutral chart marks and inactive controls. Not for text. */
  graphicMuted: '#C3C8BE',
  text: '#1E2420',
  textMuted: '#5C655F',
  primary: '#1B7254',
  primarySoft: '#DDF1E7',
  info: '#1C659B',
  infoSoft: '#DFEDF8',
  warning: '#865700',
  warningSoft: '#FDF0CF',
  /** Strokes and fills only. */
  warningGraphic: '#C47D08',
  danger: '#B5331C',
  dangerSoft: '#FBE4DF',
  accent: '#F4B13C',
  onAccent: '#1E2420',
  star: '#E39A17',
  /** Product photos have white backgrounds in both themes. */
  photoBackground: '#FFFFFF',
  switchThumb: '#FFFFFF',
  overlay: '#000000',
};

export type Colors = typeof lightColors;
export type ColorToken = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  background: '#101512',
  surface: '#19201C',
  surfaceMuted: '#222B26',
  border: '#2C3731',
  graphicMuted: '#47554D',
  text: '#F4F6F2',
  textMuted: '#A7B1AA',
  primary: '#5CC79E',
  primarySoft: '#1B372C',
  info: '#6DB5E8',
  infoSoft: '#172F40',
  warning: '#F4C15F',
  warningSoft: '#3F3012',
  warningGraphic: '#F4C15F',
  danger: '#FF8A73',
  dangerSoft: '#43201A',
  star: '#F4B13C',
};

export type Tone = 'primary' | 'info' | 'warning' | 'danger' | 'neutral';

export const tones: Record<Tone, { text: ColorToken; soft: ColorToken; graphic: ColorToken }> = {
  primary: { text: 'primary', soft: 'primarySoft', graphic: 'primary' },
  info: { text: 'info', soft: 'infoSoft', graphic: 'info' },
  warning: { text: 'warning', soft: 'warningSoft', graphic: 'warningGraphic' },
  danger: { text: 'danger', soft: 'dangerSoft', graphic: 'danger' },
  neutral: { text: 'textMuted', soft: 'surfaceMuted', graphic: 'graphicMuted' },
};
