// ─── FormattingToolbar ───────────────────────────────────────────────────────
// The composer's buttons that format the selection and start an emoji or a mention.

import { memo, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { TextFormat } from '@domain/messages/textEditing';
import { useTranslation } from '@/context/TranslationContext';
import { useHasFinePointer } from '@/hooks/common/useLayout';
import { MIN_TOUCH_SIZE, radii } from '@/theme/tokens';
import type { IconName } from '@/types/icons';
import { Icon } from '../ui/Icon';
import { ThemedText } from '../ui/ThemedText';
import { Touchable } from '../ui/Touchable';
import { spanStyles } from './MessageTextSpan';

const POINTER_BUTTON_WIDTH = 34;
/** Ionicons has no icons for these. */
const LETTER_FORMATS = ['bold', 'italic', 'strikethrough'] as const;
const FORMAT_ICONS = { code: 'code-slash', link: 'link', bulletList: 'list' } as const;

interface FormattingToolbarProps {
  onFormat: (format: TextFormat) => void;
  onMention: () => void;
  /** Adds the emoji button. */
  onEmoji?: () => void;
}

export const FormattingToolbar = memo(function FormattingToolbar({
  onFormat,
  onMention,
  onEmoji,
}: FormattingToolbarProps): ReactElement {
  const { t } = useTranslation();
  const width = useHasFinePointer() ? POINTER_BUTTON_WIDTH : MIN_TOUCH_SIZE;
  const renderButton = (label: string, onPress: () => void, content: IconName | ReactElement): ReactElement => (
    <Touchable
      key={label}
      isRepeatable={onPress !== onEmoji}
      aria-label={label}
      onPress={onPress}
      style={[styles.button, { width }]}
    >
      {typeof content === 'string' ? <Icon name={content} tone="secondaryText" /> : content}
    </Touchable>
  );
  return (
    <ScrollView
      horizontal
      role="toolbar"
      aria-label={t('composer.formatting')}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.toolbar}
    >
      {LETTER_FORMATS.map((format) =>
        renderButton(
          t(`keyboard.actions.${format}`),
          () => onFormat(format),
          <ThemedText
            tone="secondaryText"
            allowFontScaling={false}
            selectable={false}
            style={[styles.letter, spanStyles[format]]}
          >
            {t(`composer.formatLetters.${format}`)}
          </ThemedText>,
        ),
      )}
      {(Object.keys(FORMAT_ICONS) as (keyof typeof FORMAT_ICONS)[]).map((format) =>
        renderButton(t(`keyboard.actions.${format}`), () => onFormat(format), FORMAT_ICONS[format]),
      )}
      {onEmoji && renderButton(t('messages.insertEmoji'), onEmoji, 'happy-outline')}
      {renderButton(t('composer.mention'), onMention, 'at')}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  toolbar: { flexGrow: 1, flexShrink: 1 },
  button: { height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center', borderRadius: radii.small },
  letter: { fontSize: 17 },
});
