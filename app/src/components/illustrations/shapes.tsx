import type { ReactElement } from 'react';
import { Ellipse, G, Path, Rect } from 'react-native-svg';
import { artworkColors as colors } from '../../theme/colors';

// In every function (x, y) is a point on the shape's baseline, in viewBox units.

/** Draws an upright book from its bottom-left corner, rotated by `angle` degrees. */
export function drawUprightBook(
  x: number,
  y: number,
  width: number,
  height: number,
  color: string,
  angle = 0,
): ReactElement {
  return (
    <G key={x} transform={`translate(${x} ${y}) rotate(${angle})`}>
      <Rect y={-height} width={width} height={height} rx={1.5} fill={color} />
      <Path
        d={`M3 ${9 - height}H${width - 3}M3 -10H${width - 3}`}
        stroke={colors.cream}
        strokeWidth={1.8}
      />
    </G>
  );
}

/** Draws a 12-unit-high book lying flat, from its bottom-left corner. */
export function drawFlatBook(x: number, y: number, width: number, color: string): ReactElement {
  return (
    <G transform={`translate(${x} ${y - 12})`}>
      <Rect width={width} height={12} rx={2.5} fill={color} />
      <Rect x={6} y={3} width={width - 7} height={6} rx={1} fill={colors.cream} />
    </G>
  );
}

/** Draws a sitting cat, centred on x. */
export function drawCat(x: number, y: number, color: string, scale = 1): ReactElement {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Path
        d="M-17 0C-24-10-21-30-10-39C-15-43-16-49-14-54L-14-67L-5-60Q0-61.5 5-60L14-67L14-54C16-49 15-43 10-39C21-30 24-10 17 0Z"
        fill={color}
      />
      <Path
        d="M14-3C34-1 38-14 29-23"
        fill="none"
        stroke={color}
        strokeWidth={6}
        strokeLinecap="round"
      />
    </G>
  );
}

/** Draws a steaming tea glass on its saucer, centred on x. */
export function drawTeaGlass(x: number, y: number, steamColor: string, scale = 1): ReactElement {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Ellipse cy={-3} rx={17} ry={3.5} fill={colors.cream} />
      <Path
        d="M-11-40H11C11-31 6-28 6.5-23C7-18 13-13 8-4H-8C-13-13-7-18-6.5-23C-6-28-11-31-11-40Z"
        fill={colors.cream}
      />
      <Path
        d="M-8.5-34H8.5C7-29 4.5-27 5-23C5.5-17 11-13 7-6H-7C-11-13-5.5-17-5-23C-4.5-27-7-29-8.5-34Z"
        fill={colors.rust}
      />
      <Path
        d="M-4-45q-4-4 0-8t0-8M4-46q-3-3 0-6t0-6"
        fill="none"
        stroke={steamColor}
        strokeWidth={1.8}
        strokeLinecap="round"
      />
    </G>
  );
}

/** Draws a potted plant, centred on x. */
export function drawPlant(x: number, y: number, scale = 1): ReactElement {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      {[-58, -29, 0, 29, 58].map((angle, index) => (
        <Path
          key={angle}
          transform={`translate(0 -20) rotate(${angle})`}
          d="M0 0C-10-12-8-26 0-36C8-26 10-12 0 0Z"
          fill={index % 2 === 0 ? colors.lightOlive : colors.olive}
        />
      ))}
      <Path d="M-13-19H13L9 0H-9Z" fill={colors.rust} />
      <Rect x={-16} y={-24} width={32} height={6} rx={2} fill={colors.orange} />
    </G>
  );
}

/** Draws a flying gull, centred on x. */
export function drawGull(x: number, y: number, color: string, scale = 1): ReactElement {
  return (
    <Path
      transform={`translate(${x} ${y}) scale(${scale})`}
      d="M-9 0Q-4-6 0 0Q4-6 9 0"
      fill="none"
      stroke={color}
      strokeWidth={1.7}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

/** Draws a four-pointed amber star, centred on (x, y). */
export function drawSparkle(x: number, y: number, scale = 1): ReactElement {
  return (
    <Path
      transform={`translate(${x} ${y}) scale(${scale})`}
      d="M0-7Q1-1 7 0Q1 1 0 7Q-1 1-7 0Q-1-1 0-7Z"
      fill={colors.amber}
    />
  );
}

/** Draws a Bosphorus ferry, centred on x. */
export function drawFerry(x: number, y: number): ReactElement {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Path
        d="M-58-14H58L53-4H-53ZM-47-24H47V-13H-47ZM-37-34H37V-23H-37ZM15-41H33V-33H15ZM-6-53H5L6-33H-7Z"
        fill={colors.cream}
      />
      <Path
        d="M-53.5-5H53.5L51 0H-51ZM-6-55H5V-50H-6ZM18-39H30V-36.5H18Z"
        fill={colors.darkBrown}
      />
      <Path d="M-50-25H50V-23H-50ZM-40-35H40V-33H-40ZM-6-50H5V-45H-6Z" fill={colors.gold} />
      <Path
        d="M-42-18H44M-32-28.5H34"
        stroke={colors.brown}
        strokeWidth={4.5}
        strokeDasharray="5 4.8"
      />
    </G>
  );
}

/** Draws `path` as a line with round ends. */
export function drawStroke(path: string, color: string, width = 2): ReactElement {
  return (
    <Path
      d={path}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
