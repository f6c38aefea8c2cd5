import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import useT from '../../hooks/useT';
import { selectLocationOff } from '../../store/readings';
import AppText from '../AppText';
import PermissionButtons from '../PermissionButtons';

export default function LocationHelp({ onSolved }) {
  const t = useT();
  const switchedOn = useSelector((state) => state.device.locationEnabled);
  const locationOff = useSelector(selectLocationOff);

  useEffect(() => {
    if (!locationOff) onSolved();
  }, [locationOff, onSolved]);

  return (
    <>
      <AppText tone="secondary">
        {t(switchedOn ? 'status.locationDenied' : 'status.servicesOff')}
      </AppText>
      <PermissionButtons name="location" />
    </>
  );
}
