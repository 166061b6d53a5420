import { View } from 'react-native';

/** Drawn over a thumbnail, so that a pale poster has an edge against the background. */
export function ThumbnailOutline() {
  return <View className="absolute inset-0 rounded-thumbnail border border-scrim/5" />;
}
