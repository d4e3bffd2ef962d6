import { Image, type ImageProps } from 'expo-image';
import { useMemo, type ReactElement } from 'react';

import { useAppSelector } from '../../../redux/hooks';
import { selectSessionToken } from '../../../redux/slices/sessionSlice';
import { useAdapters } from '../../../services/AdaptersContext';

type Props = Omit<ImageProps, 'source'> & {
  /** Relative to the API's address. */
  url: string;
  /** Sends the session's token and keeps the image out of the disk cache. */
  isPrivate?: boolean;
};

export function UploadedImage({ url, isPrivate = false, ...imageProps }: Props): ReactElement {
  const { apiUrl } = useAdapters();
  const token = useAppSelector(selectSessionToken);
  const source = useMemo(
    () => ({
      uri: apiUrl + url,
      headers: isPrivate ? { Authorization: `Bearer ${token}` } : undefined,
    }),
    [apiUrl, isPrivate, token, url],
  );

  return (
    <Image
      source={source}
      recyclingKey={url}
      cachePolicy={isPrivate ? 'memory' : 'memory-disk'}
      accessibilityIgnoresInvertColors
      accessibilityLabel={imageProps.alt ?? ''}
      {...imageProps}
    />
  );
}
