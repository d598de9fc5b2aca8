// ─── MemberSafetyRows ────────────────────────────────────────────────────────
// The rows of another person's profile that block and report them.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Member } from '@domain/workspaces/workspace';
import { useSession } from '@/context/ServicesContext';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { useBlockControl } from '@/hooks/moderation/useMemberBlocks';
import { ListRow } from '../ui/ListRow';

export function MemberSafetyRows({ member: { workspaceId, userId } }: { member: Member }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { name, isBlocked, toggleBlock } = useBlockControl(userId);
  if (useSession().userId === userId) return null;
  return (
    <>
      <ListRow
        isDestructive={!isBlocked}
        icon="ban-outline"
        title={t(isBlocked ? 'moderation.unblockName' : 'moderation.blockName', { name })}
        trailing={null}
        onPress={toggleBlock}
      />
      <ListRow
        isDestructive
        icon="flag-outline"
        title={t('moderation.reportName', { name })}
        onPress={() => navigation.navigate('NewReport', { workspaceId, userId })}
      />
    </>
  );
}
