import { ScrollView, StyleSheet } from 'react-native';
import useT from '../../hooks/useT';
import { size, space } from '../../theme';
import Button from '../Button';
import Notice from '../Notice';

export default function CameraFailure({ onRetry }) {
  const t = useT();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Notice title={t('camera.failedTitle')} subtitle={t('camera.failedReason')} />
      <Button label={t('common.retry')} onPress={onRetry} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: size.form,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: space.m,
    padding: space.xl,
  },
});
