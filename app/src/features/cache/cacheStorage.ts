import {createAsyncStorage} from '@react-native-async-storage/async-storage';

/** Android cannot read back a value over about 2 MB, and a character takes up to three bytes. */
const PART_LENGTH = 500_000;

const storage = createAsyncStorage('replies');

const partKeys = (key: string, count: number): string[] =>
  Array.from({length: count}, (_none, index) => `${key}#${index}`);
const keysOf = async (key: string): Promise<string[]> =>
  (await storage.getAllKeys()).filter(stored => stored.startsWith(`${key}#`));

/** Holds copies of the server's replies. A long one is stored in parts, in one transaction. */
export const cacheStorage = {
  async getItem(key: string): Promise<string | null> {
    const count = Number(await storage.getItem(`${key}#count`));
    const keys = partKeys(key, Math.min(count, 1000));
    const parts = await storage.getMany(keys);
    return keys.map(part => parts[part]).join('') || null;
  },
  async setItem(key: string, value: string): Promise<void> {
    const keys = partKeys(key, Math.ceil(value.length / PART_LENGTH));
    const parts = keys.map((part, index) => [
      part,
      value.slice(index * PART_LENGTH, (index + 1) * PART_LENGTH),
    ]);
    await storage.setMany({...Object.fromEntries(parts), [`${key}#count`]: String(keys.length)});
  },
  removeItem: async (key: string): Promise<void> => storage.removeMany(await keysOf(key)),
  async keys(): Promise<string[]> {
    return (await storage.getAllKeys())
      .filter(key => key.endsWith('#count'))
      .map(key => key.slice(0, -'#count'.length));
  },
  clear: (): Promise<void> => storage.clear(),
};
