// ─── MemberProfileCard ───────────────────────────────────────────────────────
// A person's picture, name, title and presence with the contact buttons, then their status, local time and email.

import { compact } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Member } from '@domain/workspaces/workspace';
import { useSession } from '@/context/ServicesContext';
import { useTranslation } from '@/context/TranslationContext';
import { copyToClipboard } from '@/hooks/common/copyToClipboard';
import { useCurrentMinute } from '@/hooks/common/useCurrentMinute';
import { useCustomStatus, useMemberPresence } from '@/hooks/people/usePresence';
import { radii, spacing } from '@/theme/tokens';
import { formatLocalTime, formatPresence } from '@/utils/formatAvailability';
import { formatGuestTerm } from '@/utils/formatRole';
import { GlassCard } from '../ui/GlassCard';
import { RowGroupCard } from '../ui/GroupedList';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { ThemedText } from '../ui/ThemedText';
import { CustomStatusRow } from './CustomStatusRow';
import { OwnStatusRow } from './OwnStatusRow';
import { PresenceAvatar } from './PresenceAvatar';

export function MemberProfileCard({ member, buttons }: { member: Member; buttons: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { userId, displayName, jobTitle, email, role } = member;
  const isCurrentUser = userId === useSession().userId;
  const presence = useMemberPresence(userId);
  const status = useCustomStatus(member);
  const now = useCurrentMinute();
  const localTime = presence && formatLocalTime(now, presence.timeZone);
  return (
    <>
      <GlassCard style={styles.card}>
        <PresenceAvatar userId={userId} size={96} />
        <ThemedText role="heading" aria-level={2} variant="title" style={styles.text}>
          {displayName}
        </ThemedText>
        {jobTitle ? <ThemedText style={styles.text}>{jobTitle}</ThemedText> : null}
        <ThemedText variant="secondary" tone="secondaryText" style={styles.text}>
          {compact([
            role === 'admin' && t('workspaces.admin'),
            role === 'guest' && formatGuestTerm(member.accessEndsAt),
            role === 'app' && t('messages.app'),
            presence && formatPresence(presence),
          ]).join(' · ')}
        </ThemedText>
        <View style={styles.buttons}>{buttons}</View>
      </GlassCard>
      <RowGroupCard>
        {isCurrentUser ? <OwnStatusRow /> : status && <CustomStatusRow status={status} />}
        {localTime !== null && <ListRow icon="time-outline" title={localTime} description={t('people.localTime')} />}
        {email !== '' && (
          <ListRow
            icon="mail-outline"
            title={email}
            titleLineCount={4}
            description={t('people.email')}
            trailing={
              <IconButton
                variant="plain"
                icon="copy-outline"
                label={t('people.copyEmail')}
                onPress={() => copyToClipboard(email)}
              />
            }
          />
        )}
      </RowGroupCard>
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.tiny, padding: 20, borderRadius: radii.extraLarge },
  // The minimum height keeps the buttons in position when the presence arrives.
  text: { minHeight: 18, textAlign: 'center' },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignSelf: 'stretch',
    gap: spacing.small,
    marginTop: spacing.medium,
  },
});
