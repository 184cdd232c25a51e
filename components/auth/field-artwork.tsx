import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

const COLORS = {
  sky: '#243629',
  sun: '#EA580C',
  farHill: '#324A35',
  field: '#3D5A40',
  windrow: '#6B8A6F',
  bale: '#E7C877',
  twine: '#A9812F',
};
const WINDROW_OFFSETS = [-420, -290, -160, -30, 100, 230, 360];
const BALES = [
  { x: 300, y: 176, scale: 1 },
  { x: 212, y: 152, scale: 0.62 },
  { x: 356, y: 142, scale: 0.42 },
];

/** A mown field at dusk. It fills its parent. */
export function FieldArtwork(): ReactElement {
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 390 260"
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      <Rect width={390} height={260} fill={COLORS.sky} />
      <Circle cx={202} cy={110} r={28} fill={COLORS.sun} />
      <Path d="M0 128 Q90 96 200 118 T390 108 V260 H0 Z" fill={COLORS.farHill} />
      <Path d="M0 146 Q195 120 390 134 V260 H0 Z" fill={COLORS.field} />
      {WINDROW_OFFSETS.map((offset) => {
        const horizon = `${250 + offset * 0.3} 135`;
        return (
          <Path
            key={offset}
            fill={COLORS.windrow}
            d={`M${horizon} Q${190 + offset * 0.6} 170 ${130 + offset} 260 h44 Q${202 + offset * 0.6} 174 ${horizon} Z`}
          />
        );
      })}
      {BALES.map(({ x, y, scale }) => (
        <G key={x} transform={`translate(${x} ${y}) scale(${scale})`}>
          <Ellipse cx={4} cy={23} rx={34} ry={6} fill={COLORS.sky} opacity={0.5} />
          <Rect x={-20} y={-24} width={60} height={48} rx={22} fill={COLORS.twine} />
          <Circle r={24} fill={COLORS.bale} />
          <Path
            d="M1 0 a3 3 0 0 0 -6 0 a7 7 0 0 0 14 0 a11 11 0 0 0 -22 0 a15 15 0 0 0 30 0"
            fill="none"
            stroke={COLORS.twine}
            strokeWidth={2.4}
            strokeLinecap="round"
          />
        </G>
      ))}
    </Svg>
  );
}
