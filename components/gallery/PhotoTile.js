import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import useConfirm from '../../hooks/useConfirm';
import usePresence from '../../hooks/usePresence';
import useT from '../../hooks/useT';
import { forgetPhoto } from '../../store/libraryActions';
import { radius } from '../../theme';
import Touchable from '../Touchable';
import AbsentPhoto from './AbsentPhoto';
import PhotoImage from './PhotoImage';
import photoLabel from './photoLabel';

const FORGET_HIDDEN = {
  title: 'gallery.hiddenTitle',
  message: 'gallery.hiddenMessage',
  action: 'gallery.remove',
};

export default function PhotoTile({ photo, side, onOpen }) {
  const t = useT();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const presence = usePresence(photo);
  const present = presence === 'present';

  async function onPress() {
    if (present) onOpen(photo);
    else if (presence === 'missing' || (await confirm(FORGET_HIDDEN))) dispatch(forgetPhoto(photo));
  }

  return (
    <Touchable
      aria-label={photoLabel(photo, t) + (present ? '' : `, ${t(`gallery.${presence}`)}`)}
      onPress={onPress}
      style={[styles.tile, { width: side, height: side }]}
    >
      {present ? (
        <PhotoImage photo={photo} style={StyleSheet.absoluteFill} />
      ) : (
        <AbsentPhoto presence={presence} style={StyleSheet.absoluteFill} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    borderRadius: radius.tile,
    overflow: 'hidden',
    backgroundColor: 'rgba(128, 128, 128, 0.2)',
  },
});
