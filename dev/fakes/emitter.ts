import type { Unsubscribe } from '@/adapters';

export interface Emitter<Value> {
  subscribe(listener: (value: Value) => void): Unsubscribe;
  emit(value: Value): void;
  getListenerCount(): number;
}

export function createEmitter<Value = void>(): Emitter<Value> {
  // Each subscription is its own object, so a listener that subscribes twice is counted twice.
  const subscriptions = new Set<{ listener: (value: Value) => void }>();
  return {
    subscribe(listener) {
      const subscription = { listener };
      subscriptions.add(subscription);
      return () => void subscriptions.delete(subscription);
    },
    emit(value) {
      for (const subscription of [...subscriptions]) {
        if (subscriptions.has(subscription)) subscription.listener(value);
      }
    },
    getListenerCount: () => subscriptions.size,
  };
}
