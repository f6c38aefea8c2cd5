import { openSheet } from './expo-sharing';

export default {
  // The pretend user closes the sheet without choosing an app.
  async open({ urls, failOnCancel = true }) {
    await openSheet(urls);
    if (failOnCancel) throw new Error('User did not share');
  },
};
