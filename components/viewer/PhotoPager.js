import { createContext, memo, useContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gallery } from 'react-native-zoom-toolkit';
import useLayout from '../../hooks/useLayout';
import FittedPhoto from './FittedPhoto';

// Gallery copies its whole list to the UI thread, so it is given one stretch of ids at a time.
const STRETCH = 100;

// Gallery also drops its zoom whenever it renders. So it renders once for each stretch, and what
// changes reaches its pages through this context.
const PagerContext = createContext(null);
const neverAgain = () => true;

function PagerPage({ id }) {
  const { stretch, frame, zoomedId } = useContext(PagerContext);
  return (
    <FittedPhoto
      photo={stretch.find((photo) => photo.id === id)}
      frame={frame}
      zoomed={id === zoomedId}
    />
  );
}

const Stretch = memo(function Stretch(props) {
  return (
    <Gallery
      keyExtractor={(id) => id}
      renderItem={(id) => <PagerPage id={id} />}
      windowSize={3}
      gap={16}
      maxScale={5}
      tapOnEdgeToItem={false}
      {...props}
    />
  );
}, neverAgain);

/** Swipe between photos; pinch or double-tap to zoom. */
export default function PhotoPager({ photos, index, onIndexChange, onTap }) {
  const [frame, onLayout] = useLayout();
  const [zoomed, setZoomed] = useState(false);

  // One more at each end, so that a swipe can cross into the next stretch.
  const first = Math.max(0, Math.floor(index / STRETCH) * STRETCH - 1);
  const stretch = photos.slice(first, first + STRETCH + 2);
  const ids = stretch.map(({ id }) => id);

  return (
    <View style={styles.pager} onLayout={onLayout}>
      {frame && (
        <PagerContext value={{ stretch, frame, zoomedId: zoomed ? photos[index].id : null }}>
          <Stretch
            key={ids.join()}
            data={ids}
            initialIndex={index - first}
            onIndexChange={(offset) => {
              setZoomed(false);
              onIndexChange(first + offset);
            }}
            onZoomBegin={() => setZoomed(true)}
            onZoomEnd={() => setZoomed(false)}
            onTap={onTap}
          />
        </PagerContext>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
});
