// ─── OutsideDomainMembers ────────────────────────────────────────────────────
// The other members whose email is outside the SSO domain, so that SSO cannot match them to their account.

import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { isEmailInDomain } from '@domain/sso/ssoConnection';
import { useTranslation } from '@/context/TranslationContext';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { useMemberSearch } from '@/hooks/people/useMemberSearch';
import { Button } from '../ui/Button';
import { PendingState } from '../ui/StateViews';
import { ThemedText } from '../ui/ThemedText';
import { TitledCard } from '../ui/TitledCard';

const INITIAL_ROW_COUNT = 5;
const PAGE_ROW_COUNT = 50;

export function OutsideDomainMembers({ domain }: { domain: string }): ReactElement | null {
  const { t } = useTranslation();
  const { currentMember } = useMemberDirectory();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  // The test sign-in links the admin's own account, regardless of its email.
  const { members, isSearching, error, retrySearch } = useMemberSearch('', {
    isListed: ({ id, email }) => id !== currentMember.id && !isEmailInDomain(email, domain),
    minMatchCount: Infinity,
  });
  if (isSearching || error) return <PendingState error={error} onRetry={retrySearch} />;
  if (members.length === 0) return null;
  return (
    <TitledCard
      title={t('sso.outsideTitle', { count: members.length, domain })}
      description={t('sso.outsideDescription')}
    >
      {members.slice(0, rowCount).map(({ id, displayName, email }) => (
        <View key={id}>
          <ThemedText variant="bodyStrong">{displayName}</ThemedText>
          <ThemedText selectable variant="secondary" tone="secondaryText">
            {email}
          </ThemedText>
        </View>
      ))}
      {members.length > rowCount && (
        <Button variant="text" label={t('sso.showMore')} onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)} />
      )}
    </TitledCard>
  );
}
