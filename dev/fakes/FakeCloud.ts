/** Key-value storage that several fake phones share. */
export interface FakeCloud {
  readValue<Value>(key: string): Promise<Value | undefined>;
  writeValue(key: string, value: unknown): Promise<void>;
  deleteValue(key: string): Promise<void>;
  listKeys(): Promise<string[]>;
}

export class InMemoryCloud implements FakeCloud {
  values = new Map<string, unknown>();

  async readValue<Value>(key: string): Promise<Value | undefined> {
    return this.values.get(key) as Value | undefined;
  }

  async writeValue(key: string, value: unknown): Promise<void> {
    this.values.set(key, value);
  }

  async deleteValue(key: string): Promise<void> {
    this.values.delete(key);
  }

  async listKeys(): Promise<string[]> {
    return Array.from(this.values.keys());
  }
}
