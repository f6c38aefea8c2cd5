import { isIos, phone } from '../../__tests__/support/phone';

export default {
  getAllKeys: async () => [...phone.storage.keys()],
  getItem: jest.fn(async (key) => {
    const text = phone.storage.get(key) ?? null;
    if (text instanceof Error) {
      // iOS forgets a key that it fails to read.
      if (isIos) phone.storage.delete(key);
      throw text;
    }
    if (!isIos && text?.length > 2e6) throw new Error('Row too big to fit into CursorWindow');
    return text;
  }),
  setItem: jest.fn(async (key, text) => {
    // iOS deletes a long value's file before it writes the short one that replaces it.
    if (isIos && text.length <= 1024 && phone.storage.get(key)?.length > 1024)
      phone.storage.delete(key);
    if (phone.freeBytes === 0) throw new Error('Failed to write');
    phone.storage.set(key, text);
  }),
  async removeItem(key) {
    phone.storage.delete(key);
  },
};
