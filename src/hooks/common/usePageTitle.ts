// ─── usePageTitle ────────────────────────────────────────────────────────────
// The text of the browser's tab: the unread count, the focused screen's title and the app's name. It is outside React
// state and the screens' options, a change of which renders the whole navigator again.

import { useFocusEffect } from '@react-navigation/native';
import { t } from 'i18next';
import { useCallback, useEffect } from 'react';
import { Platform } from 'react-native';

let focusedScreen: { title: string } | null = null;
let titlePrefix = '';

function updatePageTitle(): void {
  if (Platform.OS !== 'web') return;
  document.title = titlePrefix + (focusedScreen ? t('common.pageTitle', focusedScreen) : t('common.appName'));
}

export function usePageTitle(title: string): void {
  useFocusEffect(
    useCallback(() => {
      const screen = { title };
      focusedScreen = screen;
      updatePageTitle();
      return () => {
        // The next screen can get the focus first.
        if (focusedScreen !== screen) return;
        focusedScreen = null;
        updatePageTitle();
      };
    }, [title]),
  );
}

export function usePageTitlePrefix(prefix: string): void {
  useEffect(() => {
    const showPrefix = (text: string): void => {
      titlePrefix = text;
      updatePageTitle();
    };
    showPrefix(prefix);
    return () => showPrefix('');
  }, [prefix]);
}
