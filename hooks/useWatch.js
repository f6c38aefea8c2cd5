import { useEffect } from 'react';
import { useDispatch } from 'react-redux';

/** Runs one of the store's watch thunks for as long as it is needed. */
export default function useWatch(watch, needed = true) {
  const dispatch = useDispatch();
  useEffect(() => (needed ? dispatch(watch()) : undefined), [dispatch, watch, needed]);
}
