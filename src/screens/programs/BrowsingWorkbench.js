import { useState } from 'react';
import SynthWorkbench from '../synth/SynthWorkbench.js';
import ProgramBrowser from './ProgramBrowser.js';
import ProgramPill from './ProgramPill.js';

/** A SynthWorkbench with the program pill and its browser. `besidePill` follows the pill. */
export default function BrowsingWorkbench({ besidePill, onLoad, ...workbenchProps }) {
  const [isBrowsing, setIsBrowsing] = useState(false);
  const stopBrowsing = () => setIsBrowsing(false);
  return (
    <SynthWorkbench
      {...workbenchProps}
      toolbarStart={
        <>
          <ProgramPill isBrowsing={isBrowsing} onChange={setIsBrowsing} />
          {besidePill}
        </>
      }
      cover={isBrowsing && <ProgramBrowser onLoad={onLoad} onClose={stopBrowsing} />}
      onUncover={stopBrowsing}
    />
  );
}
