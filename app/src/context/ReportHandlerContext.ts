import { createContext } from 'react';
import type { ReportParams } from '../navigation/types';

/** Opens a report in place of the Report screen, which would hide and mute a meeting. */
export const ReportHandlerContext = createContext<((params: ReportParams) => void) | null>(null);
