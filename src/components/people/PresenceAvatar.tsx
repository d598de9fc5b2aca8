// ─── PresenceAvatar ──────────────────────────────────────────────────────────
// An avatar with a green dot while the person is online. Each one listens to a document, so timelines have none.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/context/TranslationContext';
import { useMemberPresence } from '@/hooks/people/usePresence';
import { brandColors, radii } from '@/theme/tokens';
import { MemberAvatar } from '../workspaces/MemberAvatar';

const DOT_SIZE = 14;

function PresenceDot({ userId, size }: { userId: string; size: number }): ReactElement | null {
  const { t } = useTranslation();
  if (!useMemberPresence(userId)?.isOnline) return null;
  return <View role="img" aria-label={t('people.online')} style={[styles.dot, { width: size, height: size }]} />;
}

export function PresenceAvatar({ userId, size = 44 }: { userId: string; size?: number }): ReactElement {
  return (
    <View>
      <MemberAvatar userId={userId} size={size} />
      <PresenceDot userId={userId} size={Math.max(Math.min(DOT_SIZE, size * 0.45), size / 4)} />
    </View>
  );
}

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    end: 0,
    bottom: 0,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: brandColors.onAccent,
    backgroundColor: brandColors.online,
  },
});
