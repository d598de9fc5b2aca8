// ─── AdminMemberList ────────────────────────────────────────────────────────
// The searchable list of people with the admin-only fields: role, two-step status and last activity.

import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MemberSecurityStatus } from '@domain/workspaces/memberSecurityCallables';
import type { Member } from '@domain/workspaces/workspace';
import { useSession } from '@/context/ServicesContext';
import { useTranslation } from '@/context/TranslationContext';
import { useMemberSearch } from '@/hooks/people/useMemberSearch';
import { useMemberSecurity } from '@/hooks/workspaces/useMemberSecurity';
import { spacing } from '@/theme/tokens';
import { formatListTime } from '@/utils/formatDate';
import { PresenceAvatar } from '../people/PresenceAvatar';
import { Button } from '../ui/Button';
import { FilterInput } from '../ui/FilterInput';
import { Icon } from '../ui/Icon';
import { rowStyles } from '../ui/ListRow';
import { NoticeBanner } from '../ui/NoticeBanner';
import { SearchedRowList } from '../ui/SearchedRowList';
import { ThemedText } from '../ui/ThemedText';
import { Touchable } from '../ui/Touchable';
import { EmptyMemberSearch } from './MemberList';

interface AdminMemberRowProps {
  member: Member;
  status: MemberSecurityStatus | undefined;
  onPress: () => void;
}

function SecurityLine({ isTwoStepEnabled, lastActiveAt }: MemberSecurityStatus): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.twoStep}>
        <Icon
          name={isTwoStepEnabled ? 'shield-checkmark' : 'shield-outline'}
          size={14}
          tone={isTwoStepEnabled ? 'link' : 'secondaryText'}
        />
        <ThemedText variant="secondary" tone={isTwoStepEnabled ? 'link' : 'secondaryText'}>
          {t(isTwoStepEnabled ? 'administration.twoStep.on' : 'administration.twoStep.off')}
        </ThemedText>
      </View>
      <ThemedText variant="secondary" tone="secondaryText">
        {lastActiveAt === null
          ? t('administration.neverActive')
          : t('administration.lastActive', { time: formatListTime(lastActiveAt) })}
      </ThemedText>
    </>
  );
}

function AdminMemberRow({
  member: { userId, displayName, email, role },
  status,
  onPress,
}: AdminMemberRowProps): ReactElement {
  const { t } = useTranslation();
  const isCurrentUser = userId === useSession().userId;
  return (
    <Touchable style={rowStyles.target} onPress={onPress}>
      <View style={rowStyles.card}>
        <PresenceAvatar userId={userId} />
        <View style={rowStyles.texts}>
          <View style={styles.heading}>
            <ThemedText variant="bodyStrong" numberOfLines={2} style={rowStyles.texts}>
              {isCurrentUser ? t('workspaces.you', { name: displayName }) : displayName}
            </ThemedText>
            <ThemedText variant="secondaryStrong" tone={role === 'member' ? 'secondaryText' : 'link'}>
              {t(`administration.roles.${role}`)}
            </ThemedText>
          </View>
          <ThemedText variant="secondary" tone="secondaryText" numberOfLines={1}>
            {email}
          </ThemedText>
          <View style={styles.security}>{status && <SecurityLine {...status} />}</View>
        </View>
      </View>
    </Touchable>
  );
}

export function AdminMemberList({ onPressMember }: { onPressMember: (member: Member) => void }): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState('');
  const { pagedMembers, ...search } = useMemberSearch(filter, {});
  const { statusesById, retryLoad } = useMemberSecurity(pagedMembers.map(({ userId }) => userId));
  return (
    <>
      <FilterInput label={t('workspaces.findPeople')} value={filter} onChangeText={setFilter} />
      {retryLoad && (
        <NoticeBanner icon="cloud-offline-outline" text={t('administration.statusUnavailable')}>
          <Button isCompact variant="text" label={t('common.retry')} onPress={retryLoad} />
        </NoticeBanner>
      )}
      <SearchedRowList
        data={pagedMembers}
        search={search}
        emptyState={<EmptyMemberSearch />}
        renderItem={({ item }) => (
          <AdminMemberRow member={item} status={statusesById.get(item.userId)} onPress={() => onPressMember(item)} />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.small },
  // The height of one line, so that the rows do not move when their statuses arrive.
  security: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.medium, minHeight: 20 },
  twoStep: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
