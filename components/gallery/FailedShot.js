import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { useServices } from '../../contexts/ServicesContext';
import useConfirm from '../../hooks/useConfirm';
import useT from '../../hooks/useT';
import { discardShot, rawUriOf, retryShot } from '../../store/shots';
import { radius, space } from '../../theme';
import { formatTimestamp } from '../../utils/time';
import AppText from '../AppText';
import Card from '../Card';
import TextButton from '../TextButton';

const DISCARD = {
  title: 'queue.discardTitle',
  message: 'queue.discardMessage',
  action: 'common.discard',
};

export default function FailedShot({ shot }) {
  const t = useT();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const { files, images } = useServices();

  async function discard() {
    if (await confirm(DISCARD)) dispatch(discardShot(shot));
  }

  return (
    <Card>
      <View style={styles.summary}>
        <Image
          source={images.sourceOf(rawUriOf(shot, files))}
          cachePolicy="none"
          accessibilityLabel=""
          style={styles.capture}
        />
        <View style={styles.texts}>
          <AppText variant="strong">{t('queue.failed')}</AppText>
          <AppText variant="caption" tone="secondary">
            {formatTimestamp(shot.readings)}
          </AppText>
        </View>
      </View>
      <View style={styles.actions}>
        <TextButton label={t('common.retry')} onPress={() => dispatch(retryShot(shot.id))} />
        <TextButton
          label={t('queue.saveUnstamped')}
          onPress={() => dispatch(retryShot(shot.id, { unstamped: true }))}
        />
        <TextButton label={t('common.discard')} tone="destructive" onPress={discard} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: space.m, padding: space.m },
  capture: { width: 64, height: 64, borderRadius: radius.tile },
  texts: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
