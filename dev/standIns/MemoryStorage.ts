import type { KeyValueStorage } from '../../src/services/types';

export class MemoryStorage implements KeyValueStorage {
  writtenByteCount = 0;

  constructor(readonly values = new Map<string, string>()) {}

  async getAllKeys() {
    return [...this.values.keys()];
  }

  async getItem(key: string) {
    return this.values.get(key) ?? null;
  }

  async multiGet(keys: string[]) {
    return keys.map((key) => [key, this.values.get(key) ?? null] as const);
  }

  async setItem(key: string, value: string) {
    this.writtenByteCount += Buffer.byteLength(value);
    this.values.set(key, value);
  }

  async multiRemove(keys: string[]) {
    keys.forEach((key) => this.values.delete(key));
  }
}
