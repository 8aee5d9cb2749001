import type {ReactElement} from 'react';
import {Circle, G, Path, Rect} from 'react-native-svg';
import type {Theme} from '../theme/themes';

type Colors = Theme['colors'];

function drawReceipt(colors: Colors): ReactElement {
  return (
    <>
      <Path
        d="M57 42h46a5 5 0 0 1 5 5v71l-7-5-7 5-7-5-7 5-7-5-7 5-7-5-7 5V47a5 5 0 0 1 5-5z"
        fill={colors.surface}
      />
      <Path d="M63 57h20" strokeWidth={5} />
      <Path d="M63 72h17m10 0h7M63 83h13m14 0h7" stroke={colors['accent-soft']} />
      <Path d="M84 98h13" />
    </>
  );
}

function drawCloud(colors: Colors): ReactElement {
  return <Path d="M54 106a19 19 0 0 1-3-37.8 28 28 0 0 1 54-4.2 21 21 0 0 1 1 42z" fill={colors.surface} />;
}

/** A filled circle at the lower right, with a glyph whose path is relative to the circle's centre. */
function drawMarker(colors: Colors, fill: string, glyphPath: string): ReactElement {
  return (
    <G transform="translate(112 108)">
      <Circle r={19} fill={fill} stroke={colors['primary-tint']} strokeWidth={4} />
      <Path d={glyphPath} stroke={colors['on-fill']} />
    </G>
  );
}

const PLUS_PATH = 'M-7 0H7M0-7V7';
const CHECK_PATH = 'M-7 0l5 5 9-10';

/** Each draws into a 160 by 160 view box, and inherits the stroke that Illustration sets. */
export const ILLUSTRATIONS = {
  scan: colors => (
    <>
      <G transform="translate(12 12) scale(0.85)">{drawReceipt(colors)}</G>
      <Path
        d="M38 54v-8a10 10 0 0 1 10-10h6M106 36h6a10 10 0 0 1 10 10v8M122 106v8a10 10 0 0 1-10 10h-6M54 124h-6a10 10 0 0 1-10-10v-8"
        strokeWidth={5}
      />
      <Path d="M40 89h80" stroke={colors['danger-line']} />
    </>
  ),
  invoices: colors => (
    <>
      <Rect
        x={42}
        y={44}
        width={52}
        height={68}
        rx={6}
        transform="rotate(-12 68 78)"
        fill={colors['accent-soft']}
        stroke="none"
      />
      {drawReceipt(colors)}
      {drawMarker(colors, colors['primary-fill'], PLUS_PATH)}
    </>
  ),
  alerts: colors => (
    <>
      <Circle cx={80} cy={109} r={10} fill={colors['accent-soft']} />
      <Path
        d="M80 44c-15 0-25 11-25 26 0 22-9 26-9 32q0 4 4 4h60q4 0 4-4c0-6-9-10-9-32 0-15-10-26-25-26zv-7"
        fill={colors.surface}
      />
      <Path d="M66 70q0-11 9-14M38 62q2-12 11-20M122 62q-2-12-11-20" stroke={colors['accent-soft']} />
      {drawMarker(colors, colors['success-fill'], CHECK_PATH)}
    </>
  ),
  reports: colors => (
    <>
      <Rect x={36} y={42} width={88} height={76} rx={10} fill={colors.surface} />
      <Path d="M55 103v-9M72 103V87M89 103V91" stroke={colors['accent-soft']} strokeWidth={9} />
      <Path d="M106 103V78" strokeWidth={9} />
      <Path d="M53 77l17-12 15 7 21-15" stroke={colors['danger-line']} />
    </>
  ),
  suppliers: colors => (
    <>
      <Path d="M96 66h15l14 18v21H96z" fill={colors['accent-soft']} />
      <Rect x={36} y={50} width={60} height={55} rx={6} fill={colors.surface} />
      <Path d="M50 68h30M50 80h18" stroke={colors['accent-soft']} />
      <Circle cx={56} cy={107} r={9} fill={colors.surface} />
      <Circle cx={107} cy={107} r={9} fill={colors.surface} />
    </>
  ),
  products: colors => (
    <>
      <Path d="M88 80V58l5-9V37h10v12l5 9v22" fill={colors.surface} />
      <Circle cx={67} cy={70} r={16} fill={colors['accent-soft']} />
      <Path d="M67 54q0-8 8-11" />
      <Path d="M40 78h80l-6 36a6 6 0 0 1-6 5H52a6 6 0 0 1-6-5z" fill={colors.surface} />
      <Path d="M62 91v15M80 91v15M98 91v15" stroke={colors['accent-soft']} />
    </>
  ),
  orders: colors => (
    <>
      <Rect x={48} y={42} width={62} height={78} rx={8} fill={colors.surface} />
      <Rect x={66} y={35} width={26} height={13} rx={5} fill={colors['accent-soft']} />
      <Path d="M59 66l4 4 6-8M59 84l4 4 6-8" />
      <Path d="M78 67h20M78 85h16M60 103h22" stroke={colors['accent-soft']} />
      {drawMarker(colors, colors['primary-fill'], 'M-7 0H7M1-6l6 6-6 6')}
    </>
  ),
  members: colors => (
    <>
      <Circle cx={101} cy={60} r={12} fill={colors['accent-soft']} />
      <Path d="M80 104a21 23 0 0 1 42 0z" fill={colors['accent-soft']} />
      <Circle cx={67} cy={59} r={16} fill={colors.surface} />
      <Path d="M38 114a29 30 0 0 1 58 0z" fill={colors.surface} />
      {drawMarker(colors, colors['primary-fill'], PLUS_PATH)}
    </>
  ),
  noResults: colors => (
    <>
      <Path d="M96 96l21 21" strokeWidth={10} />
      <Circle cx={73} cy={73} r={31} fill={colors.surface} />
      <Path d="M63 63l20 20M83 63L63 83" stroke={colors['accent-soft']} strokeWidth={5} />
    </>
  ),
  synced: colors => (
    <>
      {drawCloud(colors)}
      {drawMarker(colors, colors['success-fill'], CHECK_PATH)}
    </>
  ),
  offline: colors => (
    <>
      {drawCloud(colors)}
      <Path d="M48 44l66 74" stroke={colors['primary-tint']} strokeWidth={13} />
      <Path d="M48 44l66 74" stroke={colors['warning-line']} strokeWidth={5} />
    </>
  ),
  error: colors => (
    <>
      {drawReceipt(colors)}
      {drawMarker(colors, colors['danger-fill'], 'M0-8v9M0 7.5v.5')}
    </>
  ),
} satisfies Record<string, (colors: Colors) => ReactElement>;

export type IllustrationName = keyof typeof ILLUSTRATIONS;
