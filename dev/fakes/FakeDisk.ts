import { ValueStore } from '../../src/core/events/ValueStore';

/** Everything on a fake phone that outlives the app's process. */
export class FakeDisk {
  constructor(
    private readonly initialValues: ReadonlyMap<string, unknown> = new Map(),
    private readonly persistValue?: (name: string, value: unknown) => void,
  ) {}

  createStore<Value>(name: string, defaultValue: Value): ValueStore<Value> {
    const store = new ValueStore(
      this.initialValues.has(name)
        ? (this.initialValues.get(name) as Value)
        : defaultValue,
    );
    store.subscribe(value => this.persistValue?.(name, value));
    return store;
  }
}
