export type Unsubscribe = () => void;
export type Subscribe<Value> = (listener: (value: Value) => void) => Unsubscribe;

export interface Emitter<Value> {
  emit: (value: Value) => void;
  subscribe: Subscribe<Value>;
}

export function createEmitter<Value = void>(): Emitter<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    emit: value => {
      for (const listener of [...listeners]) listener(value);
    },
    subscribe: listener => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
