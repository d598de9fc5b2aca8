// ─── CustomEmojiImage ────────────────────────────────────────────────────────
// One of the workspace's own emoji. It can be nested in a text.

import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCustomEmojiImage } from '@/hooks/media/useCustomEmojis';

/** Only a browser aligns a view inside a text, so `ViewStyle` lacks the property. */
const FRAME_STYLE: object = { verticalAlign: 'bottom' };

interface CustomEmojiImageProps {
  name: string;
  size: number;
  /** Shown while the image loads, and for a name that the workspace lacks. */
  fallback: ReactNode;
}

export function CustomEmojiImage({ name, size, fallback }: CustomEmojiImageProps): ReactElement {
  const dataUrl = useCustomEmojiImage(name);
  if (dataUrl === null) return <>{fallback}</>;
  return (
    <View style={[FRAME_STYLE, { width: size, height: size }]}>
      <Image
        accessibilityLabel={`:${name}:`}
        source={{ uri: dataUrl }}
        contentFit="contain"
        cachePolicy="memory"
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
