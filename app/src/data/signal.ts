import { useSyncExternalStore } from 'react';

/** A value that lives outside React and that screens can follow. */
export interface Signal<T> {
  get(): T;
  set(value: T): void;
  subscribe(onChange: () => void): () => void;
}

export function createSignal<T>(value: T): Signal<T> {
  const listeners = new Set<() => void>();
  return {
    get: () => value,
    set(next) {
      value = next;
      listeners.forEach((listener) => listener());
    },
    subscribe(onChange) {
      listeners.add(onChange);
      return () => listeners.delete(onChange);
    },
  };
}

export function useSignal<T>({ subscribe, get }: Omit<Signal<T>, 'set'>): T {
  return useSyncExternalStore(subscribe, get);
}
