export { LOGO_COLORS, PAINTS, PART_COLORS, SKY_COLORS } from './artwork';
export { TONES } from './colors';
export { MOTION_DURATION_MS, radii, shadows, sizes, spacing } from './metrics';
export {
  createThemedStyles,
  HeroTheme,
  ThemeProvider,
  useTheme,
} from './ThemeProvider';
export { typography } from './typography';
