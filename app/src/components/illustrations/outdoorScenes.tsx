import { Circle, G, Path, Rect } from 'react-native-svg';
import { artworkColors as colors } from '../../theme/colors';
import { drawGull, drawSparkle, drawStroke } from './shapes';

/** The x, width, wall height, wall colour and roof colour of each house. */
const HOUSES = [
  [-8, 52, 40, colors.gold, colors.burgundy],
  [40, 46, 30, colors.cream, colors.rust],
  [84, 50, 46, colors.orange, colors.burgundy],
  [130, 44, 28, colors.cream, colors.rust],
  [172, 48, 22, colors.gold, colors.burgundy],
  [218, 44, 36, colors.cream, colors.rust],
  [260, 50, 26, colors.orange, colors.burgundy],
  [306, 44, 42, colors.cream, colors.rust],
  [348, 50, 30, colors.gold, colors.burgundy],
] as const;

export const towerScene = (
  <>
    <Rect width={390} height={240} fill={colors.paleGold} />
    <Circle cx={272} cy={112} r={84} fill={colors.paleYellow} opacity={0.5} />
    <Circle cx={272} cy={112} r={46} fill={colors.cream} />
    <Path d="M171 200L174 92H216L219 200Z" fill={colors.taupe} />
    <Path d="M203 200V92H216L219 200Z" fill={colors.lightBrown} opacity={0.45} />
    <Path d="M167 88H223V96H167ZM173 68H217V88H173Z" fill={colors.lightBrown} />
    <Path d="M169 69L194 28V18H196V28L221 69Z" fill={colors.plum} />
    {drawStroke('M181 77v4M190 77v4M200 77v4M209 77v4', colors.paleYellow, 4.5)}
    {drawStroke('M183 107v7M195 107v7M207 107v7M195 134v6', colors.brown, 5.5)}
    {HOUSES.map(([x, width, height, wallColor, roofColor]) => (
      <G key={x} transform={`translate(${x} ${200 - height})`}>
        <Rect width={width} height={height} fill={wallColor} />
        <Path d={`M-4 1L${width / 2}-16L${width + 4} 1Z`} fill={roofColor} />
        <Path d={`M13 7v9M${width - 13} 7v9`} stroke={colors.brown} strokeWidth={6} />
      </G>
    ))}
    <Path d="M0 196Q98 202 195 198T390 196V240H0Z" fill={colors.brown} />
    {drawGull(104, 84, colors.redBrown, 1.2)}
    {drawGull(66, 110, colors.redBrown, 0.8)}
    {drawGull(336, 96, colors.redBrown)}
  </>
);

export const nightSkyScene = (
  <>
    <Rect width={390} height={240} fill={colors.plum} />
    <Rect width={390} height={240} fill={colors.spineShade} />
    {drawStroke(
      'M22 96h.1M48 140h.1M74 34h.1M92 118h.1M128 26h.1M134 158h.1M176 36h.1M236 28h.1M258 152h.1M282 52h.1M326 150h.1M348 92h.1M372 128h.1',
      colors.paleYellow,
      3,
    )}
    {drawSparkle(106, 70)}
    {drawSparkle(292, 126, 0.8)}
    <Circle cx={312} cy={84} r={11} fill={colors.beige} />
    <G transform="translate(195 102) rotate(-16)">
      {drawStroke('M-72 0A72 16 0 0 1 72 0', colors.paleYellow, 4)}
      <Circle r={41} fill={colors.orange} />
      {drawStroke('M-28-22Q0-14 28-22M-36-7Q0 2 36-7', colors.lightOrange, 4)}
      {drawStroke('M-72 0A72 16 0 0 0 72 0', colors.paleYellow, 4)}
    </G>
    <Path d="M0 172Q70 154 160 176T390 164V240H0Z" fill={colors.rust} />
    <Path d="M0 198Q90 180 200 194T390 190V240H0Z" fill={colors.burgundy} />
  </>
);
