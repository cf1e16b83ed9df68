import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import ProgressBar from '../../components/export/ProgressBar.js';
import SourceTile from '../../components/export/SourceTile.js';
import { MAX_RECORDING_MINUTES } from '../../constants/mixdownLimits.js';
import { GAP, PALETTE } from '../../constants/palette.js';
import { useProjectValue } from '../../contexts/OpenProjectContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { bounceLength, whereToFind } from '../../model/audioExport.js';
import { formatDuration } from '../../utils/fileFacts.js';
import { formatCount } from '../../utils/units.js';
import { useTask } from '../useTask.js';
import { useRecording } from './useRecording.js';
import { useToastOnceClosed } from './useToastOnceClosed.js';

/** The three ways to make an export, or the progress of the bounce that is running. */
export default function ExportSources({ includeTail, onRecordingStarted }) {
  const { bouncer } = useServices().mixdowns;
  const project = useProjectValue((whole) => whole);
  const { isBouncing, percent } = useStore(bouncer.status);
  const { isRecording, toggleRecording } = useRecording();
  const { run } = useTask();
  const tell = useToastOnceClosed();

  if (isBouncing) {
    return (
      <View style={styles.progress}>
        <ProgressBar label="Bouncing" percent={percent} onCancel={bouncer.cancel} />
      </View>
    );
  }

  function handleBounce(kind) {
    run('Could not bounce', async () => {
      const audioExport = await bouncer.bounce({ project, kind, includeTail });
      if (audioExport) tell('Bounce finished', whereToFind(audioExport));
    });
  }

  const lengthOf = (kind) =>
    formatDuration(bounceLength(project, kind).seconds) + (includeTail ? ' + tail' : '');

  function handleRecord() {
    toggleRecording();
    if (!isRecording) onRecordingStarted();
  }

  const { bars } = bounceLength(project, 'songBounce');
  const songCaption = `${formatCount(bars, 'bar')} · ${lengthOf('songBounce')}`;
  return (
    <View style={styles.tiles}>
      <SourceTile
        label="Bounce song"
        icon="playlist-music"
        caption={bars === 0 ? 'Arrange at least one bar' : songCaption}
        disabled={bars === 0 || isRecording}
        onPress={() => handleBounce('songBounce')}
      />
      <SourceTile
        label="Bounce pattern"
        icon="repeat"
        caption={`Pattern ${project.currentPattern} · ${lengthOf('patternBounce')}`}
        disabled={isRecording}
        onPress={() => handleBounce('patternBounce')}
      />
      <SourceTile
        label={isRecording ? 'Finish recording' : 'Record live'}
        icon={isRecording ? 'stop' : 'record'}
        color={PALETTE.record}
        caption={
          isRecording
            ? 'Finish to bounce or save'
            : `All you play, up to ${MAX_RECORDING_MINUTES} min`
        }
        onPress={handleRecord}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Equally tall, so that the list below stays put.
  tiles: { minHeight: 74, flexDirection: 'row', flexWrap: 'wrap', gap: GAP.sm },
  progress: { minHeight: 74, justifyContent: 'center' },
});
