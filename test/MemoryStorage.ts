import type { KeyValueStorage } from '../src/platform/types';

/** The limit of AsyncStorage's SQLite before Android 12. */
function assertKeyCount(keys: string[]) {
  if (keys.length > 999) {
    throw new Error(`${keys.length} keys exceed the limit of 999 SQL variables.`);
  }
}

export class MemoryStorage implements KeyValueStorage {
  readonly items = new Map<string, string>();

  async getItem(key: string) {
    return this.items.get(key) ?? null;
  }

  async getMany(keys: string[]) {
    assertKeyCount(keys);
    return Object.fromEntries(keys.map((key) => [key, this.items.get(key) ?? null]));
  }

  async getAllKeys() {
    return [...this.items.keys()];
  }

  async setItem(key: string, value: string) {
    this.items.set(key, value);
  }

  async removeMany(keys: string[]) {
    assertKeyCount(keys);
    keys.forEach((key) => this.items.delete(key));
  }

  async clear() {
    this.items.clear();
  }
}
