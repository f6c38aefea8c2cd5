import { useCallback, useMemo, useState } from 'react';

/** Whether the user is selecting, and which of these photos are chosen. */
export default function useSelection(photos) {
  const [ids, setIds] = useState(null);
  // A photo that a search has hidden is not acted on.
  const chosen = useMemo(() => (ids ? photos.filter(({ id }) => ids.has(id)) : []), [photos, ids]);
  const hasAll = (some) => some.every(({ id }) => ids?.has(id));

  /** Selects these photos, or deselects them if they all are selected. */
  function toggle(some) {
    const next = new Set(ids);
    const change = hasAll(some) ? 'delete' : 'add';
    for (const { id } of some) next[change](id);
    setIds(next);
  }

  return {
    active: ids !== null,
    chosen,
    hasAll,
    toggle,
    select: useCallback((some) => setIds(new Set(some.map(({ id }) => id))), []),
    end: useCallback(() => setIds(null), []),
  };
}
