import type { Unsubscribe } from '@/lib/subscription';

/** Delivers events to listeners. */
export class Emitter<Event> {
  private readonly listeners = new Set<(event: Event) => void>();

  get listenerCount(): number {
    return this.listeners.size;
  }

  subscribe(listener: (event: Event) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  emit(event: Event): void {
    for (const listener of [...this.listeners]) listener(event);
  }
}

/** An emitter that keeps its latest value and reports it to each new listener. */
export class ValueEmitter<Value> extends Emitter<Value> {
  constructor(public value: Value) {
    super();
  }

  override subscribe(listener: (value: Value) => void): Unsubscribe {
    listener(this.value);
    return super.subscribe(listener);
  }

  override emit(value: Value): void {
    this.value = value;
    super.emit(value);
  }
}
