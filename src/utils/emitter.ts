export type Unsubscribe = () => void;

export type Subscribe<Event = void> = (
  listener: (event: Event) => void,
) => Unsubscribe;

type Emitter<Event> = {
  subscribe: Subscribe<Event>;
  emit: (event: Event) => void;
};

export function createEmitter<Event = void>(): Emitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit(event) {
      [...listeners].forEach(listener => listener(event));
    },
  };
}

export function combineUnsubscribes(
  ...unsubscribes: Unsubscribe[]
): Unsubscribe {
  return () => unsubscribes.forEach(unsubscribe => unsubscribe());
}
