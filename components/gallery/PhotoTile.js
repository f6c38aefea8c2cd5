import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import useConfirm from '../../hooks/useConfirm';
import usePresence from '../../hooks/usePresence';
import useT from '../../hooks/useT';
import { forgetPhoto } from '../../store/libraryActions';
import { overlayColors, radius, space } from '../../theme';
import Icon from '../Icon';
import Touchable from '../Touchable';
import AbsentPhoto from './AbsentPhoto';
import PhotoImage from './PhotoImage';
import photoLabel from './photoLabel';

const FORGET_HIDDEN = {
  title: 'gallery.hiddenTitle',
  message: 'gallery.hiddenMessage',
  action: 'gallery.remove',
};

export default function PhotoTile({ photo, side, selection, onOpen }) {
  const t = useT();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const presence = usePresence(photo);
  const present = presence === 'present';
  const selected = selection.hasAll([photo]);
  const name = [
    photoLabel(photo, t),
    !present && t(`gallery.${presence}`),
    selected && t('selection.selected'),
  ];

  async function onPress() {
    if (selection.active) selection.toggle([photo]);
    else if (present) onOpen(photo);
    else if (presence === 'missing' || (await confirm(FORGET_HIDDEN))) dispatch(forgetPhoto(photo));
  }

  return (
    <Touchable
      aria-label={name.filter(Boolean).join(', ')}
      onPress={onPress}
      onLongPress={() => selection.toggle([photo])}
      style={[styles.tile, { width: side, height: side }]}
    >
      {present ? (
        <PhotoImage photo={photo} style={StyleSheet.absoluteFill} />
      ) : (
        <AbsentPhoto presence={presence} style={StyleSheet.absoluteFill} />
      )}
      {selected && <View style={[StyleSheet.absoluteFill, styles.selected]} />}
      {selection.active && (
        <View style={[styles.mark, selected && styles.marked]}>
          {selected && <Icon name="checkmark" size={18} tone="onAction" />}
        </View>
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
  selected: { borderWidth: 3, borderRadius: radius.tile, borderColor: overlayColors.accent },
  mark: {
    position: 'absolute',
    top: space.s,
    right: space.s,
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.round,
    borderColor: overlayColors.text,
    backgroundColor: 'rgba(0, 0, 0, 0.35)',
  },
  marked: { borderColor: overlayColors.accent, backgroundColor: overlayColors.accent },
});
