import { useEffect, type ReactElement, type ReactNode } from 'react';
import { bindBrowserBack } from './browserBack';
import { DisplayEmulator } from './DisplayEmulator';

// useSafeAreaFrame reports the size of the html element.
// The transform makes the body the containing block of modals, which are fixed-position portals.
// A covered screen keeps its layout, or its list would lose the scroll position.
const FRAME_CSS = `
#root [aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden; }
@media (min-width: 520px) {
  html:not([data-unframed]) { width: 390px; margin: 0 auto; background: #2b211a; }
  html:not([data-unframed]) body {
    transform: translateZ(0);
    box-shadow: 0 0 48px rgba(0, 0, 0, 0.45);
  }
}`;

/** Shows `children` at phone width in a wide browser window. */
export function PhoneFrame({ children }: { children: ReactNode }): ReactElement {
  useEffect(() => bindBrowserBack(), []);
  return (
    <>
      <style>{FRAME_CSS}</style>
      <DisplayEmulator>{children}</DisplayEmulator>
    </>
  );
}
