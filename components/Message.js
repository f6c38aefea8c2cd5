import { StyleSheet, View } from 'react-native';
import useColors from '../hooks/useColors';
import { radius, space } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import Page from './Page';

/** A whole page that says one thing: an amber disc, a title, a reason, and what to do next. */
export default function Message({ step, icon, title, reason, children, ...page }) {
  const colors = useColors();
  return (
    <Page centered {...page}>
      {step && (
        <AppText variant="strong" tone="secondary" style={styles.text}>
          {step}
        </AppText>
      )}
      <View style={[styles.disc, { backgroundColor: colors.action }]}>
        <Icon name={icon} size={52} tone="onAction" />
      </View>
      <AppText role="heading" variant="title" style={styles.text}>
        {title}
      </AppText>
      <AppText tone="secondary" style={styles.text}>
        {reason}
      </AppText>
      {children}
    </Page>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 112,
    height: 112,
    marginBottom: space.s,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  text: { textAlign: 'center', paddingHorizontal: space.s },
});
