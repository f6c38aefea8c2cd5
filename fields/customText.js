import { tidySpaces } from '../utils/text';

export default {
  key: 'customText',
  icon: 'create-outline',
  row: 'customText',
  text(readings, { customText }) {
    return tidySpaces(customText) || null;
  },
};
