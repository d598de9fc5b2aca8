// ─── LongTextOffer ───────────────────────────────────────────────────────────
// Offers to send a text that is too long for a message as a file, and shows how it starts.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TimelineKey } from '@domain/messages/message';
import { useSession } from '@/context/ServicesContext';
import { useTranslation } from '@/context/TranslationContext';
import { useAction } from '@/hooks/common/useAction';
import { createTextFile } from '@/services/media/localFiles';
import { prepareFile } from '@/services/media/uploads/prepareFile';
import { MONOSPACE_FONT_FAMILY } from '@/theme/fonts';
import { radii, spacing } from '@/theme/tokens';
import { Button } from '../../ui/Button';
import { GlassCard } from '../../ui/GlassCard';
import { IconTile } from '../../ui/IconTile';
import { ThemedText } from '../../ui/ThemedText';

const PREVIEW_LENGTH = 300;

interface LongTextOfferProps {
  timelineKey: TimelineKey;
  text: string;
  /** Runs once the file has replaced the text in the draft. */
  onStaged: () => void;
}

export function LongTextOffer({ timelineKey, text, onStaged }: LongTextOfferProps): ReactElement {
  const { t } = useTranslation();
  const { drafts, stagedFiles } = useSession();
  const fileName = t('composer.longTextFileName');
  const stageFileMutation = useAction(async () => {
    // The text is removed from the draft only once the device has stored the file.
    await stagedFiles.stageFile(timelineKey, await createTextFile(text, fileName), prepareFile);
    if (drafts.getText(timelineKey) !== text) return;
    await drafts.updateDraft(timelineKey, { text: '' });
    onStaged();
  });
  return (
    <GlassCard fill="field" style={styles.card}>
      <View style={styles.file}>
        <IconTile icon="document-text-outline" tone="link" />
        <View style={styles.texts}>
          <ThemedText variant="secondaryStrong">
            {t('composer.longTextSummary', { name: fileName, count: text.split('\n').length })}
          </ThemedText>
          <ThemedText variant="secondary" tone="secondaryText" numberOfLines={2} style={styles.preview}>
            {text.slice(0, PREVIEW_LENGTH)}
          </ThemedText>
        </View>
      </View>
      <Button
        isCompact
        label={t('composer.sendAsFile')}
        isLoading={stageFileMutation.isPending}
        onPress={() => stageFileMutation.mutate()}
      />
    </GlassCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.tiny, padding: spacing.small, borderRadius: radii.medium },
  file: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  texts: { flex: 1, minWidth: 0 },
  preview: { fontFamily: MONOSPACE_FONT_FAMILY },
});
