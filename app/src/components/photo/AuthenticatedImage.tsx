import { Image, type ImageProps } from 'expo-image';
import { useMemo, type ReactElement } from 'react';
import { useImageRetry } from '../../hooks/network/useImageRetry';
import { useImageSource } from '../../hooks/photos/useImageSource';

interface AuthenticatedImageProps extends Omit<ImageProps, 'source' | 'placeholder'> {
  /** A URL of our server, or a local URI. */
  url: string;
  /** A base64 ThumbHash to draw while the image loads. */
  placeholder?: string;
}

/** An image that is fetched with the account's token and cached on the device. */
export function AuthenticatedImage({
  url,
  placeholder,
  contentFit = 'cover',
  ...imageProps
}: AuthenticatedImageProps): ReactElement {
  const placeholderSource = useMemo(
    () => (placeholder ? { thumbhash: placeholder } : undefined),
    [placeholder],
  );
  const { retryCount, handleError } = useImageRetry();
  return (
    <Image
      key={retryCount}
      onError={handleError}
      source={useImageSource(url)}
      recyclingKey={url}
      cachePolicy="memory-disk"
      contentFit={contentFit}
      placeholder={placeholderSource}
      placeholderContentFit={contentFit}
      {...imageProps}
    />
  );
}
