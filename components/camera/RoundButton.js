import { StyleSheet, Text, View } from 'react-native';
import { overlayColors, radius } from '../../theme';
import Icon from '../Icon';
import Touchable from '../Touchable';
import Turning from './Turning';

export default function RoundButton({ icon, badge, label, turn, active, diameter = 40, ...props }) {
  return (
    <Touchable aria-label={label} {...props}>
      <View style={[styles.disc, { width: diameter, height: diameter }]}>
        <Turning turn={turn}>
          <Icon
            name={icon}
            size={diameter / 2}
            color={active ? overlayColors.accent : overlayColors.text}
          />
          {badge && (
            <Text aria-hidden allowFontScaling={false} style={styles.badge}>
              {badge}
            </Text>
          )}
        </Turning>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.round,
    borderColor: overlayColors.outline,
    backgroundColor: overlayColors.backing,
  },
  badge: {
    position: 'absolute',
    right: -4,
    bottom: -3,
    fontSize: 10,
    fontWeight: '700',
    color: overlayColors.accent,
  },
});
