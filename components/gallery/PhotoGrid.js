import { FlashList } from '@shopify/flash-list';
import { useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import useLayout from '../../hooks/useLayout';
import { columnsFor, gridRows } from '../../models/gallery';
import { selectFilter, selectShownDays } from '../../store/filter';
import { space } from '../../theme';
import DayHeading from './DayHeading';
import GalleryNotices from './GalleryNotices';
import GridFooter from './GridFooter';
import PhotoTile from './PhotoTile';

const GAP = space.xs;
const EDGE = space.s;
// New photos arrive at the top, where they should be seen and not scrolled past.
const STAY_AT_TOP = { disabled: true };

const keyOf = (row) => row.key;
const typeOf = (row) => row.type;

export default function PhotoGrid({ selection, onOpen }) {
  const days = useSelector(selectShownDays);
  const [rect, onLayout] = useLayout();
  const width = rect?.width ?? 0;
  const columns = columnsFor(width);
  const side = (width - 2 * EDGE - (columns - 1) * GAP) / columns;
  const rows = useMemo(() => gridRows(days, columns), [days, columns]);

  const list = useRef(null);
  const filter = useSelector(selectFilter);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  function renderRow({ item: { type, day, photos } }) {
    if (type === 'heading') return <DayHeading day={day} photos={photos} selection={selection} />;
    return (
      <View style={styles.tiles}>
        {/* Keyed by column, so that the list can recycle the tiles with their row. */}
        {photos.map((photo, column) => (
          <PhotoTile key={column} photo={photo} side={side} selection={selection} onOpen={onOpen} />
        ))}
      </View>
    );
  }

  return (
    <View style={styles.grid} onLayout={onLayout}>
      {rect && (
        <FlashList
          ref={list}
          data={rows}
          renderItem={renderRow}
          keyExtractor={keyOf}
          getItemType={typeOf}
          ListHeaderComponent={GalleryNotices}
          ListFooterComponent={GridFooter}
          maintainVisibleContentPosition={STAY_AT_TOP}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1 },
  tiles: { flexDirection: 'row', gap: GAP, paddingHorizontal: EDGE, paddingBottom: GAP },
});
