import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { artworkColors as colors } from '../../theme/colors';
import { selectByHash } from '@derkenar/contract';
import { nightSkyScene, towerScene } from './outdoorScenes';
import {
  drawCat,
  drawFerry,
  drawFlatBook,
  drawGull,
  drawPlant,
  drawStroke,
  drawTeaGlass,
  drawUprightBook,
} from './shapes';

const WIDTH = 390;
const HEIGHT = 240;
const GROUND_HEIGHT = 88;

/** The x, width, height and colour of each book on the shelf. */
const SHELF_BOOKS = [
  [-4, 18, 66, colors.teal],
  [16, 18, 58, colors.gold],
  [36, 20, 76, colors.burgundy],
  [58, 21, 68, colors.taupe],
  [81, 14, 62, colors.olive],
  [97, 15, 56, colors.orange],
  [114, 17, 74, colors.gold],
  [133, 19, 68, colors.plum],
  [154, 20, 58, colors.olive],
  [176, 14, 72, colors.rust],
  [331, 18, 66, colors.burgundy],
  [351, 19, 59, colors.taupe],
  [372, 22, 52, colors.teal],
] as const;

function drawMinaret(x: number, height: number): ReactElement {
  return (
    <Path
      d={`M${x - 2.5} 0V${45 - height}h-1.5v-2.5h1.5v-14h-1.5v-2.5h1.5v-8l2.5-18 2.5 18v8h1.5v2.5h-1.5v14h1.5v2.5h-1.5V0Z`}
    />
  );
}

const skyline = (
  <G fill={colors.redBrown}>
    {drawMinaret(58, 76)}
    {drawMinaret(70, 88)}
    {drawMinaret(148, 88)}
    {drawMinaret(160, 76)}
    <Path d="M75 0V-30Q76-41 88-42C88-56 97-64 108-65L109-76L110-65C121-64 130-56 130-42Q142-41 143-30V0Z" />
    <Path d="M300 0V-52H297V-57H299V-66H297L309-92L321-66H319V-57H321V-52H318V0Z" />
    <Path d="M0 0V-20l10-7 10 7v4l9-5 10 5v-3l9-6 9 6H166l10-6 10 6v4l11-6 11 6v-3l9-6 9 6v3l11-5 11 5v-7l10-7 10 7v5l11-6 11 6v-7H330l9-5 9 6v6l11-6 11 6v-6l10-7 10 7V0Z" />
    <Path d="M303-60h13" stroke={colors.paleYellow} strokeWidth={5} strokeDasharray="2.5 2.5" />
    <Path
      d="M9-12H390M26-6H390"
      stroke={colors.lightOrange}
      strokeWidth={4}
      strokeDasharray="3 34 3 23"
    />
  </G>
);

const bookshelfScene = (
  <>
    <Rect width={WIDTH} height={HEIGHT} fill={colors.brown} />
    <Circle cx={240} cy={220} r={152} fill={colors.lightBrown} opacity={0.2} />
    <Circle cx={240} cy={220} r={104} fill={colors.lightBrown} opacity={0.3} />
    {SHELF_BOOKS.map(([x, width, height, color]) => drawUprightBook(x, 200, width, height, color))}
    {drawCat(224, 200, colors.lightOrange, 1.05)}
    {drawPlant(295, 200)}
    <Rect y={200} width={WIDTH} height={17} fill={colors.lightBrown} />
  </>
);

const istanbulScene = (
  <>
    <Rect width={WIDTH} height={HEIGHT} fill={colors.orange} />
    <Circle cx={215} cy={124} r={140} fill={colors.lightOrange} opacity={0.45} />
    <Circle cx={215} cy={124} r={86} fill={colors.lightOrange} />
    <Circle cx={215} cy={116} r={42} fill={colors.paleYellow} />
    <Path d="M0 142Q50 128 110 146T250 146T390 132V170H0Z" fill={colors.rust} opacity={0.5} />
    <G transform="translate(0 168)">{skyline}</G>
    <Rect y={167} width={WIDTH} height={73} fill={colors.teal} />
    <Path d="M0 198Q45 188 98 196T195 196T292 196T390 198V240H0Z" fill={colors.darkTeal} />
    {drawStroke('M40 178h30M86 184h18M140 181h34M160 174h30M342 178h26', colors.lightOrange, 1.6)}
    {drawFerry(254, 187)}
    {drawGull(182, 66, colors.cream, 1.1)}
    {drawGull(26, 104, colors.cream, 0.8)}
    {drawGull(356, 100, colors.cream, 0.9)}
  </>
);

const windowScene = (
  <>
    <Rect width={WIDTH} height={HEIGHT} fill={colors.lightOrange} />
    <Circle cx={182} cy={132} r={62} fill={colors.paleGold} />
    <Circle cx={182} cy={132} r={32} fill={colors.paleYellow} />
    <G transform="translate(320 198) scale(-0.8 0.8)" opacity={0.45}>
      {skyline}
    </G>
    {drawGull(112, 60, colors.cream)}
    {drawGull(274, 106, colors.cream, 0.8)}
    <Path d="M0 0H390V240H322V30H68V240H0Z" fill={colors.teal} />
    <Path
      d="M68 30H322V198H68ZM152 30V198M238 30V198M68 82H322"
      fill="none"
      stroke={colors.cream}
      strokeWidth={6}
      strokeLinejoin="round"
    />
    <Path
      d="M22 0H92C92 70 74 112 50 136Q62 168 60 200H22ZM368 0H298C298 70 316 112 340 136Q328 168 330 200H368Z"
      fill={colors.burgundy}
    />
    {drawStroke('M24 137H50M340 137H366', colors.gold, 5)}
    <Rect y={198} width={WIDTH} height={42} fill={colors.lightBrown} />
    <Rect y={220} width={WIDTH} height={20} fill={colors.brown} />
    {drawFlatBook(82, 206, 72, colors.teal)}
    {drawFlatBook(88, 194, 66, colors.burgundy)}
    {drawFlatBook(84, 182, 62, colors.ochre)}
    {drawTeaGlass(114, 170, colors.cream, 1.1)}
    {drawCat(274, 206, colors.darkBrown, 1.15)}
  </>
);

/** Each scene with the colour of its bottom edge. */
const SCENES = [
  [towerScene, colors.brown],
  [nightSkyScene, colors.burgundy],
  [windowScene, colors.brown],
  [bookshelfScene, colors.brown],
  [istanbulScene, colors.darkTeal],
] as const;

interface SceneIllustrationProps {
  seed: string;
  /** Extends the scene downwards with dark ground, for text over it. */
  hasGround?: boolean;
}

/** Fills its parent with one of five scenes, selected by a hash of `seed`. */
export function SceneIllustration({ seed, hasGround }: SceneIllustrationProps): ReactElement {
  const [scene, groundColor] = selectByHash<(typeof SCENES)[number]>(seed, SCENES);
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${WIDTH} ${hasGround ? HEIGHT + GROUND_HEIGHT : HEIGHT}`}
        preserveAspectRatio="xMidYMid slice"
      >
        {scene}
        {hasGround && (
          <Rect y={HEIGHT - 1} width={WIDTH} height={GROUND_HEIGHT + 1} fill={groundColor} />
        )}
      </Svg>
    </View>
  );
}
