import { StyleSheet, View } from 'react-native';
import { overlayColors, radius, space } from '../../theme';
import AppText from '../AppText';
import Icon from '../Icon';
import Turning from './Turning';

/** An icon and a few words over the camera. */
export default function Pill({ icon, color = overlayColors.accent, text, turn, numberOfLines }) {
  return (
    <View style={styles.pill}>
      <Turning turn={turn}>
        <Icon name={icon} size={16} color={color} />
      </Turning>
      <AppText
        variant="caption"
        color={overlayColors.text}
        numberOfLines={numberOfLines}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: radius.sheet,
    borderColor: overlayColors.outline,
    backgroundColor: overlayColors.backing,
  },
  text: { flexShrink: 1, fontWeight: '600' },
});
