import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import AppText from '../../components/shared/AppText.js';
import Icon from '../../components/shared/Icon.js';
import RoundButton from '../../components/shared/RoundButton.js';
import Tappable from '../../components/shared/Tappable.js';
import { PALETTE, TOUCH_SIZE } from '../../constants/palette.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { formatClock } from '../../utils/fileFacts.js';
import { useRecording } from './useRecording.js';

export default function RecordButton() {
  const { recorder } = useServices().mixdowns;
  const { isRecording, toggleRecording } = useRecording();
  const seconds = useStore(recorder.status, (status) => status.seconds);

  // Leaving the project takes this button away, so it finishes the take.
  useEffect(() => recorder.stop, [recorder]);

  if (!isRecording) {
    return (
      <RoundButton
        name="Record"
        icon="record"
        iconColor={PALETTE.record}
        onPress={toggleRecording}
      />
    );
  }
  return (
    <Tappable name="Stop recording" onPress={toggleRecording} style={styles.running}>
      <Icon name="stop" size={14} color={PALETTE.textOnLight} />
      <AppText kind="value" color={PALETTE.textOnLight} style={styles.clock}>
        {formatClock(seconds)}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  running: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    borderRadius: TOUCH_SIZE / 2,
    backgroundColor: PALETTE.record,
    boxShadow: `0 0 10px ${PALETTE.record}`,
    alignItems: 'center',
    paddingTop: 5,
  },
  clock: { fontWeight: '700' },
});
