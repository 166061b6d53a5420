import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../hooks/useAppContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { reportError } from '../../services/crashReporting';
import { findPreviewUri, keepPreview } from '../../state/previewFiles';
import { durations } from '../../theme/tokens';
import { Icon } from '../controls/Icon';

type PreviewImageProps = {
  /** Relative to the API's address. */
  url: string;
  /** Drawn over the image, and transparent until it has loaded. */
  children?: ReactNode;
};

/** `localUri` is the phone's own copy, or null if there is none. */
type Fallback = { attemptKey: string; localUri: string | null };

/**
 * Fills its parent. An image that failed shows the copy kept when it last loaded, and is requested
 * again when the connection changes.
 */
export function PreviewImage({ url, children }: PreviewImageProps) {
  const services = useServices();
  const { http, files } = services;
  const uri = http.getUri({ url });
  const attemptKey = `${uri} ${useIsOnline()}`;
  const [fallback, setFallback] = useState<Fallback | null>(null);
  const [loadedUrl, setLoadedUrl] = useState<string | null>(null);
  const hasFailed = fallback?.attemptKey === attemptKey;
  const shownUri = hasFailed ? fallback.localUri : uri;

  async function handleError(): Promise<void> {
    setFallback({ attemptKey, localUri: hasFailed ? null : await findPreviewUri(files, url) });
  }

  function handleLoad(): void {
    setLoadedUrl(url);
    if (!hasFailed) {
      setFallback(null);
      // A copy that fails, as without a connection, is made when the image next loads.
      void Promise.allSettled([keepPreview(services, url)]);
    }
  }

  if (shownUri === null) {
    return (
      <View className="absolute inset-0 items-center justify-center">
        <Icon name="media-image" size={28} color="outlineInput" />
      </View>
    );
  }
  return (
    <>
      <Image
        source={{ uri: shownUri }}
        cachePolicy="memory-disk"
        recyclingKey={uri}
        style={StyleSheet.absoluteFill}
        transition={durations.selectionChange}
        onError={() => void handleError().catch(reportError)}
        onLoad={handleLoad}
      />
      {children && (
        <View style={[StyleSheet.absoluteFill, { opacity: loadedUrl === url ? 1 : 0 }]}>
          {children}
        </View>
      )}
    </>
  );
}
