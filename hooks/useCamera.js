import noop from 'lodash/noop';
import { useCallback, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useServices } from '../contexts/ServicesContext';
import takePhoto from '../store/takePhoto';

/** The camera's state and controls. `view` holds the props that tie a CameraView to them. */
export default function useCamera() {
  const dispatch = useDispatch();
  const { hapticTick } = useServices();
  const ref = useRef(null);
  const [lens, setLens] = useState('rear');
  const [mounts, setMounts] = useState(0);
  const [status, setStatus] = useState('starting');
  const [turn, setTurn] = useState(0);
  const [torch, setTorch] = useState(false);
  const onClose = useCallback(() => setStatus('starting'), []);

  function restart() {
    setStatus('starting');
    setMounts((count) => count + 1);
  }

  function flip() {
    setLens(lens === 'rear' ? 'front' : 'rear');
    setTorch(false);
    restart();
  }

  function capture() {
    // Felt on the press: iOS takes a while to hand the capture over.
    hapticTick().catch(noop);
    return ref.current.capture();
  }

  async function shoot() {
    const outcome = await dispatch(takePhoto({ capture, camera: lens, orientation: turn }));
    // A camera that failed a capture may never finish another.
    if (outcome === 'failed') restart();
  }

  return {
    lens,
    status,
    turn,
    torch,
    mounts,
    flip,
    restart,
    shoot,
    onClose,
    toggleTorch: () => setTorch(!torch),
    view: {
      ref,
      camera: lens,
      // A torch that is asked for before the camera is open stays off.
      torch: torch && status === 'ready',
      onTurn: setTurn,
      onReady: () => setStatus('ready'),
      onError: () => setStatus('failed'),
    },
  };
}
