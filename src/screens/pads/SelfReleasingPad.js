import { useCallback, useRef, useState } from 'react';
import XyPad from '../../components/pads/XyPad.js';
import { useLetGo } from '../../contexts/useLetGo.js';

/** An XyPad. When it may have missed a finger's lifting it is replaced by one that holds none. */
export default function SelfReleasingPad({ onMove, onLift, ...padProps }) {
  const [generation, setGeneration] = useState(0);
  const isHeldRef = useRef(false);

  useLetGo(
    useCallback(() => {
      if (isHeldRef.current) setGeneration((count) => count + 1);
    }, [])
  );

  function handleMove(place) {
    isHeldRef.current = true;
    onMove(place);
  }

  function handleLift() {
    isHeldRef.current = false;
    onLift();
  }

  return <XyPad key={generation} onMove={handleMove} onLift={handleLift} {...padProps} />;
}
