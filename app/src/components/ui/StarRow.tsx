import { MAX_RATING } from '@derkenar/contract';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';

// Relative path segments from a star's top point, in a 24-unit cell.
const CELL_SIZE = 24;
const LEFT_HALF = 'l-3.1 6.3-6.9 1 5 4.9-1.2 6.9 6.2-3.3';
const FULL_STAR = `${LEFT_HALF}l6.2 3.3-1.2-6.9 5-4.9-6.9-1`;

interface StarRowProps {
  rating: number;
  size: number;
  /** Each star is centred in a fifth of this width. */
  width: number;
}

/** The five stars that RatingStars and RatingInput draw, as one SVG. */
export function StarRow({ rating, size, width }: StarRowProps): ReactElement {
  const { colors } = useTheme();
  const viewBoxWidth = (width / size) * CELL_SIZE;
  const halfStarCount = Math.round(rating * 2);
  let outlinePath = '';
  let fillPath = '';
  for (let index = 0; index < MAX_RATING; index += 1) {
    const start = `M${((index + 0.5) * viewBoxWidth) / MAX_RATING} 2`;
    outlinePath += `${start}${FULL_STAR}z`;
    const filledHalfCount = halfStarCount - index * 2;
    if (filledHalfCount > 0)
      fillPath += `${start}${filledHalfCount === 1 ? LEFT_HALF : FULL_STAR}z`;
  }
  return (
    <Svg width={width} height={size} viewBox={`0 0 ${viewBoxWidth} ${CELL_SIZE}`}>
      {halfStarCount > 0 && <Path d={fillPath} fill={colors.star} />}
      <Path
        d={outlinePath}
        fill="none"
        stroke={colors.star}
        strokeWidth={1.7}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
