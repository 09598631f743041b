import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { artworkColors as colors } from '../../theme/colors';
import {
  drawCat,
  drawFerry,
  drawFlatBook,
  drawGull,
  drawPlant,
  drawSparkle,
  drawStroke,
  drawTeaGlass,
  drawUprightBook,
} from './shapes';

function drawReader(x: number, y: number, shirtColor: string, bookColor: string): ReactElement {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Path d="M-29 0C-29-30-18-42 0-42S29-30 29 0Z" fill={shirtColor} />
      <Circle cy={-58} r={17} fill={colors.lightOrange} />
      <Path d="M-18-56C-22-84 22-84 18-56Q10-60 5-68Q-4-58-18-56Z" fill={colors.redBrown} />
      {drawStroke('M-9-55q3 3 6 0M3-55q3 3 6 0', colors.darkBrown, 1.5)}
      <Path d="M0-25L-18-34V-20H18V-34Z" fill={colors.cream} />
      <Path d="M0-22L-21-30V-7L0 0L21-7V-30Z" fill={bookColor} />
    </G>
  );
}

const shelfBoard = <Rect x={26} y={128} width={148} height={7} rx={3.5} fill={colors.lightBrown} />;

const ARTWORK = {
  feed: (
    <>
      <G transform="rotate(-7 100 85)">
        <Rect x={36} y={48} width={128} height={80} rx={5} fill={colors.burgundy} />
        <Path d="M100 49Q72 37 42 43V121Q72 116 100 125Z" fill={colors.cream} />
        <Path d="M100 49Q128 37 158 43V121Q128 116 100 125Z" fill={colors.paleYellow} />
        {drawStroke('M53 80q18-2 36 3', colors.gold, 7)}
        {drawStroke(
          'M52 58q19-2 38 3M52 69q19-2 38 3M52 91q19-2 38 3M52 102q12-1 24 1M110 61q15-4 32-3M110 72q15-4 30-3M110 83q15-4 30-3M110 94q15-4 30-3M110 105q10-3 20-3',
          colors.taupe,
        )}
        {drawStroke('M146 66q4 0 4 6t4 8q-4 2-4 8t-4 6', colors.rust)}
        <Path d="M97 48H103V140L100 136L97 140Z" fill={colors.rust} />
      </G>
      {drawSparkle(168, 26)}
      {drawSparkle(26, 44, 0.7)}
    </>
  ),
  search: (
    <>
      {shelfBoard}
      {drawFlatBook(42, 128, 84, colors.teal)}
      {drawFlatBook(50, 116, 72, colors.burgundy)}
      {drawFlatBook(45, 104, 68, colors.gold)}
      {drawStroke('M134 85L157 112', colors.lightBrown, 10)}
      <Circle cx={114} cy={61} r={29} fill={colors.cream} stroke={colors.rust} strokeWidth={7} />
      {drawStroke('M99 52h30M99 62h30M99 72h18', colors.taupe, 3)}
      {drawSparkle(58, 54)}
    </>
  ),
  shelf: (
    <>
      {shelfBoard}
      {drawUprightBook(40, 128, 18, 70, colors.teal)}
      {drawUprightBook(60, 128, 20, 84, colors.burgundy)}
      {drawUprightBook(99, 128, 16, 70, colors.gold, -15)}
      {drawPlant(145, 128, 0.95)}
      {drawSparkle(128, 42)}
    </>
  ),
  clubs: (
    <>
      {shelfBoard}
      <Rect x={73} y={46} width={54} height={82} rx={4} fill={colors.teal} />
      <Rect
        x={80}
        y={52}
        width={41}
        height={70}
        rx={1}
        fill="none"
        stroke={colors.cream}
        strokeOpacity={0.5}
      />
      {drawStroke('M89 73h23M92 82h17', colors.cream, 3.5)}
      <Path d="M100.5 93l5 5-5 5-5-5Z" fill={colors.paleGold} />
      {drawTeaGlass(52, 128, colors.taupe, 1.1)}
      {drawTeaGlass(148, 128, colors.taupe, 1.1)}
      {drawSparkle(100, 28)}
    </>
  ),
  messages: (
    <>
      <Path d="M48 72L100 34L152 72V120H48Z" fill={colors.burgundy} />
      <Rect x={61} y={38} width={78} height={74} rx={4} fill={colors.cream} />
      {drawStroke('M74 54h52M74 64h52M74 74h32', colors.taupe, 2.5)}
      <Path d="M48 72L100 104L152 72V124q0 6-6 6H54q-6 0-6-6Z" fill={colors.rust} />
      <Circle cx={100} cy={104} r={9} fill={colors.gold} />
      {drawSparkle(162, 42)}
      {drawSparkle(36, 56, 0.7)}
    </>
  ),
  notifications: (
    <>
      <G transform="rotate(10 100 80)">
        <Circle cx={100} cy={119} r={11} fill={colors.rust} />
        <Circle cx={100} cy={34} r={6} fill={colors.ochre} />
        <Path
          d="M62 110C73 98 69 80 72 66C75 48 86 38 100 38S125 48 128 66C131 80 127 98 138 110Z"
          fill={colors.gold}
        />
        <Rect x={57} y={106} width={86} height={10} rx={5} fill={colors.ochre} />
        {drawStroke('M82 72q1-16 12-22', colors.cream, 4)}
      </G>
      {drawStroke('M54 52q-7 10-6 22M150 62q5 10 3 22', colors.taupe, 3)}
      {drawSparkle(150, 34)}
    </>
  ),
  people: (
    <>
      {drawReader(69, 128, colors.teal, colors.gold)}
      {drawReader(131, 128, colors.plum, colors.orange)}
      {shelfBoard}
      {drawSparkle(100, 34)}
    </>
  ),
  private: (
    <>
      <Rect x={66} y={34} width={72} height={98} rx={6} fill={colors.beige} />
      <Rect x={62} y={28} width={72} height={98} rx={6} fill={colors.plum} />
      {drawStroke('M72 30v94', colors.taupe, 1.5)}
      {drawStroke('M86 50h34M92 60h22', colors.cream, 3.5)}
      {drawStroke('M120 96V86a12 12 0 0 1 24 0V96', colors.taupe, 6)}
      <Rect x={110} y={94} width={44} height={36} rx={7} fill={colors.gold} />
      <Circle cx={132} cy={108} r={4.5} fill={colors.darkBrown} />
      {drawStroke('M132 110v9', colors.darkBrown, 4)}
      {drawSparkle(44, 62)}
    </>
  ),
  comments: (
    <>
      <Path
        d="M54 34H112q16 0 16 16V72q0 16-16 16H64L48 102V87q-10-4-10-15V50q0-16 16-16Z"
        fill={colors.teal}
      />
      {drawStroke('M55 53h56M55 66h34', colors.cream, 3.5)}
      <Path
        d="M108 76H150q14 0 14 14v16q0 10-9 13v14L140 120H108q-14 0-14-14V90q0-14 14-14Z"
        fill={colors.gold}
      />
      {[114, 129, 144].map(x => (
        <Circle key={x} cx={x} cy={98} r={4} fill={colors.darkBrown} />
      ))}
      {drawSparkle(152, 48)}
    </>
  ),
  error: (
    <>
      {shelfBoard}
      {drawCat(62, 128, colors.orange, 1.1)}
      {drawFlatBook(112, 128, 56, colors.teal)}
      {drawUprightBook(112, 92, 17, 56, colors.burgundy, 48)}
      {drawStroke('M106 66l-5-7M118 56l-2-9M131 51l2-8', colors.amber, 3)}
    </>
  ),
  offline: (
    <>
      <Circle cx={100} cy={80} r={50} fill={colors.orange} />
      {drawFerry(100, 118)}
      <Path
        d="M34 116q11-5 22 0t22 0t22 0t22 0t22 0t22 0a10 10 0 0 1 0 20H34a10 10 0 0 1 0-20Z"
        fill={colors.teal}
      />
      {drawStroke('M48 127h20M92 129h26M138 126h16', colors.paleGold, 1.8)}
      {drawGull(152, 36, colors.taupe)}
      {drawGull(80, 54, colors.cream, 0.8)}
    </>
  ),
};

export type SpotIllustrationName = keyof typeof ARTWORK;

/** A small decorative picture on a themed disc, for empty and error states. */
export const SpotIllustration = memo(function SpotIllustration({
  name,
}: {
  name: SpotIllustrationName;
}): ReactElement {
  const theme = useTheme();
  return (
    <View aria-hidden>
      <Svg width={200} height={160} viewBox="0 0 200 160">
        <Circle cx={100} cy={80} r={74} fill={theme.colors.illustrationSurface} />
        {ARTWORK[name]}
      </Svg>
    </View>
  );
});
