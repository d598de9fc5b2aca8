// ─── pushEmitter ─────────────────────────────────────────────────────────────
// The listeners of one kind of push event.

import { createStore } from 'zustand/vanilla';
import type { PushMessage } from '@domain/notifications/push';
import type { Unsubscribe } from '../common/collections';
import type { PushListener } from './pushService';

interface PushEmitter {
  emit: PushListener;
  subscribe: (listener: PushListener) => Unsubscribe;
}

export function createPushEmitter(): PushEmitter {
  const store = createStore<{ message?: PushMessage }>(() => ({}));
  return {
    emit: (message) => store.setState({ message }),
    subscribe: (listener) => store.subscribe(({ message }) => message && listener(message)),
  };
}
