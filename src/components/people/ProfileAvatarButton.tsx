// ─── ProfileAvatarButton ─────────────────────────────────────────────────────
// An avatar that opens the person's profile card. Its touch target extends beyond a small avatar.

import type { ReactElement } from 'react';
import { useTranslation } from '@/context/TranslationContext';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { useOpenMemberProfile } from '@/hooks/people/useOpenMemberProfile';
import { MIN_TOUCH_SIZE, radii } from '@/theme/tokens';
import { formatMemberName } from '@/utils/formatNames';
import { Touchable } from '../ui/Touchable';
import { MemberAvatar } from '../workspaces/MemberAvatar';
import { PresenceAvatar } from './PresenceAvatar';

interface ProfileAvatarButtonProps {
  userId: string;
  size?: number;
  hasPresence?: boolean;
}

export function ProfileAvatarButton({
  userId,
  size = MIN_TOUCH_SIZE,
  hasPresence = false,
}: ProfileAvatarButtonProps): ReactElement {
  const { t } = useTranslation();
  const openMemberProfile = useOpenMemberProfile();
  const name = formatMemberName(useMemberDirectory().membersById.get(userId));
  const padding = Math.max(0, MIN_TOUCH_SIZE - size) / 2;
  const Avatar = hasPresence ? PresenceAvatar : MemberAvatar;
  return (
    <Touchable
      aria-label={t('people.viewProfile', { name })}
      onPress={() => openMemberProfile(userId)}
      style={{ width: size + 2 * padding, padding, margin: -padding, borderRadius: radii.full }}
    >
      <Avatar userId={userId} size={size} />
    </Touchable>
  );
}
