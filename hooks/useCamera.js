import noop from 'lodash/noop';
import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useServices } from '../contexts/ServicesContext';
import takePhoto from '../store/takePhoto';
import useCameraStatus from './useCameraStatus';

/** The camera's state and controls. `view` holds the props that tie a CameraView to them. */
export default function useCamera(live) {
  const dispatch = useDispatch();
  const { hapticTick } = useServices();
  const { status, restart, onReady, onError } = useCameraStatus(live);
  const ref = useRef(null);
  const [lens, setLens] = useState('rear');
  const [turn, setTurn] = useState(0);
  const [torch, setTorch] = useState(false);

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
    flip,
    restart,
    shoot,
    toggleTorch: () => setTorch(!torch),
    // A torch that is asked for before the camera is open stays off.
    view: {
      ref,
      camera: lens,
      torch: torch && status === 'ready',
      onTurn: setTurn,
      onReady,
      onError,
    },
  };
}
