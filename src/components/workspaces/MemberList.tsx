// ─── MemberList ──────────────────────────────────────────────────────────────
// A searchable, paged list of people, optionally with checkboxes.

import { unionBy } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import type { Member } from '@domain/workspaces/workspace';
import { useSession } from '@/context/ServicesContext';
import { useTranslation } from '@/context/TranslationContext';
import { useMemberSearch, type MemberScope } from '@/hooks/people/useMemberSearch';
import { formatMemberDetail } from '@/utils/formatNames';
import { PresenceAvatar } from '../people/PresenceAvatar';
import { FilterInput } from '../ui/FilterInput';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { SearchedRowList } from '../ui/SearchedRowList';
import { EmptyState } from '../ui/StateViews';
import { ThemedText } from '../ui/ThemedText';

interface MemberListProps extends MemberScope {
  /** Listed before all other members while no filter is typed. */
  firstMember?: Member;
  /** Turns the rows into checkboxes. */
  selectedIds?: string[];
  onPressMember: (member: Member) => void;
}

interface MemberRowProps {
  member: Member;
  isChecked: boolean | undefined;
  onPress: () => void;
}

function MemberRow({ member, isChecked, onPress }: MemberRowProps): ReactElement {
  const { t } = useTranslation();
  const isCurrentUser = member.userId === useSession().userId;
  const rowProps =
    isChecked === undefined
      ? {
          trailing: member.role === 'admin' && (
            <ThemedText variant="secondaryStrong" tone="link">
              {t('workspaces.admin')}
            </ThemedText>
          ),
        }
      : {
          role: 'checkbox' as const,
          'aria-checked': isChecked,
          trailing: <Icon name={isChecked ? 'checkmark-circle' : 'ellipse-outline'} size={24} tone="link" />,
        };
  return (
    <ListRow
      title={isCurrentUser ? t('workspaces.you', { name: member.displayName }) : member.displayName}
      description={formatMemberDetail(member)}
      leading={<PresenceAvatar userId={member.userId} />}
      onPress={onPress}
      {...rowProps}
    />
  );
}

export function EmptyMemberSearch(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="people-outline"
      title={t('workspaces.noPeopleFound')}
      description={t('workspaces.noPeopleFoundDescription')}
    />
  );
}

export function MemberList({ firstMember, selectedIds, onPressMember, ...scope }: MemberListProps): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState('');
  const { pagedMembers, ...search } = useMemberSearch(filter, scope);
  const isUnfiltered = filter.trim() === '';
  const members = isUnfiltered && firstMember ? unionBy([firstMember], pagedMembers, ({ id }) => id) : pagedMembers;
  return (
    <>
      <FilterInput label={t('workspaces.findPeople')} value={filter} onChangeText={setFilter} />
      <SearchedRowList
        data={members}
        search={search}
        emptyState={<EmptyMemberSearch />}
        renderItem={({ item }) => (
          <MemberRow member={item} isChecked={selectedIds?.includes(item.userId)} onPress={() => onPressMember(item)} />
        )}
      />
    </>
  );
}
