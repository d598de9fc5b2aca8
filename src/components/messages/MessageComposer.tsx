// ─── MessageComposer ─────────────────────────────────────────────────────────
// The input below a timeline, with its toolbar, autocomplete and send button.

import { compact } from 'es-toolkit';
import { memo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { canPostTopLevel } from '@domain/access/conversationAccess';
import { parseCommand } from '@domain/commands/commands';
import { MAX_MESSAGE_LENGTH } from '@domain/messages/message';
import { isInCodeFence } from '@domain/messages/textEditing';
import type { MenuAction } from '@/context/overlayStore';
import { useTranslation } from '@/context/TranslationContext';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { useInitialCaretAtEnd } from '@/hooks/common/useInitialCaretAtEnd';
import { useHasFinePointer, useIsWideLayout } from '@/hooks/common/useLayout';
import { useStableCallback } from '@/hooks/common/useStableCallback';
import { useStagedFiles } from '@/hooks/media/useStagedFiles';
import { useCaret } from '@/hooks/messages/useCaret';
import {
  useComposer,
  useComposerServices,
  type ComposerOptions,
  type ComposerServices,
  type SubmitOptions,
} from '@/hooks/messages/useComposer';
import { useComposerKeys } from '@/hooks/messages/useComposerKeys';
import { useOpenNewPoll } from '@/hooks/messages/useOpenNewPoll';
import { useSuggestions } from '@/hooks/messages/useSuggestions';
import { useTextEditor } from '@/hooks/messages/useTextEditor';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/theme/tokens';
import { AttachButton } from '../media/uploads/AttachButton';
import { LongTextOffer } from '../media/uploads/LongTextOffer';
import { StagedFileTray } from '../media/uploads/StagedFileTray';
import { VoiceComposerRow } from '../media/voice/VoiceComposerRow';
import { ScheduledNotice } from '../saved/ScheduledNotice';
import { SendTimeSheet } from '../saved/SendTimeSheet';
import { emptyInputStyle } from '../ui/growingInputProps';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { InputBox } from '../ui/InputBox';
import { NoticeBanner } from '../ui/NoticeBanner';
import { ThemedText } from '../ui/ThemedText';
import { Touchable } from '../ui/Touchable';
import { AbsenceNotice, CommandHint, FailureNotice } from './ComposerNotices';
import { ComposerQuote } from './ComposerQuote';
import { FormattingToolbar } from './FormattingToolbar';
import { SuggestionList } from './SuggestionList';

const COUNTER_MIN_LENGTH = MAX_MESSAGE_LENGTH - 200;

interface MessageComposerProps extends ComposerOptions {
  placeholder: string;
  /** The wide layout focuses the input regardless. */
  isAutoFocused: boolean;
  onEditLast: () => void;
}

function ComposerForm({
  placeholder,
  isAutoFocused,
  onEditLast,
  ...options
}: MessageComposerProps & ComposerServices): ReactElement {
  const { t } = useTranslation();
  const { conversation, timelineKey, commands } = options;
  const { currentMember } = useMemberDirectory();
  const isEditing = options.editedMessage !== null;
  const inputRef = useRef<TextInput>(null);
  const composer = useComposer(options);
  const { text, failure, isBroadcast, mentionedIds, changeText, submitText } = composer;
  const caret = useCaret(inputRef, text);
  const suggestions = useSuggestions(caret, text, changeText);
  const openNewPoll = useOpenNewPoll();
  const [isToolbarRequested, setIsToolbarRequested] = useState(false);
  const [isChoosingTime, setIsChoosingTime] = useState(false);

  const { handleChange, formatSelection, startMention, pickEmoji } = useTextEditor(text, caret, changeText);
  const submitAndFocus = (submitOptions?: SubmitOptions): void => {
    submitText(submitOptions);
    inputRef.current?.focus();
  };
  // Stable handlers keep the buttons from rendering at each key.
  const handleSend = useStableCallback(() => submitAndFocus());
  const chooseSendTime = useStableCallback(() => setIsChoosingTime(true));

  const keyProps = useComposerKeys(
    {
      Enter: () => submitText(),
      ArrowUp: text === '' && !isEditing && onEditLast,
      Escape: isEditing && options.onEditEnd,
      ...suggestions.keyHandlers,
    },
    { onFormat: formatSelection, isLineBreakExpected: () => isInCodeFence(text, caret.readSelection().start) },
  );
  useInitialCaretAtEnd(inputRef);
  const isWide = useIsWideLayout();
  const hasFinePointer = useHasFinePointer();
  // A thread's pane is as narrow as a phone.
  const hasInnerToolbar = isWide && timelineKey.parentId === null;
  const { length } = text.trim();
  const canRecord = useStagedFiles(timelineKey).length === 0 && text === '' && !isEditing;
  const canSchedule = !canRecord && !isEditing;
  const invocation = isEditing || failure || suggestions.items.length > 0 ? null : parseCommand(text);
  const command = invocation && commands.listCommands().find(({ name }) => name === invocation.name);

  const listOtherActions = useStableCallback((): MenuAction[] =>
    compact<MenuAction | false>([
      { label: t('polls.poll'), icon: 'stats-chart-outline', onPress: () => openNewPoll(timelineKey) },
      canSchedule && { label: t('scheduled.sendLater'), icon: 'time-outline', onPress: chooseSendTime },
      !hasInnerToolbar && {
        label: t(isToolbarRequested ? 'composer.hideFormatting' : 'composer.formatting'),
        icon: 'text-outline',
        onPress: () => setIsToolbarRequested(!isToolbarRequested),
      },
    ]),
  );
  const attachButton = !isEditing && (
    <AttachButton
      timelineKey={timelineKey}
      variant={hasInnerToolbar ? 'plain' : 'glass'}
      listOtherActions={listOtherActions}
    />
  );
  const sendButton = !canRecord && (
    <IconButton
      variant="accent"
      icon={isEditing ? 'checkmark' : 'arrow-up'}
      label={t(isEditing ? 'messages.saveEdit' : 'messages.send')}
      onPress={handleSend}
      onLongPress={canSchedule ? chooseSendTime : undefined}
    />
  );
  const trailing = hasInnerToolbar ? (
    <View style={styles.innerToolbar}>
      {attachButton}
      <FormattingToolbar onFormat={formatSelection} onMention={startMention} onEmoji={pickEmoji} />
      {canSchedule && (
        <IconButton variant="plain" icon="time-outline" label={t('scheduled.sendLater')} onPress={chooseSendTime} />
      )}
      {sendButton}
    </View>
  ) : (
    <IconButton
      variant="plain"
      icon="happy-outline"
      label={t('messages.insertEmoji')}
      onPress={pickEmoji}
      style={styles.emojiButton}
    />
  );

  return (
    <View style={styles.composer}>
      {isEditing ? (
        <NoticeBanner icon="create-outline" text={t('messages.editing')}>
          <IconButton variant="plain" icon="close" label={t('messages.cancelEdit')} onPress={options.onEditEnd} />
        </NoticeBanner>
      ) : (
        <>
          <ScheduledNotice timelineKey={timelineKey} />
          <ComposerQuote timelineKey={timelineKey} inputRef={inputRef} />
        </>
      )}
      {mentionedIds.length > 0 && (
        <AbsenceNotice conversation={conversation} mentionedIds={mentionedIds} onClose={composer.clearMentionedIds} />
      )}
      {failure && <FailureNotice failure={failure} onSubmit={submitAndFocus} />}
      {length > MAX_MESSAGE_LENGTH && !isEditing && (
        <LongTextOffer timelineKey={timelineKey} text={text} onStaged={() => submitAndFocus(failure?.options)} />
      )}
      {length >= COUNTER_MIN_LENGTH && (
        <ThemedText
          variant="secondaryStrong"
          tone={length > MAX_MESSAGE_LENGTH ? 'error' : 'secondaryText'}
          style={styles.counter}
        >
          {t('messages.characterCount', { length, limit: MAX_MESSAGE_LENGTH })}
        </ThemedText>
      )}
      {command && <CommandHint key={command.name} command={command} argumentText={invocation.argumentText} />}
      {suggestions.query && (
        <SuggestionList
          {...suggestions}
          query={suggestions.query}
          conversation={conversation}
          commands={isEditing ? null : commands}
        />
      )}
      {!isEditing && <StagedFileTray timelineKey={timelineKey} />}
      {timelineKey.parentId !== null && !isEditing && canPostTopLevel(currentMember, conversation) && (
        <Touchable
          role="checkbox"
          aria-checked={isBroadcast}
          onPress={() => composer.setIsBroadcast(!isBroadcast)}
          style={styles.broadcastOption}
        >
          <Icon
            name={isBroadcast ? 'checkbox' : 'square-outline'}
            size={18}
            tone={isBroadcast ? 'link' : 'secondaryText'}
          />
          <ThemedText
            variant="secondary"
            tone="secondaryText"
            numberOfLines={1}
            selectable={false}
            style={styles.broadcastText}
          >
            {conversation.name === null
              ? t('threads.alsoSendToDirect')
              : t('threads.alsoSendToChannel', { name: conversation.name })}
          </ThemedText>
        </Touchable>
      )}
      {!hasInnerToolbar && (isToolbarRequested || (text !== '' && caret.selection.start !== caret.selection.end)) && (
        <View style={styles.outerToolbar}>
          <FormattingToolbar onFormat={formatSelection} onMention={startMention} />
        </View>
      )}
      <VoiceComposerRow
        timelineKey={timelineKey}
        canRecord={canRecord}
        isBroadcast={isBroadcast}
        onSend={() => {
          composer.setIsBroadcast(false);
          options.onSend();
        }}
        idleButtonStyle={hasInnerToolbar && styles.innerRecordButton}
        style={styles.controls}
      >
        {!hasInnerToolbar && attachButton}
        <InputBox
          ref={inputRef}
          multiline
          testID="composer-input"
          label={placeholder}
          placeholder={placeholder}
          autoFocus={isAutoFocused || (isWide && hasFinePointer)}
          value={text}
          onChangeText={handleChange}
          boxStyle={[styles.inputBox, hasInnerToolbar && styles.toolbarBox]}
          style={[styles.input, hasInnerToolbar && styles.toolbarInput, text === '' && emptyInputStyle]}
          trailing={trailing}
          {...caret.inputProps}
          {...suggestions.inputProps}
          {...keyProps}
        />
        {!hasInnerToolbar && sendButton}
      </VoiceComposerRow>
      {isChoosingTime && (
        <SendTimeSheet
          conversation={conversation}
          onSelect={(sendAt) => submitText({ sendAt })}
          onClose={() => setIsChoosingTime(false)}
        />
      )}
    </View>
  );
}

export const MessageComposer = memo(function MessageComposer(props: MessageComposerProps): ReactElement {
  return <ComposerForm {...props} {...useComposerServices(props)} />;
});

const styles = StyleSheet.create({
  composer: { gap: 6, paddingHorizontal: spacing.screenEdge, paddingBottom: spacing.medium },
  counter: { alignSelf: 'flex-end' },
  controls: { flexDirection: 'row', alignItems: 'flex-end', gap: 6 },
  inputBox: { flex: 1, minWidth: 0, borderRadius: radii.extraLarge },
  emojiButton: { alignSelf: 'flex-end', marginVertical: -1 },
  input: { maxHeight: 160, paddingEnd: 0 },
  toolbarBox: { flexWrap: 'wrap', borderRadius: radii.large },
  toolbarInput: { minWidth: '100%', maxHeight: 280, paddingEnd: spacing.screenEdge, paddingBottom: 0, minHeight: 32 },
  innerToolbar: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.tiny,
    paddingTop: 0,
    paddingStart: 0,
  },
  innerRecordButton: { position: 'absolute', end: spacing.tiny + 1, bottom: spacing.tiny + 1 },
  outerToolbar: { flexDirection: 'row', marginBottom: -6 },
  broadcastOption: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 6,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -6,
    paddingStart: MIN_TOUCH_SIZE + spacing.medium,
  },
  broadcastText: { flexShrink: 1 },
});
