// ─── cachedStyles ────────────────────────────────────────────────────────────
// Style sheets for values that are known only at run time, such as a palette's colours. A browser gets a CSS class for
// each, while an inline style is converted and set again on every element.

import { memoize } from 'es-toolkit';
import { StyleSheet, type TextStyle } from 'react-native';

/** The returned function keeps a style for each distinct `key`, so there must be few keys. */
export function createStyleCache<Key>(createStyle: (key: Key) => TextStyle): (key: Key) => TextStyle {
  return memoize((key: Key) => StyleSheet.create({ style: { ...createStyle(key) } }).style);
}

export const getColorStyle = createStyleCache((color: string) => ({ color }));
