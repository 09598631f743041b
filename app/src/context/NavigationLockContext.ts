import { createContext } from 'react';

/** True inside a meeting, which another screen would hide and mute. Controls that open one are omitted. */
export const NavigationLockContext = createContext(false);
