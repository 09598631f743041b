import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';
import { useAccount } from '../../context/AccountContext';

/** Returns the source for `url`, with the bearer header only if it is on our server. */
export function useImageSource(url: string | null): ImageSource | null {
  const { apiClient } = useAccount();
  // On the web, expo-image fetches again whenever the source's identity changes.
  return useMemo(
    () => (url ? { uri: url, headers: apiClient.getAuthHeaders(url) } : null),
    [apiClient, url],
  );
}
