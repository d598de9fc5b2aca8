// ─── QuickSwitcher ───────────────────────────────────────────────────────────
// The browser's dialog that opens a conversation, or the DM with a person, by name.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ConversationKey } from '@domain/conversations/conversation';
import { useTranslation } from '@/context/TranslationContext';
import { MAX_CONTENT_WIDTH, spacing } from '@/theme/tokens';
import { DialogFrame } from '../ui/DialogFrame';
import { ThemedText } from '../ui/ThemedText';
import { ConversationSwitcher } from './ConversationSwitcher';

interface QuickSwitcherProps {
  onSelect: (key: ConversationKey) => void;
  onClose: () => void;
}

export function QuickSwitcher({ onSelect, onClose }: QuickSwitcherProps): ReactElement {
  const { t } = useTranslation();
  return (
    <DialogFrame label={t('keyboard.actions.openSwitcher')} onClose={onClose} style={styles.dialog}>
      <View style={styles.content}>
        <ConversationSwitcher inputProps={{ autoFocus: true }} onSelect={onSelect} onSearch={onClose} />
        <ThemedText variant="caption" tone="secondaryText" style={styles.hint}>
          {t('keyboard.switcherHint')}
        </ThemedText>
      </View>
    </DialogFrame>
  );
}

const styles = StyleSheet.create({
  dialog: { maxWidth: MAX_CONTENT_WIDTH, height: '80%', maxHeight: 500 },
  content: { flex: 1, marginTop: 0, padding: spacing.medium },
  hint: { marginTop: spacing.small, textAlign: 'center' },
});
