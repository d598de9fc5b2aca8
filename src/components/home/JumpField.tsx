// ─── JumpField ───────────────────────────────────────────────────────────────
// The field above Home's list. While it has text, the matching channels and people replace `children`.

import type { ReactElement, ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { KEY_BINDINGS } from '@/config/keyBindings';
import { useTranslation } from '@/context/TranslationContext';
import { useHasFinePointer } from '@/hooks/common/useLayout';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { spacing } from '@/theme/tokens';
import { listKeyLabels } from '@/utils/formatKeyBinding';
import { ConversationSwitcher } from '../keyboard/ConversationSwitcher';
import { ThemedText } from '../ui/ThemedText';

export function JumpField({ isInSidebar, children }: { isInSidebar?: boolean; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isCompact = useHasFinePointer() && isInSidebar;
  const shortcut = (
    <ThemedText aria-hidden variant="caption" tone="secondaryText" style={styles.shortcut}>
      {listKeyLabels(KEY_BINDINGS.navigation.openSwitcher).join(' ')}
    </ThemedText>
  );
  return (
    <ConversationSwitcher
      inputProps={{
        ...(isInSidebar && { placeholder: t('home.jumpTo') }),
        ...(isCompact && { trailing: shortcut, style: styles.compactInput }),
      }}
      onSelect={(key) => {
        Keyboard.dismiss();
        navigation.navigate('Conversation', key, { pop: true });
      }}
    >
      {children}
    </ConversationSwitcher>
  );
}

const styles = StyleSheet.create({
  compactInput: { minHeight: 34, paddingVertical: 0, paddingStart: spacing.small, fontSize: 14 },
  shortcut: { marginEnd: spacing.medium },
});
