// ─── keyBindings ─────────────────────────────────────────────────────────────
// The browser's keyboard shortcuts in tinykeys syntax: `$mod` is Cmd or Ctrl.

export const KEY_BINDINGS = {
  navigation: {
    openSwitcher: '$mod+K',
    openNextUnread: 'Alt+Shift+ArrowDown',
    openPreviousUnread: 'Alt+Shift+ArrowUp',
    openShortcutList: '$mod+/',
    close: 'Escape',
  },
  catchUp: { markReadAndContinue: 'E' },
  /** Listed for the user only; the composer handles these keys itself. */
  composer: { send: 'Enter', breakLine: 'Shift+Enter', editLastMessage: 'ArrowUp', cancelEdit: 'Escape' },
  formatting: {
    bold: '$mod+B',
    italic: '$mod+I',
    strikethrough: '$mod+Shift+X',
    code: '$mod+Shift+C',
    link: '$mod+Shift+U',
    bulletList: '$mod+Shift+Digit8',
    numberedList: '$mod+Shift+Digit7',
    quote: '$mod+Shift+Digit9',
  },
  /** Listed for the user only; a message's toolbar handles these keys itself. */
  messages: {
    focusMessages: 'Shift+Tab',
    focusPreviousMessage: 'ArrowUp',
    focusNextMessage: 'ArrowDown',
    focusQuickActions: 'ArrowLeft',
    openMessageMenu: 'Enter',
  },
} as const;
