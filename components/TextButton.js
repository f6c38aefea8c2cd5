import { StyleSheet } from 'react-native';
import { space } from '../theme';
import AppText from './AppText';
import Touchable from './Touchable';

export default function TextButton({ label, tone = 'accent', ...props }) {
  return (
    <Touchable style={styles.button} {...props}>
      <AppText variant="strong" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: space.m, maxWidth: '100%' },
  label: { textAlign: 'center' },
});
