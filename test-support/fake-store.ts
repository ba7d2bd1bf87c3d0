const ANDROID_READABLE_BYTES = 2 * 1024 * 1024;
export const ANDROID_STORE_BYTES = 6 * 1024 * 1024;

/** AsyncStorage with Android's size limits, and faults on request. */
export class FakeStore {
  values = new Map<string, string>();
  capacity = ANDROID_STORE_BYTES;
  /** `interrupted` stores the value and still fails, as when the app is killed mid-call. */
  nextWrite: 'ok' | 'fails' | 'interrupted' = 'ok';
  unreadableKeys = new Set<string>();
  /** A killed app cannot undo its write, so nothing more is stored until the next read. */
  private isKilled = false;

  reset() {
    Object.assign(this, new FakeStore());
  }

  async getAllKeys() {
    this.isKilled = false;
    return [...this.values.keys()];
  }

  async getItem(key: string) {
    this.isKilled = false;
    const value = this.values.get(key) ?? null;
    if (this.unreadableKeys.has(key)) throw new Error('disk I/O error');
    if (value && Buffer.byteLength(value) > ANDROID_READABLE_BYTES) throw new Error('Row too big');
    return value;
  }

  async setItem(key: string, value: string) {
    let size = Buffer.byteLength(value);
    for (const [other, text] of this.values) if (other !== key) size += Buffer.byteLength(text);
    if (size > this.capacity) throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    this.write(() => this.values.set(key, value));
  }

  async removeItem(key: string) {
    this.write(() => this.values.delete(key));
  }

  async multiRemove(keys: string[]) {
    this.write(() => keys.forEach((key) => this.values.delete(key)));
  }

  private write(apply: () => void) {
    const fate = this.isKilled ? 'fails' : this.nextWrite;
    this.isKilled ||= fate === 'interrupted';
    this.nextWrite = 'ok';
    if (fate !== 'fails') apply();
    if (fate !== 'ok') throw new Error('disk I/O error');
  }
}

/** The store behind AsyncStorage in every Jest test. */
export const deviceStore = new FakeStore();
