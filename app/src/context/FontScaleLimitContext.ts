import { createContext } from 'react';
import { MAX_FONT_SCALE } from '../theme/typography';

/** The largest font scale of every Text below it; a bar whose items cannot wrap lowers it. */
export const FontScaleLimitContext = createContext(MAX_FONT_SCALE);
