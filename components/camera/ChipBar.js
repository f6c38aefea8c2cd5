import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import useT from '../../hooks/useT';
import { space } from '../../theme';
import Touchable from '../Touchable';
import Pill from './Pill';

export default function ChipBar({ turn, onOpenSheet }) {
  const t = useT();
  const template = t(`templates.names.${useSelector((state) => state.settings.template)}`);

  return (
    <View style={styles.bar}>
      <Touchable
        aria-label={t('templates.chip', { name: template })}
        onPress={() => onOpenSheet('template')}
      >
        <Pill icon="options" text={template} turn={turn} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: space.s,
    paddingHorizontal: space.l,
    pointerEvents: 'box-none',
  },
});
