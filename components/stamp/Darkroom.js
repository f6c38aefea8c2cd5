import uniqueId from 'lodash/uniqueId';
import { useEffect, useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import developNextShot from '../../store/developShot';
import { queueReleased, selectHold, selectNextShot } from '../../store/shots';
import inTime from '../../utils/inTime';
import { SECOND } from '../../utils/time';
import Stage from './Stage';

const STAGE_TIMEOUT = 15 * SECOND;
const HOLD_TIME = 10 * SECOND;

/** Works through the shot queue, one shot at a time, whichever screen is open. */
export default function Darkroom() {
  const dispatch = useDispatch();
  const nextShot = useSelector(selectNextShot);
  const hold = useSelector(selectHold);
  const [staged, setStaged] = useState(null);

  const stage = useMemo(
    () => ({
      show(picture) {
        const drawn = new Promise((resolve, reject) => {
          setStaged(<Stage key={uniqueId()} {...picture} onReady={resolve} onError={reject} />);
        });
        return inTime(drawn, STAGE_TIMEOUT);
      },
      clear: () => setStaged(null),
    }),
    [],
  );

  useEffect(() => {
    if (nextShot) dispatch(developNextShot(stage));
  }, [dispatch, nextShot, stage]);

  useEffect(() => {
    if (!hold) return undefined;
    const timer = setTimeout(() => dispatch(queueReleased()), HOLD_TIME);
    return () => clearTimeout(timer);
  }, [dispatch, hold]);

  return staged;
}
