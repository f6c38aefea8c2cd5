import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import useT from '../../hooks/useT';
import { selectHasUnreadable } from '../../store/photos';
import { selectFailedShots, selectQueue } from '../../store/shots';
import { size, space } from '../../theme';
import Notice from '../Notice';
import FailedShot from './FailedShot';

// Each shows its capture, so only a few are listed. The next move up as these are dealt with.
const FAILED_SHOTS_SHOWN = 10;

/** What is not in the grid: shots that wait or have failed, and records that can't be read. */
export default function GalleryNotices() {
  const t = useT();
  const failed = useSelector(selectFailedShots);
  const waiting = useSelector((state) => selectQueue(state).length) - failed.length;
  const hold = useSelector((state) => state.shots.lastHold);
  const unreadable = useSelector(selectHasUnreadable);
  if (waiting === 0 && failed.length === 0 && !unreadable) return null;

  return (
    <View style={styles.notices}>
      {waiting > 0 && (
        <Notice
          icon={hold ? 'alert-circle-outline' : 'hourglass-outline'}
          title={t('queue.waiting', { count: waiting })}
          subtitle={hold && `${t(`notices.${hold}`)}. ${t(`notices.${hold}Hint`)}`}
        />
      )}
      {failed.slice(0, FAILED_SHOTS_SHOWN).map((shot) => (
        <FailedShot key={shot.id} shot={shot} />
      ))}
      {unreadable && (
        <Notice title={t('gallery.unreadable')} subtitle={t('gallery.unreadableHint')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: {
    width: '100%',
    maxWidth: size.form,
    alignSelf: 'center',
    gap: space.s,
    padding: space.s,
  },
});
