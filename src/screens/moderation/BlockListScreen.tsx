// ─── BlockListScreen ─────────────────────────────────────────────────────────
// The people whom the user has blocked in the active workspace.

import type { ReactElement } from 'react';
import type { MemberBlock } from '@domain/moderation/memberBlock';
import { ProfileAvatarButton } from '@/components/people/ProfileAvatarButton';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/CardList';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { ListRow } from '@/components/ui/ListRow';
import { useTranslation } from '@/context/TranslationContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useBlockControl, useMemberBlocks } from '@/hooks/moderation/useMemberBlocks';
import { formatDate } from '@/utils/formatDate';

function BlockRow({ block: { blockedUserId, createdAt } }: { block: MemberBlock }): ReactElement {
  const { t } = useTranslation();
  const { name, toggleBlock } = useBlockControl(blockedUserId);
  return (
    <ListRow
      title={name}
      description={t('moderation.blockedOn', { date: formatDate(createdAt) })}
      leading={<ProfileAvatarButton userId={blockedUserId} size={44} />}
      trailing={
        <Button
          isCompact
          variant="secondary"
          label={t('moderation.unblock')}
          accessibleLabel={t('moderation.unblockName', { name })}
          onPress={toggleBlock}
        />
      }
    />
  );
}

export function BlockListScreen(): ReactElement {
  const { t } = useTranslation();
  const { data: blocks, error } = useMemberBlocks();
  return (
    <DetailScreen title={t('moderation.blockedPeople')} subtitle={useWorkspace().name} isScrollable={false}>
      <CardList
        items={blocks}
        error={error}
        emptyState={{
          icon: 'ban-outline',
          title: t('moderation.blockedEmptyTitle'),
          description: t('moderation.blockedEmptyDescription'),
        }}
        getKey={({ id }) => id}
        renderCard={(block) => <BlockRow block={block} />}
      />
    </DetailScreen>
  );
}
