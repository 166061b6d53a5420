import type { ImageProps } from 'expo-image';
import { createElement, useEffect, useEffectEvent } from 'react';

/** A host element named `Image` that reports each source as displayed. */
export function Image(props: ImageProps) {
  const sourceKey = JSON.stringify(props.source);
  const reportDisplay = useEffectEvent(() => props.onDisplay?.());
  useEffect(() => {
    const timer = setTimeout(() => reportDisplay());
    return () => clearTimeout(timer);
  }, [sourceKey]);
  return createElement('Image', props);
}

Image.prefetch = jest.fn(async () => true);
Image.getCachePathAsync = jest.fn(async () => null);
