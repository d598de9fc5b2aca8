// ─── MemberAvatar ────────────────────────────────────────────────────────────
// A person's initials on a colour that their user id selects.

import { sumBy } from 'es-toolkit';
import { Suspense, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { truncateText } from '@domain/common/text';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { brandColors, radii } from '@/theme/tokens';
import { createLazyView } from '@/utils/lazyComponents';
import { Icon } from '../ui/Icon';
import { ThemedText } from '../ui/ThemedText';

const ARABIC_START_PATTERN = /^[\u0620-\u06D3]/;
const ZERO_WIDTH_NON_JOINER = '\u200C';

/** Lazy, since the start script needs no other image, and the photo's URL needs the server. */
const ProfilePhoto = createLazyView((views) => views.ProfilePhoto);

interface MemberAvatarProps {
  userId: string;
  size?: number;
}

function formatInitials(name: string): string {
  const [firstWord = '', ...otherWords] = name.split(' ');
  // Adjacent Arabic letters would join and form a word.
  const separator = ARABIC_START_PATTERN.test(firstWord) ? ZERO_WIDTH_NON_JOINER : '';
  return (truncateText(firstWord, 1) + separator + truncateText(otherWords.at(-1) ?? '', 1)).toUpperCase();
}

export function selectAvatarFill(userId: string): string | undefined {
  const { avatarFills } = brandColors;
  return avatarFills[sumBy(Array.from(userId), (character) => character.charCodeAt(0)) % avatarFills.length];
}

export function MemberAvatar({ userId, size = 44 }: MemberAvatarProps): ReactElement {
  const member = useMemberDirectory().membersById.get(userId);
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: selectAvatarFill(userId) },
        size <= 20 && styles.small,
      ]}
    >
      {member && member.status !== 'deleted' ? (
        <ThemedText
          variant="heading"
          tone="onAccent"
          allowFontScaling={false}
          selectable={false}
          style={{ fontSize: size * 0.34, lineHeight: size * 0.5 }}
        >
          {formatInitials(member.displayName)}
        </ThemedText>
      ) : (
        <Icon name="person" size={size * 0.45} tone="onAccent" />
      )}
      {member?.avatarUrl ? (
        <Suspense>
          <ProfilePhoto userId={userId} avatarUrl={member.avatarUrl} />
        </Suspense>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  small: { borderWidth: 1 },
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: brandColors.avatarRim,
  },
});
