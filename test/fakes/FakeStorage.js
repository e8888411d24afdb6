/** An in-memory `storage` service. Set `readError` or `writeError` to make those calls reject. */
export class FakeStorage {
  readError = null;
  writeError = null;

  constructor(items = {}) {
    this.items = { ...items };
  }

  async getItem(key) {
    if (this.readError && key in this.items) {
      throw this.readError;
    }
    return this.items[key] ?? null;
  }

  async setItem(key, value) {
    if (this.writeError) {
      throw this.writeError;
    }
    this.items[key] = value;
  }

  async removeItem(key) {
    delete this.items[key];
  }

  async getAllKeys() {
    return Object.keys(this.items);
  }
}
