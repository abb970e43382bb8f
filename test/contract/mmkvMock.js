/**
 * Stands in for react-native-mmkv 3.3.3 with the failure modes of its C++ core: an unreadable file
 * loads as empty until `trim`, a failed `set` throws, and a failed `delete` reports nothing.
 */
export const disk = { valueByKey: new Map(), isReadable: true, isFull: false };

export function resetDisk() {
  Object.assign(disk, { valueByKey: new Map(), isReadable: true, isFull: false });
}

export class MMKV {
  constructor() {
    this.trim();
  }

  trim() {
    this.isFileValid = disk.isReadable;
    this.valueByKey = disk.isReadable ? disk.valueByKey : new Map();
  }

  contains(key) {
    return this.valueByKey.has(key);
  }

  getString(key) {
    return this.valueByKey.get(key);
  }

  getAllKeys() {
    return Array.from(this.valueByKey.keys());
  }

  set(key, value) {
    if (!this.isFileValid || disk.isFull) {
      throw new Error(`Failed to set ${key}!`);
    }
    this.valueByKey.set(key, value);
  }

  delete(key) {
    if (!disk.isFull) {
      this.valueByKey.delete(key);
    }
  }
}
