interface Channel<Message> {
  /** Returns the function that stops listening. */
  listen(listener: (message: Message) => void): () => void;
  emit(message: Message): void;
}

export function createChannel<Message>(): Channel<Message> {
  const listeners = new Set<(message: Message) => void>();
  return {
    listen(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit(message) {
      for (const listener of [...listeners]) listener(message);
    },
  };
}
