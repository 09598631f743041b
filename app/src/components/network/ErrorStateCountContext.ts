import { createContext, type Dispatch, type SetStateAction } from 'react';

/** The number of ErrorStates in a Screen. While there is one, it replaces the OfflineBanner. */
export const ErrorStateCountContext = createContext<[number, Dispatch<SetStateAction<number>>]>([
  0,
  () => undefined,
]);
