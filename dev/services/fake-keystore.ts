import type { Keystore } from '@/services/keystore';

export class FakeKeystore implements Keystore {
  readonly items = new Map<string, string>();

  async getItem(key: string): Promise<string | null> {
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.items.set(key, value);
  }

  async deleteItems(keyPrefix: string): Promise<void> {
    for (const key of this.items.keys()) {
      if (key.startsWith(keyPrefix)) {
        this.items.delete(key);
      }
    }
  }
}
