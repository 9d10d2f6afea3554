import type { KeyValueStorage } from '../src/platform/types';

export class MemoryStorage implements KeyValueStorage {
  readonly items = new Map<string, string>();

  async getItem(key: string) {
    return this.items.get(key) ?? null;
  }

  async getMany(keys: string[]) {
    return Object.fromEntries(keys.map((key) => [key, this.items.get(key) ?? null]));
  }

  async getAllKeys() {
    return [...this.items.keys()];
  }

  async setItem(key: string, value: string) {
    this.items.set(key, value);
  }

  async removeMany(keys: string[]) {
    keys.forEach((key) => this.items.delete(key));
  }

  async clear() {
    this.items.clear();
  }
}
