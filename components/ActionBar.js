import { StyleSheet, View } from 'react-native';
import { size, space } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** A row of labelled icons. `actions` is a list of `{ icon, label, onPress }`. */
export default function ActionBar({ actions, color, disabled }) {
  return (
    <View style={styles.bar}>
      {actions.map(({ icon, label, onPress }) => (
        <Touchable
          key={icon}
          aria-label={label}
          disabled={disabled}
          onPress={onPress}
          style={styles.action}
        >
          <Icon name={icon} color={color} />
          <AppText variant="caption" color={color}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    width: '100%',
    maxWidth: size.form,
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  action: { flexGrow: 1, minWidth: 72, padding: space.s },
});
