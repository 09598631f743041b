import { i18n } from '@derkenar/app/src/i18n';

const MAX_HISTORY_DEPTH = 12;

function getHistoryDepth(): number {
  return (history.state as { depth?: number } | null)?.depth ?? 0;
}

/** Closes the top dialog or screen. Returns false when there is neither. */
function navigateBack(): boolean {
  if (document.querySelector('[aria-modal="true"]')) {
    return document.dispatchEvent(new KeyboardEvent('keyup', { key: 'Escape' }));
  }
  const selector = `[aria-label="${i18n.t('common.back')}"], [aria-label="${i18n.t('common.cancel')}"]`;
  const button = Array.from(document.querySelectorAll<HTMLElement>(selector)).find(
    element => !element.closest('[aria-hidden="true"]'),
  );
  button?.click();
  return button !== undefined;
}

/** Makes the browser's Back button act as Android's does. Returns the function that undoes this. */
export function bindBrowserBack(): () => void {
  const controller = new AbortController();
  const options = { capture: true, signal: controller.signal };
  let depth = getHistoryDepth();
  // Browsers skip history entries that were added without a user gesture.
  window.addEventListener(
    'click',
    event => {
      if (!event.isTrusted || depth >= MAX_HISTORY_DEPTH) return;
      depth += 1;
      history.pushState({ depth }, '');
    },
    options,
  );
  window.addEventListener(
    'popstate',
    () => {
      const isBack = getHistoryDepth() < depth;
      depth = getHistoryDepth();
      if (isBack && !navigateBack()) history.back();
    },
    options,
  );
  return () => controller.abort();
}
