// ─── MessageComposer ─────────────────────────────────────────────────────────
// The input and send button below a timeline, with the length counter and the edit state.

import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { MAX_MESSAGE_LENGTH } from '@domain/messages/message';
import { useInitialCaretAtEnd } from '@/hooks/common/useInitialCaretAtEnd';
import { showEmojiPicker } from '@/context/reactionSheetStore';
import { useHasFinePointer, useIsWideLayout } from '@/hooks/common/useLayout';
import { useStagedFiles } from '@/hooks/media/useStagedFiles';
import { useCaret } from '@/hooks/messages/useCaret';
import { useComposer, type ComposerOptions } from '@/hooks/messages/useComposer';
import { useComposerKeys } from '@/hooks/messages/useComposerKeys';
import { useMentionSuggestions } from '@/hooks/messages/useMentionSuggestions';
import { radii, spacing } from '@/theme/tokens';
import { formatError } from '@/utils/formatError';
import { AttachButton, StagedFileTray } from '../media/uploads/lazyUploadControls';
import { VoiceComposerRow } from '../media/voice/VoiceComposerRow';
import { ErrorText } from '../ui/ErrorText';
import { emptyInputStyle } from '../ui/growingInputProps';
import { IconButton } from '../ui/IconButton';
import { InputBox } from '../ui/InputBox';
import { NoticeBanner } from '../ui/NoticeBanner';
import { ThemedText } from '../ui/ThemedText';
import { ComposerQuote } from './ComposerQuote';
import { MentionSuggestionList } from './MentionSuggestionList';

const COUNTER_MIN_LENGTH = MAX_MESSAGE_LENGTH - 200;

interface MessageComposerProps extends ComposerOptions {
  placeholder: string;
  /** The wide layout focuses the input regardless. */
  isAutoFocused: boolean;
  onEditLast: () => void;
}

export function MessageComposer({
  placeholder,
  isAutoFocused,
  onEditLast,
  ...options
}: MessageComposerProps): ReactElement {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const { text, error, changeText, submitText } = useComposer(options);
  const caret = useCaret(inputRef, text);
  const suggestions = useMentionSuggestions(options.conversation, caret, text, changeText);
  const keyProps = useComposerKeys({
    Enter: submitText,
    ArrowUp: text === '' && options.editedMessage === null && onEditLast,
    Escape: options.editedMessage !== null && options.onEditEnd,
    ...suggestions.keyHandlers,
  });
  useInitialCaretAtEnd(inputRef);
  const isWide = useIsWideLayout();
  const hasFinePointer = useHasFinePointer();
  const isEditing = options.editedMessage !== null;
  const { length } = text.trim();
  const canRecord = useStagedFiles(options.timelineKey).length === 0 && text === '' && !isEditing;

  const submitAndFocus = (): void => {
    submitText();
    inputRef.current?.focus();
  };

  const insertEmoji = (emoji: string): void => {
    const prefix = text.slice(0, caret.caretIndex) + emoji;
    const nextText = prefix + text.slice(caret.caretIndex);
    changeText(nextText);
    caret.moveCaret(nextText, prefix.length);
  };

  return (
    <View style={styles.composer}>
      {isEditing && (
        <NoticeBanner icon="create-outline" text={t('messages.editing')}>
          <IconButton variant="plain" icon="close" label={t('messages.cancelEdit')} onPress={options.onEditEnd} />
        </NoticeBanner>
      )}
      {!isEditing && <ComposerQuote timelineKey={options.timelineKey} inputRef={inputRef} />}
      {error !== null && <ErrorText text={formatError(error)} />}
      {length >= COUNTER_MIN_LENGTH && (
        <ThemedText
          variant="secondaryStrong"
          tone={length > MAX_MESSAGE_LENGTH ? 'error' : 'secondaryText'}
          style={styles.counter}
        >
          {t('messages.characterCount', { length, limit: MAX_MESSAGE_LENGTH })}
        </ThemedText>
      )}
      {suggestions.items.length > 0 && <MentionSuggestionList {...suggestions} />}
      {!isEditing && <StagedFileTray timelineKey={options.timelineKey} />}
      <VoiceComposerRow
        timelineKey={options.timelineKey}
        canRecord={canRecord}
        onSend={options.onSend}
        style={styles.controls}
      >
        {!isEditing && <AttachButton timelineKey={options.timelineKey} />}
        <InputBox
          ref={inputRef}
          multiline
          testID="composer-input"
          label={placeholder}
          placeholder={placeholder}
          autoFocus={isAutoFocused || (isWide && hasFinePointer)}
          value={text}
          onChangeText={changeText}
          boxStyle={styles.inputBox}
          style={[styles.input, text === '' && emptyInputStyle]}
          trailing={
            <IconButton
              variant="plain"
              icon="happy-outline"
              label={t('messages.insertEmoji')}
              onPress={() => showEmojiPicker(insertEmoji)}
              style={styles.emojiButton}
            />
          }
          {...caret.inputProps}
          {...suggestions.inputProps}
          {...keyProps}
        />
        {!canRecord && (
          <IconButton
            variant="accent"
            icon={isEditing ? 'checkmark' : 'arrow-up'}
            label={t(isEditing ? 'messages.saveEdit' : 'messages.send')}
            onPress={submitAndFocus}
          />
        )}
      </VoiceComposerRow>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: 6, paddingHorizontal: spacing.screenEdge, paddingBottom: spacing.medium },
  counter: { alignSelf: 'flex-end' },
  controls: { flexDirection: 'row', alignItems: 'flex-end', gap: 6 },
  inputBox: { flex: 1, minWidth: 0, borderRadius: radii.extraLarge },
  emojiButton: { alignSelf: 'flex-end', marginVertical: -1 },
  input: { maxHeight: 160, paddingEnd: 0 },
});
