import range from 'lodash/range.js';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { GAP, PALETTE, PART_COLORS } from '../../constants/palette.js';
import { DRUM_PART_COUNT, STEPS_PER_BAR } from '../../constants/studio.js';
import Deferred from '../shared/Deferred.js';

const STEPS = range(STEPS_PER_BAR);
const STEP_WIDTH = 16;
const ROW_HEIGHT = 7;
const MARK = { length: 8, thickness: 4 };
const NOTES_HEIGHT = 26;
const WIDTH = STEPS_PER_BAR * STEP_WIDTH;
const HEIGHT = NOTES_HEIGHT + DRUM_PART_COUNT * ROW_HEIGHT;

const markStart = (step) => step * STEP_WIDTH + (STEP_WIDTH - MARK.length) / 2;

function rowPath(row, steps) {
  const y = NOTES_HEIGHT + (row + 0.5) * ROW_HEIGHT;
  return steps.map((step) => `M${markStart(step)} ${y}h${MARK.length}`).join('');
}

/** Higher notes are drawn higher, and a tie is joined to the note before it. */
function notesPath({ steps, switches }) {
  const [lowest, highest] = [Math.min(...steps), Math.max(...steps)];
  const depthOf = (step) =>
    highest === lowest ? 0.5 : (highest - steps[step]) / (highest - lowest);
  const marks = STEPS.filter((step) => switches[step] !== 'off').map((step, index) => {
    const command = index > 0 && switches[step] === 'tie' ? 'L' : 'M';
    const y = MARK.thickness / 2 + depthOf(step) * (NOTES_HEIGHT - ROW_HEIGHT);
    return `${command}${markStart(step)} ${y}h${MARK.length}`;
  });
  return marks.join('');
}

const UNLIT_STEPS = range(DRUM_PART_COUNT)
  .map((row) => rowPath(row, STEPS))
  .join('');

/** One bar at a glance: its first channel's notes above its drum steps. */
export default memo(function PatternPicture({ pattern }) {
  const layers = [
    { color: PALETTE.card, path: UNLIT_STEPS },
    { color: PALETTE.teal, path: notesPath(pattern.channels[0]) },
    ...pattern.parts.map(({ steps }, row) => {
      const hits = STEPS.filter((step) => steps[step]);
      return { color: PART_COLORS[row], path: rowPath(row, hits) };
    }),
  ];
  return (
    <View style={styles.screen}>
      <View style={styles.drawing}>
        <Deferred>
          <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
            {layers.map(({ color, path }) => (
              <Path
                key={color}
                d={path}
                fill="none"
                stroke={color}
                strokeWidth={MARK.thickness}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            ))}
          </Svg>
        </Deferred>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  screen: { padding: GAP.sm, backgroundColor: PALETTE.well, pointerEvents: 'none' },
  drawing: { aspectRatio: WIDTH / HEIGHT },
});
