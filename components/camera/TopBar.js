import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import useT from '../../hooks/useT';
import { selectSettings, settingsChanged } from '../../store/settings';
import { space } from '../../theme';
import RoundButton from './RoundButton';
import StatusPill from './StatusPill';

const FLASH_MODES = {
  off: { icon: 'flash-off-outline', next: 'auto' },
  auto: { icon: 'flash-outline', badge: 'A', next: 'on' },
  on: { icon: 'flash', next: 'off' },
};

export default function TopBar({ camera, turn, onFixLocation, onSettings }) {
  const t = useT();
  const dispatch = useDispatch();
  const { flash, wholeFrame } = useSelector(selectSettings);

  return (
    <View style={styles.bar}>
      <StatusPill turn={turn} onFixLocation={onFixLocation} />
      <View style={styles.buttons}>
        <RoundButton
          icon={FLASH_MODES[flash].icon}
          badge={FLASH_MODES[flash].badge}
          label={t(`camera.flash.${flash}`)}
          active={flash !== 'off'}
          turn={turn}
          onPress={() => dispatch(settingsChanged({ flash: FLASH_MODES[flash].next }))}
        />
        <RoundButton
          icon={camera.torch ? 'flashlight' : 'flashlight-outline'}
          label={t(camera.torch ? 'camera.torchOff' : 'camera.torchOn')}
          active={camera.torch}
          disabled={camera.lens === 'front'}
          turn={turn}
          onPress={camera.toggleTorch}
        />
        <RoundButton
          icon={wholeFrame ? 'expand-outline' : 'contract-outline'}
          label={t(wholeFrame ? 'camera.fillScreen' : 'camera.wholeFrame')}
          turn={turn}
          onPress={() => dispatch(settingsChanged({ wholeFrame: !wholeFrame }))}
        />
        <RoundButton
          icon="settings-outline"
          label={t('settings.title')}
          turn={turn}
          onPress={onSettings}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // A long status drops below the buttons, which stay where the thumb expects them.
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    padding: space.s,
    paddingRight: space.xs,
    pointerEvents: 'box-none',
  },
  buttons: { flexDirection: 'row', marginLeft: 'auto' },
});
