import { Emitter } from './Emitter';

/** An observable value, in the shape that `useSyncExternalStore` takes. */
export class ValueStore<Value> {
  private readonly changes = new Emitter<Value>();

  readonly subscribe = this.changes.subscribe;

  constructor(private value: Value) {}

  readonly getValue = (): Value => this.value;

  setValue(value: Value): void {
    this.value = value;
    this.changes.emit(value);
  }
}
