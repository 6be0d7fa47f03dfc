const sharedColors = {
  onAccent: '#FFFFFF',
  tabBar: '#14161B',
  scrim: 'rgba(0, 0, 0, 0.55)',
  sagBand: '#4CC78C',
  warningFill: '#F0A020',
  dangerFill: '#D92D20',
  chartHighlight: '#5C80FF',
  strava: '#FC5200',
  onStrava: '#14161B',
};

export const lightColors = {
  ...sharedColors,
  background: '#F4F5F7',
  surface: '#FFFFFF',
  surfaceMuted: '#EBEDF1',
  surfaceRaised: '#FFFFFF',
  border: '#E3E5EA',
  control: '#7E8593',
  text: '#14161B',
  textMuted: '#5F6572',
  textInverse: '#FFFFFF',
  hero: '#171A20',
  accent: '#2450E6',
  accentText: '#2450E6',
  accentTint: '#E9EDFD',
  rebound: '#D92D20',
  wet: '#06707F',
  wetTint: '#DFF5F8',
  success: '#0A7548',
  successTint: '#DFF5E9',
  warning: '#935400',
  warningTint: '#FDF0D9',
  danger: '#C4261B',
  dangerTint: '#FDE9E7',
};

export const darkColors = {
  ...sharedColors,
  background: '#0B0C0F',
  surface: '#181B21',
  surfaceMuted: '#252931',
  surfaceRaised: '#3A404C',
  border: '#2A2E37',
  control: '#7E8593',
  text: '#F4F5F7',
  textMuted: '#A2A8B4',
  textInverse: '#14161B',
  hero: '#1D2129',
  accent: '#3A63F0',
  accentText: '#8FA8FF',
  accentTint: '#1B2448',
  rebound: '#FF7A70',
  wet: '#62D6E8',
  wetTint: '#0F3038',
  success: '#5AD69A',
  successTint: '#11301F',
  warning: '#F7BC5C',
  warningTint: '#38290E',
  danger: '#FF8A80',
  dangerTint: '#3D1714',
};

/** Returns the palette for content on a hero, which is dark in both color schemes. */
export function createHeroColors(pageColors) {
  return {
    ...darkColors,
    background: pageColors.hero,
    hero: pageColors.hero,
    accent: pageColors.accent,
    surface: 'rgba(255, 255, 255, 0.12)',
    surfaceMuted: 'rgba(255, 255, 255, 0.14)',
    border: 'rgba(255, 255, 255, 0.12)',
    text: '#FFFFFF',
    textMuted: '#AEB4C0',
  };
}

/** The color names behind a component's `tone` prop. */
export const TONES = {
  neutral: { foreground: 'text', background: 'surfaceMuted' },
  accent: { foreground: 'accentText', background: 'accentTint' },
  wet: { foreground: 'wet', background: 'wetTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  dangerSolid: { foreground: 'onAccent', background: 'dangerFill' },
};
