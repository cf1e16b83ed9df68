import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import HelpLine from '../../components/shared/HelpLine.js';
import PillButton from '../../components/shared/PillButton.js';
import {
  useIsCompact,
  useIsNarrow,
  useIsShort,
  useIsUpright,
} from '../../components/shared/windowShape.js';
import { GAP } from '../../constants/palette.js';
import { useProjectValue } from '../../contexts/OpenProjectContext.js';
import MasterLevel from '../mixer/MasterLevel.js';
import SwingControl from '../workspace/SwingControl.js';
import TempoControl from '../workspace/TempoControl.js';
import ArrangementPlate from './ArrangementPlate.js';
import MiniMixer from './MiniMixer.js';
import PatternsPlate from './PatternsPlate.js';
import PlayModeSwitch from './PlayModeSwitch.js';

function BrushHelp({ isErasing }) {
  const currentPattern = useProjectValue((project) => project.currentPattern);
  const result = isErasing ? 'erase bars' : `place pattern ${currentPattern}`;
  return <HelpLine text={`Tap, or drag along a row, to ${result}.`} />;
}

export default function SongScreen() {
  const gap = useIsCompact() ? GAP.xs : GAP.sm;
  const isNarrow = useIsNarrow();
  const isMixerBelow = !useIsShort() && !isNarrow;
  const isUpright = useIsUpright();
  const [wantsMixer, setWantsMixer] = useState(false);
  const [isErasing, setIsErasing] = useState(false);
  const [copied, setCopied] = useState(null);
  const isMixerAlone = wantsMixer && !isMixerBelow;

  return (
    <View style={[styles.fill, { gap }]}>
      {/* The tempo field is at the top, where the on-screen keyboard cannot cover it. */}
      <View style={[styles.row, { gap }, isNarrow && styles.wrapping]}>
        <PlayModeSwitch pillStyle={styles.pill} />
        <TempoControl name="Song tempo" />
        <SwingControl name="Song swing" />
        <View style={styles.help}>{isMixerBelow && <BrushHelp isErasing={isErasing} />}</View>
        {isMixerAlone && <MasterLevel label="Master" isTextBeside style={styles.master} />}
        {!isMixerAlone && (
          <PillButton
            role="switch"
            label="Erase bars"
            icon="eraser"
            isOn={isErasing}
            onPress={() => setIsErasing(!isErasing)}
            style={styles.pill}
          />
        )}
        {!isMixerBelow && (
          <PillButton
            role="switch"
            name="Mini mixer"
            label="Mixer"
            icon="tune-vertical"
            isOn={wantsMixer}
            onPress={() => setWantsMixer(!wantsMixer)}
            style={styles.pill}
          />
        )}
      </View>
      {isMixerAlone ? (
        <MiniMixer style={styles.fill} />
      ) : (
        <View style={[styles.fill, !isUpright && styles.row, { gap }]}>
          <PatternsPlate copied={copied} onCopy={setCopied} />
          <ArrangementPlate isErasing={isErasing} />
        </View>
      )}
      {isMixerBelow && <MiniMixer style={styles.mixerBelow} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap', justifyContent: 'space-between' },
  pill: { flexShrink: 1, paddingHorizontal: 12 },
  help: { flex: 1, justifyContent: 'center' },
  master: { width: 108 },
  mixerBelow: { height: '27%', minHeight: 176, maxHeight: 200 },
});
