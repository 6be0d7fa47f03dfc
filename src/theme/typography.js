const MEDIUM = 'Inter-Medium';
const BOLD = 'Inter-Bold';
const EXTRA_BOLD = 'Inter-ExtraBold';

export const typography = {
  numericLarge: {
    fontFamily: EXTRA_BOLD,
    fontSize: 56,
    lineHeight: 62,
    letterSpacing: -2.6,
  },
  numeric: {
    fontFamily: EXTRA_BOLD,
    fontSize: 34,
    lineHeight: 40,
    letterSpacing: -1.2,
  },
  numericSmall: {
    fontFamily: EXTRA_BOLD,
    fontSize: 21,
    lineHeight: 25,
    letterSpacing: -0.5,
  },
  display: {
    fontFamily: EXTRA_BOLD,
    fontSize: 38,
    lineHeight: 42,
    letterSpacing: -1.3,
  },
  title: {
    fontFamily: EXTRA_BOLD,
    fontSize: 32,
    lineHeight: 38,
    letterSpacing: -0.9,
  },
  heading: {
    fontFamily: EXTRA_BOLD,
    fontSize: 24,
    lineHeight: 29,
    letterSpacing: -0.6,
  },
  subheading: {
    fontFamily: BOLD,
    fontSize: 17,
    lineHeight: 22,
    letterSpacing: -0.25,
  },
  button: { fontFamily: BOLD, fontSize: 16, lineHeight: 20 },
  body: { fontFamily: MEDIUM, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: BOLD, fontSize: 15, lineHeight: 20 },
  reading: { fontFamily: MEDIUM, fontSize: 16, lineHeight: 25 },
  caption: { fontFamily: MEDIUM, fontSize: 13, lineHeight: 17 },
  captionStrong: { fontFamily: BOLD, fontSize: 13, lineHeight: 17 },
  micro: { fontFamily: MEDIUM, fontSize: 11, lineHeight: 14 },
  label: {
    fontFamily: BOLD,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
};
