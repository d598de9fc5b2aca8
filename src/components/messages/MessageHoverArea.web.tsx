// ─── MessageHoverArea.web ────────────────────────────────────────────────────
// The container of a message's row, with the toolbar that the mouse or the keyboard focus reveals. An inactive row
// renders only the toolbar's menu button, invisibly, as its one tab stop.

import { sortBy } from 'es-toolkit';
import {
  useState,
  type CSSProperties,
  type FocusEvent,
  type KeyboardEvent,
  type PointerEvent,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet } from 'react-native';
import { showErrorToast } from '@/context/overlayStore';
import { usePalette } from '@/context/PaletteContext';
import { useTranslation } from '@/context/TranslationContext';
import { useReactions } from '@/hooks/reactions/useReactions';
import { radii, shadows, spacing } from '@/theme/tokens';
import { moveFocusByKey } from '@/utils/moveFocusByKey';
import { Icon } from '../ui/Icon';
import { isInPopover } from '../ui/inputAnchor.web';
import { ThemedText } from '../ui/ThemedText';
import { Touchable } from '../ui/Touchable';
import type { MessageHoverAreaProps } from './MessageHoverArea';

const BUTTON_SIZE = 30;
const MENU_BUTTON_SELECTOR = '[data-message-toolbar] > [aria-haspopup]';

/** The list recycles its rows, so their DOM order is arbitrary. */
function focusAdjacentMessage(toolbar: HTMLElement, step: number): void {
  const buttons = toolbar.closest('[data-testid=message-list]')?.querySelectorAll<HTMLElement>(MENU_BUTTON_SELECTOR);
  const sortedButtons = sortBy([...(buttons ?? [])], [(button) => button.getBoundingClientRect().top]);
  sortedButtons[sortedButtons.findIndex((button) => toolbar.contains(button)) + step]?.focus();
}

function handleToolbarKeyDown(event: KeyboardEvent<HTMLElement>): void {
  const { key, altKey, currentTarget } = event;
  if (altKey || moveFocusByKey(event, [...currentTarget.querySelectorAll('button')], 'horizontal')) return;
  if (key !== 'ArrowUp' && key !== 'ArrowDown') return;
  event.preventDefault();
  focusAdjacentMessage(currentTarget, key === 'ArrowUp' ? -1 : 1);
}

function ToolbarButtons({
  message,
  status,
  actions,
}: Omit<MessageHoverAreaProps, 'toolbarSide' | 'children'>): ReactNode {
  const { hover } = usePalette();
  // The selected state of an emoji follows the reactions.
  useReactions(message);
  return actions.listToolbarActions({ message, status }).map((action) => (
    <Touchable
      key={action.label}
      ref={(button) => (button instanceof HTMLElement ? button.setAttribute('title', action.label) : undefined)}
      tabIndex={-1}
      aria-label={action.label}
      {...('emoji' in action && { 'aria-pressed': action.isSelected })}
      onPress={() => void Promise.resolve(action.onPress()).catch(showErrorToast)}
      style={[styles.button, 'emoji' in action && action.isSelected && { backgroundColor: hover }]}
    >
      {'emoji' in action ? (
        <ThemedText variant="heading" selectable={false}>
          {action.emoji}
        </ThemedText>
      ) : (
        <Icon name={action.icon} size={18} />
      )}
    </Touchable>
  ));
}

export function MessageHoverArea({ toolbarSide, children, ...props }: MessageHoverAreaProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const [isHovered, setIsHovered] = useState(false);
  // Also true while a popover that the row opened has the focus.
  const [hasFocus, setHasFocus] = useState(false);
  const { message, status, actions } = props;
  const hasToolbar = message.deletedAt === null;
  const isActive = hasToolbar && (isHovered || hasFocus);
  const toolbarProps = isActive && { role: 'toolbar', 'aria-label': t('messageActions.toolbar') };
  return (
    <div
      data-testid="message-row"
      onPointerEnter={({ pointerType }: PointerEvent) => setIsHovered(pointerType === 'mouse')}
      onPointerLeave={() => setIsHovered(false)}
      onFocus={({ target }: FocusEvent) => setHasFocus(target.matches(':focus-visible'))}
      onBlur={({ relatedTarget }: FocusEvent) => setHasFocus(isInPopover(relatedTarget))}
      style={isActive ? { ...rowStyle, background: palette.card } : rowStyle}
    >
      {children}
      {hasToolbar && (
        <div
          data-message-toolbar
          {...toolbarProps}
          onKeyDown={handleToolbarKeyDown}
          style={{
            ...toolbarStyle,
            [toolbarSide === 'start' ? 'insetInlineStart' : 'insetInlineEnd']: spacing.small,
            ...(isActive ? { background: palette.popover, boxShadow: shadows.toolbar } : { pointerEvents: 'none' }),
          }}
        >
          {isActive && <ToolbarButtons {...props} />}
          <Touchable
            aria-label={t('messages.actions')}
            aria-haspopup="menu"
            onPress={() => actions.openMenu({ message, status })}
            style={styles.button}
          >
            {isActive && <Icon name="ellipsis-horizontal" size={18} />}
          </Touchable>
        </div>
      )}
    </div>
  );
}

const rowStyle: CSSProperties = { position: 'relative', borderRadius: radii.small };
const toolbarStyle: CSSProperties = {
  position: 'absolute',
  // Ends in the bubble's padding, so that it covers no link on the first line.
  top: -24,
  display: 'flex',
  padding: 2,
  borderRadius: radii.medium,
};

const styles = StyleSheet.create({
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    borderRadius: radii.small,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
