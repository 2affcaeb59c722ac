import { asStored } from '../support/records';

/** Storage in memory. Set `onRead` or `onWrite` to make a call throw, stall or wait its turn. */
export function fakeStorage(records = {}) {
  const texts = new Map(asStored(records));
  const storage = {
    texts,
    writes: [],
    onRead: (_key) => undefined,
    onWrite: (_key) => undefined,
    json: (key) => JSON.parse(texts.get(key) ?? 'null'),

    async getItem(key) {
      await storage.onRead(key);
      return texts.get(key) ?? null;
    },
    getAllKeys: async () => [...texts.keys()],
    async setItem(key, text) {
      storage.writes.push(key);
      await storage.onWrite(key);
      texts.set(key, text);
    },
    async removeItem(key) {
      storage.writes.push(key);
      await storage.onWrite(key);
      texts.delete(key);
    },
  };
  return storage;
}

export const refuse = () => Promise.reject(new Error('Refused'));
export const stall = () => new Promise(() => {});
export const allow = () => undefined;
