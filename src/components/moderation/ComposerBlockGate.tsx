// ─── ComposerBlockGate ───────────────────────────────────────────────────────
// Replaces the composer of a DM with a blocked person, and explains a message that the other person's block refused.

import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getDirectPeerId, type Conversation } from '@domain/conversations/conversation';
import { useTranslation } from '@/context/TranslationContext';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { useBlockControl, useIncomingBlock } from '@/hooks/moderation/useMemberBlocks';
import { spacing } from '@/theme/tokens';
import { formatMemberName } from '@/utils/formatNames';
import { Button } from '../ui/Button';
import { NoticeBanner } from '../ui/NoticeBanner';

interface ComposerBlockGateProps extends PropsWithChildren {
  conversation: Conversation;
  /** The other person's block is read only when this is true, so opening a DM needs no further listener. */
  hasRejectedMessage: boolean;
}

function UnblockBar({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  const { name, toggleBlock } = useBlockControl(userId);
  return (
    <NoticeBanner icon="ban-outline" text={t('moderation.blocked', { name })} style={styles.bar}>
      <Button isCompact variant="secondary" label={t('moderation.unblock')} onPress={toggleBlock} />
    </NoticeBanner>
  );
}

export function ComposerBlockGate({
  conversation,
  hasRejectedMessage,
  children,
}: ComposerBlockGateProps): ReactElement {
  const { t } = useTranslation();
  const { blockedUserIds, currentMember, membersById } = useMemberDirectory();
  const peerId = getDirectPeerId(conversation, currentMember.userId);
  const incomingBlock = useIncomingBlock(hasRejectedMessage ? peerId : null).data;
  const peer = peerId === null ? undefined : membersById.get(peerId);
  if (peerId !== null && blockedUserIds.includes(peerId)) return <UnblockBar userId={peerId} />;
  return (
    <>
      {peerId !== null && incomingBlock && (
        <NoticeBanner
          icon="ban-outline"
          text={t('errors.recipient-blocked', { name: formatMemberName(peer) })}
          style={styles.bar}
        />
      )}
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { margin: spacing.screenEdge, marginTop: 0, paddingVertical: spacing.tiny },
});
