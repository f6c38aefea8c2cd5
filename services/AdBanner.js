import { useEffect } from 'react';

/**
 * The place for an ad vendor's banner, which is given the user's `consent` and calls `onLoad` or
 * `onFail`. There is no vendor, so there is never an ad.
 */
export default function AdBanner({ onFail }) {
  useEffect(() => {
    onFail();
  }, [onFail]);
  return null;
}
