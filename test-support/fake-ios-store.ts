const INLINE_LENGTH = 1024;
const IN_A_FILE = null;

/** AsyncStorage as it behaves on iOS (RNCAsyncStorage.mm in 2.2.0), over a disk that can fill up. */
export class FakeIosStore {
  /** How many more files the disk will take. */
  writesLeft = Infinity;

  private files = new Map<string, string>();
  private savedManifest = new Map<string, string | null>();
  private manifest = new Map<string, string | null>();
  private cache = new Map<string, string>();

  /** Keeps only what reached the disk. */
  relaunch() {
    this.manifest = new Map(this.savedManifest);
    this.cache.clear();
  }

  async getAllKeys() {
    return [...this.manifest.keys()];
  }

  async getItem(key: string) {
    if (this.manifest.get(key) !== IN_A_FILE) return this.manifest.get(key) ?? null;
    const value = this.cache.get(key) ?? this.files.get(key) ?? null;
    if (value === null) this.manifest.delete(key);
    return value;
  }

  async setItem(key: string, value: string) {
    const isInline = value.length <= INLINE_LENGTH;
    if (isInline) {
      this.deleteFile(key);
    } else {
      this.cache.set(key, value);
      this.takeRoom();
      this.files.set(key, value);
      if (this.manifest.get(key) === IN_A_FILE) return;
    }
    this.manifest.set(key, isInline ? value : IN_A_FILE);
    this.saveManifest();
  }

  removeItem(key: string) {
    return this.multiRemove([key]);
  }

  async multiRemove(keys: string[]) {
    keys.forEach((key) => this.deleteFile(key));
    if (keys.filter((key) => this.manifest.delete(key)).length > 0) this.saveManifest();
  }

  private deleteFile(key: string) {
    if (this.manifest.get(key) !== IN_A_FILE) return;
    this.files.delete(key);
    this.cache.delete(key);
  }

  private saveManifest() {
    this.takeRoom();
    this.savedManifest = new Map(this.manifest);
  }

  private takeRoom() {
    if (this.writesLeft === 0) throw new Error('No space left on device');
    this.writesLeft--;
  }
}
