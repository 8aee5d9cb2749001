import type {TextStyle} from 'react-native';

export const TYPOGRAPHY = {
  figure: {
    fontSize: 26,
    lineHeight: 32,
    fontWeight: '900',
    letterSpacing: -0.6,
    fontVariant: ['tabular-nums'],
  },
  figureSmall: {
    fontSize: 20,
    lineHeight: 26,
    fontWeight: '900',
    letterSpacing: -0.4,
    fontVariant: ['tabular-nums'],
  },
  display: {fontSize: 26, lineHeight: 32, fontWeight: '900', letterSpacing: -0.5},
  heading: {fontSize: 20, lineHeight: 26, fontWeight: '800', letterSpacing: -0.3},
  header: {fontSize: 16, lineHeight: 22, fontWeight: '800', letterSpacing: 1.2, textTransform: 'uppercase'},
  section: {fontSize: 16, lineHeight: 22, fontWeight: '800'},
  button: {fontSize: 16, lineHeight: 22, fontWeight: '700'},
  title: {fontSize: 15, lineHeight: 20, fontWeight: '700'},
  amount: {fontSize: 15, lineHeight: 20, fontWeight: '700', fontVariant: ['tabular-nums']},
  body: {fontSize: 15, lineHeight: 22, fontWeight: '500'},
  detail: {fontSize: 13, lineHeight: 18, fontWeight: '500'},
  caption: {fontSize: 12, lineHeight: 16, fontWeight: '500'},
  label: {fontSize: 11, lineHeight: 15, fontWeight: '800', letterSpacing: 0.6, textTransform: 'uppercase'},
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** Has no lineHeight, which shifts the text of a single-line TextInput on iOS. */
export const INPUT_TYPOGRAPHY = {fontSize: 16, fontWeight: '600'} satisfies TextStyle;

export const MAX_FONT_SCALE = 2;
/** For text in a container that cannot grow, such as the header or a code cell. */
export const MAX_COMPACT_FONT_SCALE = 1.3;
