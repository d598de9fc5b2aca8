// ─── LongPressContext ────────────────────────────────────────────────────────
// The long-press handler of the enclosing ContextPressable. A nested control captures the touch, so it must call it.

import { createContext } from 'react';
import type { GestureResponderEvent } from 'react-native';

export const LongPressContext = createContext<((event: GestureResponderEvent) => void) | undefined>(undefined);
