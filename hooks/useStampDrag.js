import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { blockOffset, draggedPosition, freeTravel } from '../models/stampLayout';
import { uprightMovement } from '../utils/turn';

/** Places the live stamp in its upright `frame` and drags it there, all on the UI thread. */
export default function useStampDrag({ frame, margin, turn, posX, posY, onRelease }) {
  const block = useSharedValue({ width: 0, height: 0 });
  const position = useSharedValue({ posX, posY });
  const grab = useSharedValue(null);

  useEffect(() => {
    position.set({ posX, posY });
  }, [position, posX, posY]);

  const gesture = Gesture.Pan()
    .maxPointers(1)
    .onBegin(({ absoluteX, absoluteY }) => {
      grab.set({ x: absoluteX, y: absoluteY, from: position.get() });
    })
    // Screen coordinates, because the platforms disagree about translation inside a turned view.
    .onUpdate(({ absoluteX, absoluteY }) => {
      const { x, y, from } = grab.get();
      const movement = uprightMovement({ x: absoluteX - x, y: absoluteY - y }, turn);
      position.set(draggedPosition(from, movement, freeTravel(frame, block.get(), margin)));
    })
    .onEnd(() => {
      scheduleOnRN(onRelease, position.get());
    })
    .onFinalize(() => {
      grab.set(null);
    });

  const blockStyle = useAnimatedStyle(() => {
    const { x, y } = blockOffset(position.get(), freeTravel(frame, block.get(), margin), margin);
    const measured = block.get().width > 0;
    return { opacity: measured ? 1 : 0, transform: [{ translateX: x }, { translateY: y }] };
  });
  const outlineStyle = useAnimatedStyle(() => ({ opacity: grab.get() ? 1 : 0 }));

  function onLayout({ nativeEvent: { layout } }) {
    block.set({ width: layout.width, height: layout.height });
  }

  return { gesture, blockStyle, outlineStyle, onLayout };
}
