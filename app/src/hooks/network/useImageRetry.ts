import { use, useCallback, useEffect, useState } from 'react';
import { ConnectivityContext } from './useOutage';

interface ImageRetry {
  /** Use it as the image's `key`. */
  retryCount: number;
  handleError: () => void;
}

/** Remounts an image that failed to load when the connection returns. */
export function useImageRetry(): ImageRetry {
  const connectivity = use(ConnectivityContext);
  const [hasFailed, setHasFailed] = useState(false);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (!hasFailed) return undefined;
    return connectivity?.subscribe(() => {
      if (connectivity.isOffline()) return;
      setHasFailed(false);
      setRetryCount(count => count + 1);
    });
  }, [connectivity, hasFailed]);

  return { retryCount, handleError: useCallback(() => setHasFailed(true), []) };
}
