import { useSelector } from 'react-redux';
import { translatorFor } from '../locales';
import { selectLanguage } from '../store/settings';

export default function useT() {
  return translatorFor(useSelector(selectLanguage));
}
