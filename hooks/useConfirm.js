import { useServices } from '../contexts/ServicesContext';
import useT from './useT';

/** Asks a question given as translation keys, and resolves to whether the user went ahead. */
export default function useConfirm() {
  const { confirm } = useServices();
  const t = useT();
  return ({ title, message, action, values }) =>
    confirm({
      title: t(title, values),
      message: t(message, values),
      confirmLabel: t(action),
      cancelLabel: t('common.cancel'),
    });
}
