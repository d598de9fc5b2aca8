// ─── ProfilePhoto ────────────────────────────────────────────────────────────
// A person's photo, rendered over the initials of their avatar once it has loaded.

import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useProfilePhotoSource } from '@/hooks/media/useMediaSource';
import { radii } from '@/theme/tokens';

export function ProfilePhoto({ userId, avatarUrl }: { userId: string; avatarUrl: string }): ReactElement {
  const { source } = useProfilePhotoSource(userId, avatarUrl);
  return (
    <Image
      accessibilityLabel=""
      recyclingKey={avatarUrl}
      source={source}
      style={[StyleSheet.absoluteFill, styles.photo]}
    />
  );
}

const styles = StyleSheet.create({
  photo: { borderRadius: radii.full },
});
