// ─── pushEmitter ─────────────────────────────────────────────────────────────
// The listeners of one kind of push event.

import { createStore } from 'zustand/vanilla';
import type { Unsubscribe } from '../common/collections';
import type { OpenedPush } from './pushService';

interface PushEmitter {
  emit: (message: OpenedPush) => void;
  subscribe: (listener: (message: OpenedPush) => void) => Unsubscribe;
}

export function createPushEmitter(): PushEmitter {
  const store = createStore<{ message?: OpenedPush }>(() => ({}));
  return {
    emit: (message) => store.setState({ message }),
    subscribe: (listener) => store.subscribe(({ message }) => message && listener(message)),
  };
}
