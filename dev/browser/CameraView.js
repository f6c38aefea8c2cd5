import memoize from 'lodash/memoize';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
  useSyncExternalStore,
} from 'react';
import { v4 as uuid } from 'uuid';
import { uprightSize } from '../../utils/turn';
import { answerOf, getConditions, onConditions } from '../conditions';
import { putBlob, urlOf } from './disk';
import drawScene from './scene';

const load = memoize(async ({ scene, front, landscape }) => {
  const size = landscape ? { width: 4000, height: 3000 } : { width: 3000, height: 4000 };
  const blob = await (scene ? (await fetch(urlOf(scene))).blob() : drawScene({ ...size, front }));
  return { blob, url: URL.createObjectURL(blob) };
}, JSON.stringify);

function loadScene(camera, wide) {
  const { scene, turn } = getConditions();
  return load(scene ? { scene } : { front: camera === 'front', landscape: wide || turn % 180 > 0 });
}

export default function CameraView({ ref, camera, torch, zoom, style, onReady, onError, onTurn }) {
  const { scene, turn } = useSyncExternalStore(onConditions, getConditions);
  const [url, setUrl] = useState();
  const wide = style.width > style.height;

  useImperativeHandle(ref, () => ({
    async capture() {
      await answerOf('camera');
      return putBlob(`cache://Camera/${uuid()}.jpg`, (await loadScene(camera, wide)).blob);
    },
  }));

  const show = useEffectEvent((picture) => {
    if (!picture || getConditions().camera === 'fail') return onError();
    setUrl(picture.url);
    return onReady();
  });
  useEffect(() => {
    loadScene(camera, wide).then(
      (picture) => show(picture),
      () => show(null),
    );
  }, [camera, wide, scene, turn]);
  useEffect(() => onTurn(turn), [onTurn, turn]);

  // The world stays upright while the phone turns.
  const shownTurn = wide ? 0 : turn;
  const mirror = camera === 'front' ? -1 : 1;
  const picture = {
    ...uprightSize(style, shownTurn),
    position: 'absolute',
    inset: '50%',
    objectFit: 'cover',
    transform: `translate(-50%, -50%) rotate(${-shownTurn}deg) scale(${1 + zoom * 4}) scaleX(${mirror})`,
    filter: torch ? 'brightness(1.15)' : 'none',
  };
  return (
    // view-shot copies the whole page before it draws, and has no use for this large picture.
    <div data-html2canvas-ignore style={{ ...style, overflow: 'hidden' }}>
      {url && <img src={url} alt="" draggable={false} data-testid="live-picture" style={picture} />}
    </div>
  );
}
