import { createContext, use } from 'react';
import type { PlatformServices } from '../services/platform/types';

export const PlatformContext = createContext<PlatformServices | null>(null);

/** Returns the platform services that the entry point passed to App. */
export function usePlatform(): PlatformServices {
  const platform = use(PlatformContext);
  if (!platform) throw new Error('usePlatform requires a PlatformContext ancestor');
  return platform;
}
