import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../contexts/ServicesContext';
import useT from '../hooks/useT';
import { requestPermission, selectPermission } from '../store/device';
import Button from './Button';
import TextButton from './TextButton';

/** "Allow" while the system can still ask for a permission, and "Open settings" always. */
export default function PermissionButtons({ name }) {
  const t = useT();
  const dispatch = useDispatch();
  const { permissions } = useServices();
  const canAsk = useSelector((state) => selectPermission(state, name) === 'ask');
  const SettingsButton = canAsk ? TextButton : Button;

  return (
    <>
      {canAsk && (
        <Button label={t('common.allow')} onPress={() => dispatch(requestPermission(name))} />
      )}
      <SettingsButton label={t('common.openSettings')} onPress={() => permissions.openSettings()} />
    </>
  );
}
