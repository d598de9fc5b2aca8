// ─── PreviewLine ─────────────────────────────────────────────────────────────
// One line of a message or draft after a prefix such as "Bo:". They are separate texts, so that each takes its own
// direction and a right-to-left message is truncated at its end.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MessagePreview } from '@domain/conversations/conversation';
import { useTranslation } from '@/context/TranslationContext';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { usePreviewFormatter } from '@/hooks/messages/usePreviewFormatter';
import { formatFirstName } from '@/utils/formatNames';
import { rowStyles } from '../ui/ListRow';
import { ThemedText } from '../ui/ThemedText';

interface PreviewLineProps {
  prefix?: string;
  /** Emphasizes the prefix. */
  prefixTone?: 'link' | 'error';
  text: string;
}

interface MessagePreviewLineProps {
  preview: MessagePreview;
  /** Omits the name of an author other than the user. */
  isAuthorImplied?: boolean;
}

export function PreviewLine({ prefix, prefixTone, text }: PreviewLineProps): ReactElement {
  return (
    <View style={[rowStyles.texts, styles.line]}>
      {prefix !== undefined && (
        <ThemedText
          variant={prefixTone ? 'secondaryStrong' : 'secondary'}
          tone={prefixTone ?? 'secondaryText'}
          numberOfLines={1}
          style={styles.prefix}
        >
          {prefix}
        </ThemedText>
      )}
      <ThemedText variant="secondary" tone="secondaryText" numberOfLines={1} style={styles.text}>
        {text}
      </ThemedText>
    </View>
  );
}

export function MessagePreviewLine({ preview, isAuthorImplied = false }: MessagePreviewLineProps): ReactElement {
  const { t } = useTranslation();
  const { membersById, currentMember } = useMemberDirectory();
  const text = usePreviewFormatter()(preview);
  if (preview.authorId === currentMember.userId)
    return <PreviewLine prefix={t('conversations.ownPrefix')} text={text} />;
  const name = formatFirstName(membersById.get(preview.authorId));
  return <PreviewLine prefix={isAuthorImplied ? undefined : t('conversations.authorPrefix', { name })} text={text} />;
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: 3 },
  prefix: { maxWidth: '45%' },
  text: { flexShrink: 1 },
});
