// ─── LinkCardView ────────────────────────────────────────────────────────────
// One card in a bubble: a page's preview, a meeting to join or an email address. Its author can remove it.

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LinkCard } from '@domain/messages/linkCards';
import { getSiteName } from '@domain/messages/linkUrls';
import type { Message } from '@domain/messages/message';
import { requestConfirmation } from '@/context/overlayStore';
import { useSession } from '@/context/ServicesContext';
import { useTranslation } from '@/context/TranslationContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { copyToClipboard } from '@/hooks/common/copyToClipboard';
import { useRemoveLinkCardMutation } from '@/hooks/messages/useLinkCard';
import { useOpenLink } from '@/hooks/messages/useOpenLink';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/theme/tokens';
import type { IconName } from '@/types/icons';
import { getParagraphStyle } from '@/utils/bidiText';
import { Icon } from '../ui/Icon';
import { ThemedText } from '../ui/ThemedText';
import { Touchable, type TouchableProps } from '../ui/Touchable';
import { LinkPreviewImage } from './LinkPreviewImage';
import { useBubbleColors, type BubbleColors } from './useBubbleColors';

interface PartProps {
  colors: BubbleColors;
}

interface LinkCardViewProps {
  card: LinkCard;
  message: Message;
  isOnAccent: boolean;
}

interface CardTextsProps extends PartProps {
  source: string | null;
  title: string | null;
  description?: string | null;
}

function CardTexts({ source, title, description = null, colors }: CardTextsProps): ReactElement {
  return (
    <View style={styles.texts}>
      <ThemedText variant="caption" tone={colors.secondaryTone} numberOfLines={1} style={styles.source}>
        {source}
      </ThemedText>
      {title !== null && (
        <ThemedText variant="bodyStrong" tone={colors.textTone} numberOfLines={2} style={getParagraphStyle(title)}>
          {title}
        </ThemedText>
      )}
      {description !== null && (
        <ThemedText
          variant="secondary"
          tone={colors.secondaryTone}
          numberOfLines={3}
          style={getParagraphStyle(description)}
        >
          {description}
        </ThemedText>
      )}
    </View>
  );
}

function ActionCard({ children, ...textProps }: CardTextsProps & { children: ReactNode }): ReactElement {
  return (
    <>
      <CardTexts {...textProps} />
      <View style={[styles.actions, { backgroundColor: textProps.colors.inset }]}>{children}</View>
    </>
  );
}

function CardAction({
  icon,
  label,
  colors,
  ...props
}: PartProps & TouchableProps & { icon: IconName; label: string }): ReactElement {
  return (
    <Touchable {...props} style={styles.action}>
      <Icon name={icon} size={18} tone={colors.linkTone} />
      <ThemedText variant="bodyStrong" tone={colors.linkTone}>
        {label}
      </ThemedText>
    </Touchable>
  );
}

function RemoveButton({ message, url, colors }: PartProps & { message: Message; url: string }): ReactElement {
  const { t } = useTranslation();
  const workspaceId = useWorkspace().id;
  const removeMutation = useRemoveLinkCardMutation();
  const confirmRemoval = async (): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: t('links.removeTitle'),
      description: t('links.removeDescription'),
      confirmLabel: t('links.remove'),
      isDestructive: true,
    });
    if (isConfirmed)
      removeMutation.mutate({ workspaceId, conversationId: message.conversationId, messageId: message.id, url });
  };
  return (
    <Touchable
      aria-label={t('links.removeCard')}
      disabled={removeMutation.isPending}
      onPress={() => void confirmRemoval()}
      style={styles.removeButton}
    >
      <Icon name="close" size={16} tone={colors.secondaryTone} />
    </Touchable>
  );
}

export function LinkCardView({ card, message, isOnAccent }: LinkCardViewProps): ReactElement | null {
  const { t } = useTranslation();
  const colors = useBubbleColors(isOnAccent);
  const openLink = useOpenLink();
  const isRemovable = useSession().userId === message.authorId;
  const preview = message.linkPreviews?.find(({ url }) => url === card.url);
  if (card.type === 'web' && !preview) return null;
  return (
    <View testID="link-card" style={[styles.card, { backgroundColor: colors.inset }]}>
      {preview && (
        <Touchable onPress={() => openLink(card.url)}>
          <CardTexts
            source={getSiteName(card.url)}
            title={preview.title}
            description={preview.description}
            colors={colors}
          />
          {preview.imageId ? <LinkPreviewImage message={message} imageId={preview.imageId} /> : null}
        </Touchable>
      )}
      {card.type === 'meeting' && (
        <ActionCard
          title={t('links.meeting', { provider: card.provider })}
          source={getSiteName(card.url)}
          colors={colors}
        >
          <CardAction
            icon="videocam-outline"
            label={t('links.join')}
            aria-label={t('links.joinMeeting', { provider: card.provider })}
            colors={colors}
            onPress={() => openLink(card.url)}
          />
        </ActionCard>
      )}
      {card.type === 'email' && (
        <ActionCard title={card.address} source={t('links.email')} colors={colors}>
          <CardAction
            icon="mail-outline"
            label={t('links.write')}
            aria-label={t('links.writeTo', { address: card.address })}
            colors={colors}
            onPress={() => openLink(card.url)}
          />
          <CardAction
            icon="copy-outline"
            label={t('links.copy')}
            aria-label={t('links.copyAddress', { address: card.address })}
            colors={colors}
            onPress={() => copyToClipboard(card.address)}
          />
        </ActionCard>
      )}
      {isRemovable && <RemoveButton message={message} url={card.url} colors={colors} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { width: 320, maxWidth: '100%', marginVertical: spacing.tiny, borderRadius: radii.small, overflow: 'hidden' },
  texts: { gap: 2, padding: 10 },
  source: { paddingEnd: spacing.extraLarge },
  actions: { flexDirection: 'row', flexWrap: 'wrap' },
  action: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
  },
  removeButton: {
    position: 'absolute',
    top: 0,
    end: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    padding: spacing.small,
  },
});
