// ─── QuickSwitcher ───────────────────────────────────────────────────────────
// The browser's dialog that opens a conversation, or the DM with a person, by name.

import { useId, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View, type TextInputKeyPressEvent } from 'react-native';
import { getConversationKey, type ConversationKey } from '@domain/conversations/conversation';
import type { ConversationTarget } from '@/hooks/conversations/useConversationTargets';
import { useOpenDirectConversation } from '@/hooks/conversations/useOpenDirectConversation';
import { useSwitcherOptions } from '@/hooks/keyboard/useSwitcherOptions';
import { MAX_CONTENT_WIDTH, spacing } from '@/theme/tokens';
import { formatError } from '@/utils/formatError';
import { DialogFrame } from '../ui/DialogFrame';
import { ErrorText } from '../ui/ErrorText';
import { FilterInput } from '../ui/FilterInput';
import { EmptyState } from '../ui/StateViews';
import { ThemedText } from '../ui/ThemedText';
import { SwitcherOptionRow } from './SwitcherOptionRow';

const INDEX_OFFSETS_BY_KEY: Record<string, number> = { ArrowDown: 1, ArrowUp: -1 };

interface QuickSwitcherProps {
  onSelect: (key: ConversationKey) => void;
  onClose: () => void;
}

export function QuickSwitcher({ onSelect, onClose }: QuickSwitcherProps): ReactElement {
  const { t } = useTranslation();
  const label = t('keyboard.actions.openSwitcher');
  const listId = useId();
  const [filter, setFilter] = useState('');
  // The selection is kept by id, because a new message can reorder the options.
  const [selectedId, setSelectedId] = useState<string>();
  const options = useSwitcherOptions(filter);
  const selectedIndex = Math.max(
    0,
    options.findIndex(({ id }) => id === selectedId),
  );
  const hasOptions = options.length > 0;
  const opening = useOpenDirectConversation(onSelect);

  const openOption = (option: ConversationTarget | undefined): void => {
    if (option?.conversation) onSelect(getConversationKey(option.conversation));
    else if (option) opening.mutate(option.id);
  };
  const changeFilter = (text: string): void => {
    setFilter(text);
    setSelectedId(undefined);
  };
  const moveSelection = (event: TextInputKeyPressEvent): void => {
    const offset = INDEX_OFFSETS_BY_KEY[event.nativeEvent.key];
    if (offset === undefined) return;
    event.preventDefault();
    setSelectedId(options.at((selectedIndex + offset) % options.length)?.id);
  };

  return (
    <DialogFrame label={label} onClose={onClose} style={styles.dialog}>
      <View style={styles.content}>
        <FilterInput
          autoFocus
          role="combobox"
          aria-expanded={hasOptions}
          aria-controls={listId}
          aria-activedescendant={hasOptions ? `${listId}-${selectedIndex}` : undefined}
          autoComplete="off"
          blurOnSubmit={false}
          label={label}
          value={filter}
          trailing={opening.isPending && <ActivityIndicator aria-label={t('common.loading')} style={styles.spinner} />}
          onChangeText={changeFilter}
          onKeyPress={moveSelection}
          onSubmitEditing={() => openOption(options[selectedIndex])}
        />
        {opening.error && <ErrorText text={formatError(opening.error)} />}
        {hasOptions ? (
          <div id={listId} role="listbox" aria-label={label} tabIndex={-1} style={{ flex: 1, overflowY: 'auto' }}>
            {options.map((option, index) => (
              <SwitcherOptionRow
                key={option.id}
                elementId={`${listId}-${index}`}
                option={option}
                isSelected={index === selectedIndex}
                onPress={() => openOption(option)}
              />
            ))}
          </div>
        ) : (
          <EmptyState icon="search-outline" title={t('keyboard.noMatches')} />
        )}
        <ThemedText variant="caption" tone="secondaryText" style={styles.hint}>
          {t('keyboard.switcherHint')}
        </ThemedText>
      </View>
    </DialogFrame>
  );
}

const styles = StyleSheet.create({
  dialog: { maxWidth: MAX_CONTENT_WIDTH, height: '80%', maxHeight: 500 },
  content: { flex: 1, gap: spacing.small, marginTop: 0, padding: spacing.medium },
  spinner: { marginEnd: spacing.medium },
  hint: { textAlign: 'center' },
});
