import { useCallback, useEffect, useState } from 'react';
import { Linking } from 'react-native';
import { parseDeepLink, type LinkTarget } from '../../services/deepLinks';
import { reportError } from '../../services/errorReporting';

export interface PendingLink {
  pendingLink: LinkTarget | null;
  clearPendingLink: () => void;
}

/** Holds the latest deep link until it is cleared, so that it survives sign-in and profile setup. */
export function usePendingLink(): PendingLink {
  const [pendingLink, setPendingLink] = useState<LinkTarget | null>(null);

  useEffect(() => {
    function handleUrl(url: string | null | undefined): void {
      const target = url ? parseDeepLink(url) : null;
      if (target) setPendingLink(target);
    }
    Linking.getInitialURL().then(handleUrl, reportError);
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  }, []);

  return { pendingLink, clearPendingLink: useCallback(() => setPendingLink(null), []) };
}
