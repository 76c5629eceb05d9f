import {BROWSER_TEXT_SCALE} from '../utils/textScale';

export const palette = {
  page: '#F0F2F6',
  card: '#FFFFFF',
  accent: '#FF7B00',
  /** White on the accent fails WCAG AA. */
  onAccent: '#1A1A1A',
  ink: '#2D2D2D',
  muted: '#4F4F4F',
  hint: '#666666',
  onDark: '#FFFFFF',
  tabBar: '#111111',
  line: '#D9DCE1',
  outline: '#858585',
  scrim: 'rgba(17, 17, 17, 0.5)',
} as const;

export const tones = {
  green: {ink: '#0B6B21', tint: '#E7F8EA'},
  red: {ink: '#B30D0D', tint: '#FBE8E8'},
  amber: {ink: '#8A4200', tint: '#FFE9D4'},
  blue: {ink: '#1B4FB8', tint: '#E3ECFF'},
  grey: {ink: palette.muted, tint: palette.page},
} as const;

export type Tone = keyof typeof tones;

export const typefaces = {
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  semibold: 'Poppins-SemiBold',
  bold: 'Poppins-Bold',
} as const;

const face = (fontFamily: string, size: number, line: number) => ({
  fontFamily,
  fontSize: size * BROWSER_TEXT_SCALE,
  lineHeight: line * BROWSER_TEXT_SCALE,
});

export const typeScale = {
  hero: face(typefaces.bold, 35, 46),
  title: face(typefaces.bold, 25, 32),
  heading: face(typefaces.semibold, 20, 27),
  subheading: face(typefaces.semibold, 18, 25),
  strong: face(typefaces.semibold, 16, 23),
  label: face(typefaces.medium, 16, 23),
  body: face(typefaces.regular, 16, 24),
  smallStrong: face(typefaces.semibold, 14, 21),
  smallLabel: face(typefaces.medium, 14, 21),
  small: face(typefaces.regular, 14, 21),
  captionLabel: face(typefaces.medium, 12, 18),
  caption: face(typefaces.regular, 12, 18),
} as const;

export const corners = {tile: 10, field: 12, button: 15, card: 20, header: 32, round: 999} as const;

export const PAGE_MARGIN = 20;
export const TOUCH_TARGET = 44;
/** Lines stay readable on tablets and in a desktop browser. */
const COLUMN_WIDTH = 680;

export const column = {width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center'} as const;
export const headerShadow = {boxShadow: '0 3px 8px rgba(0, 0, 0, 0.07)'} as const;
