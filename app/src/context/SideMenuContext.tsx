import { createContext, use } from 'react';

interface SideMenuControls {
  openSideMenu: () => void;
  closeSideMenu: () => void;
}

export const SideMenuContext = createContext<SideMenuControls | null>(null);

/** Opens and closes the side menu from a tab's screen. */
export function useSideMenu(): SideMenuControls {
  const controls = use(SideMenuContext);
  if (!controls) throw new Error('useSideMenu requires a SideMenuLayout ancestor');
  return controls;
}
