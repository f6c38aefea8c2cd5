import { isIos, phone } from '../../__tests__/support/phone';

export default {
  getAllKeys: async () => [...phone.storage.keys()],
  getItem: jest.fn(async (key) => {
    const text = phone.storage.get(key) ?? null;
    if (text instanceof Error) throw text;
    if (!isIos && text?.length > 2e6) throw new Error('Row too big to fit into CursorWindow');
    return text;
  }),
  setItem: jest.fn(async (key, text) => {
    if (phone.freeBytes === 0) throw new Error('Failed to write');
    phone.storage.set(key, text);
  }),
  async removeItem(key) {
    phone.storage.delete(key);
  },
};
