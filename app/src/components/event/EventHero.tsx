import type { ClubEvent } from '@derkenar/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { artworkColors as colors } from '../../theme/colors';
import { SceneIllustration } from '../illustrations/SceneIllustration';
import { drawStroke, drawTeaGlass, drawUprightBook } from '../illustrations/shapes';

const TILE_WIDTH = 56;
const TILE_HEIGHT = 54;
const LONG_HAIR = 'M15 44V23a13 14 0 0 1 26 0V44Z';
const SHORT_HAIR = 'M17 25V21a11 11 0 0 1 22 0V25Z';
const CURLY_HAIR =
  'M18 33a6 6 0 0 1-4-11a7 7 0 0 1 7-10a9 9 0 0 1 14 0a7 7 0 0 1 7 10a6 6 0 0 1-4 11Z';
const HEADSCARF = 'M15 24a13 14 0 0 1 26 0Q41 36 38 40L42 44Q28 56 14 44L18 40Q15 36 15 24Z';
const FRINGE = 'M17.5 23Q17 12 28 12T38.5 23Q33 21 30 17Q26 22 17.5 23Z';

/** The wall, shirt, skin and hair colours, and the hair's outline, of each reader on the screen. */
const READERS = [
  [colors.beige, colors.rust, colors.paleGold, colors.brown, LONG_HAIR],
  [colors.lightOlive, colors.gold, colors.lightOrange, colors.darkBrown, SHORT_HAIR],
  [colors.orange, colors.teal, colors.paleYellow, colors.plum, HEADSCARF],
  [colors.taupe, colors.olive, colors.paleGold, colors.redBrown, SHORT_HAIR],
  [colors.paleYellow, colors.burgundy, colors.orange, colors.darkBrown, CURLY_HAIR],
  [colors.teal, colors.ochre, colors.lightOrange, colors.cream, SHORT_HAIR],
] as const;

function drawReader(
  [wall, shirt, skin, hair, hairPath]: (typeof READERS)[number],
  index: number,
): ReactElement {
  const x = 108 + (index % 3) * (TILE_WIDTH + 3);
  const y = 126 + Math.floor(index / 3) * (TILE_HEIGHT + 3);
  return (
    <G key={index} transform={`translate(${x} ${y})`}>
      <Rect width={TILE_WIDTH} height={TILE_HEIGHT} rx={2} fill={wall} />
      <Path d="M7 54Q8 40 28 39T49 54Z" fill={shirt} />
      <Path d={hairPath} fill={hair} />
      {hairPath !== HEADSCARF && <Path d="M24 32H32V40Q28 45 24 40Z" fill={skin} />}
      <Rect x={18.5} y={14} width={19} height={23} rx={9.5} fill={skin} />
      <Path d={FRINGE} fill={hair} />
      {drawStroke('M24 25.5v.6M32 25.5v.6', colors.darkBrown, 1.8)}
      {drawStroke('M25 31q3 2.5 6 0', colors.redBrown, 1.1)}
    </G>
  );
}

const videoCallScene = (
  <>
    <Rect width={390} height={320} fill={colors.darkTeal} />
    <Circle cx={195} cy={196} r={158} fill={colors.teal} opacity={0.45} />
    <Circle cx={195} cy={196} r={116} fill={colors.teal} />
    <Rect x={100} y={118} width={190} height={130} rx={8} fill={colors.darkBrown} />
    {READERS.map(drawReader)}
    <Path d="M84 246H306Q306 257 294 257H96Q84 257 84 246Z" fill={colors.beige} />
    {drawUprightBook(8, 257, 18, 70, colors.burgundy)}
    {drawUprightBook(28, 257, 15, 60, colors.taupe)}
    {drawUprightBook(45, 257, 15, 55, colors.olive)}
    {drawUprightBook(62, 257, 15, 50, colors.orange)}
    {drawTeaGlass(344, 257, colors.cream, 1.35)}
    <Rect y={257} width={390} height={63} fill={colors.lightBrown} />
    <Rect y={257} width={390} height={5} fill={colors.brown} opacity={0.35} />
  </>
);

/** Fills the hero: a video call for an online event, otherwise one of the shared scenes. */
export function EventHero({ event }: { event: ClubEvent }): ReactElement {
  if (event.mode === 'in_person') return <SceneIllustration seed={event.id} />;
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 390 320" preserveAspectRatio="xMidYMid slice">
        {videoCallScene}
      </Svg>
    </View>
  );
}
