import { Image, type ImageProps } from 'expo-image';
import { createContext, use, useMemo, type ReactNode } from 'react';

export interface PictureAccess {
  apiUrl: string;
  token: string | null;
  /** Members whose photos this viewer has chosen not to see. */
  hiddenMemberIds: readonly string[];
}

export const PictureAccessContext = createContext<PictureAccess>({
  apiUrl: '',
  token: null,
  hiddenMemberIds: [],
});

interface Props extends Pick<ImageProps, 'style' | 'contentFit'> {
  /** A path on our server. */
  url: string;
  /** For a screen reader. Leave it out where the words beside the picture say it all. */
  label?: string;
}

/** A photo or logo from our server, which wants the session in a header for each one. */
export function Picture({ url, label = '', ...image }: Props): ReactNode {
  const { apiUrl, token } = use(PictureAccessContext);
  // In a browser, expo-image fetches again whenever it is handed a new object.
  const source = useMemo(
    () => (token ? { uri: apiUrl + url, headers: { Authorization: `Bearer ${token}` } } : null),
    [apiUrl, url, token],
  );
  return (
    <Image
      {...image}
      source={source}
      recyclingKey={url}
      cachePolicy="memory-disk"
      accessible={label !== ''}
      accessibilityLabel={label}
    />
  );
}
