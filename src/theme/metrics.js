export const spacing = {
  hair: 2,
  tight: 4,
  small: 8,
  gap: 10,
  medium: 12,
  gutter: 16,
  large: 20,
  section: 28,
};

export const radii = {
  tile: 13,
  field: 16,
  card: 22,
  hero: 30,
  sheet: 30,
  pill: 999,
};

export const sizes = {
  touchTarget: 44,
  button: 54,
  iconSmall: 16,
  icon: 20,
  iconLarge: 24,
};

export const shadows = {
  card: '0 3px 10px rgba(16, 16, 30, 0.04)',
  raised: '0 1px 3px rgba(16, 16, 30, 0.16)',
  accent: '0 5px 14px rgba(36, 80, 230, 0.32)',
  overlay: '0 8px 28px rgba(0, 0, 0, 0.28)',
};

export const MOTION_DURATION_MS = 220;
