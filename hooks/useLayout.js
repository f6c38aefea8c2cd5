import { useCallback, useState } from 'react';

/** `[rect, onLayout]` for a view. The rect is null until the view is measured. */
export default function useLayout() {
  const [rect, setRect] = useState(null);
  const onLayout = useCallback(({ nativeEvent: { layout } }) => setRect(layout), []);
  return [rect, onLayout];
}
