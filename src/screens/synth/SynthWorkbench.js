import { useIsCompact } from '../../components/shared/windowShape.js';
import CompactWorkbench from './CompactWorkbench.js';
import FullWorkbench from './FullWorkbench.js';

/**
 * The synth's front panel, patch panel and insert effect, for the program of a ProgramProvider.
 *   toolbarStart  stands in a row at the toolbar's left
 *   playingStrip  fills the strip along the bottom
 *   auditionKey   plays the sound while a phone's patch panel takes the strip's room
 *   cover         if given, is shown in place of the panels, with the strip still playable
 *   onUncover     asks for the cover to go, because a phone's section was chosen
 *   hint          borrows a tablet's help line, and on a phone lies over the strip
 */
export default function SynthWorkbench(props) {
  return useIsCompact() ? <CompactWorkbench {...props} /> : <FullWorkbench {...props} />;
}
