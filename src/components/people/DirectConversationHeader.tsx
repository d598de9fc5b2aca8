// ─── DirectConversationHeader ────────────────────────────────────────────────
// The header of a one-to-one DM: the other person's avatar, and their status or presence as the subtitle.

import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Member } from '@domain/workspaces/workspace';
import { useCustomStatus } from '@/hooks/people/useCustomStatus';
import { useMemberPresence } from '@/hooks/people/useMemberPresence';
import { spacing } from '@/theme/tokens';
import { formatPresence, formatStatus } from '@/utils/formatAvailability';
import { ScreenHeader, type ScreenHeaderProps } from '../ui/ScreenHeader';
import { ProfileAvatarButton } from './ProfileAvatarButton';

/** Below this width the avatar and three buttons would leave no room for the name. */
const AVATAR_MIN_WINDOW_WIDTH = 360;

export function DirectConversationHeader({
  peer,
  subtitle,
  ...props
}: ScreenHeaderProps & { peer: Member }): ReactElement {
  const status = useCustomStatus(peer);
  const presence = useMemberPresence(peer.userId);
  const presenceText = presence ? formatPresence(presence) : undefined;
  const hasAvatar = useWindowDimensions().width >= AVATAR_MIN_WINDOW_WIDTH;
  return (
    <ScreenHeader
      {...props}
      subtitle={subtitle ?? (status ? formatStatus(status) : presenceText)}
      leading={
        hasAvatar && (
          <View style={styles.avatar}>
            <ProfileAvatarButton hasPresence userId={peer.userId} size={38} />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  avatar: { padding: spacing.tiny },
});
