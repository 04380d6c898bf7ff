export const darkColors = {
  background: '#050B14',
  surface: '#0E1724',
  surfaceRaised: '#17233A',
  border: '#1E2B40',
  text: '#F4F8FC',
  textMuted: '#9AA8BC',
  primary: '#2BDD94',
  onPrimary: '#03140C',
  info: '#4CC2FF',
  warning: '#FBBF24',
  danger: '#FF7A7A',
};

export type Colors = typeof darkColors;
export type ColorName = keyof Colors;

export const lightColors: Colors = {
  background: '#F2F5F9',
  surface: '#FFFFFF',
  surfaceRaised: '#E8EEF5',
  border: '#DCE3EC',
  text: '#0B1522',
  textMuted: '#52627A',
  primary: '#04714F',
  onPrimary: '#FFFFFF',
  info: '#0B62A3',
  warning: '#934B06',
  danger: '#B91C1C',
};

/** The colors that have a contrast ratio of at least 4.5 on their own tint. */
export type Tone = 'primary' | 'info' | 'warning' | 'danger' | 'textMuted' | 'text';

const TINT_ALPHA = 0.14;

/** Appends `alpha` (0 to 1) to a six-digit hexadecimal `color`. */
export function withAlpha(color: string, alpha: number): string {
  return (
    color +
    Math.round(alpha * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

/**
 * Returns a translucent `tone`, by default the background of pills, tiles and banners.
 * Both themes use the dark theme's hues, because the light theme's turn gray at a low `alpha`.
 */
export function getTint(tone: Tone, alpha = TINT_ALPHA): string {
  return withAlpha(darkColors[tone === 'text' ? 'textMuted' : tone], alpha);
}
