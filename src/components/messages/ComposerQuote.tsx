// ─── ComposerQuote ──────────────────────────────────────────────────────────
// The message that the draft quotes, above the composer's input.

import { memo, useEffect, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import type { TimelineKey } from '@domain/messages/message';
import { showErrorToast } from '@/context/overlayStore';
import { useSession } from '@/context/ServicesContext';
import { useTranslation } from '@/context/TranslationContext';
import { useDraftQuotedId } from '@/hooks/messages/useDraft';
import { IconButton } from '../ui/IconButton';
import { QuoteCard } from './QuoteCard';

interface ComposerQuoteProps {
  timelineKey: TimelineKey;
  /** Receives the focus when a quote is added. */
  inputRef: RefObject<TextInput | null>;
}

export const ComposerQuote = memo(function ComposerQuote({ timelineKey, inputRef }: ComposerQuoteProps): ReactNode {
  const { t } = useTranslation();
  const { drafts } = useSession();
  const quotedId = useDraftQuotedId(timelineKey);
  useEffect(() => {
    if (quotedId !== undefined) inputRef.current?.focus();
  }, [inputRef, quotedId]);
  if (quotedId === undefined) return null;
  return (
    <View style={styles.row}>
      <QuoteCard conversationId={timelineKey.conversationId} quotedId={quotedId} style={styles.card} />
      <IconButton
        variant="plain"
        icon="close"
        label={t('messageActions.removeQuote')}
        onPress={() => void drafts.updateDraft(timelineKey, { quotedId: undefined }).catch(showErrorToast)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  card: { flex: 1, minWidth: 0 },
});
