import { StyleSheet, View } from 'react-native';
import { PALETTE, TOUCH_SIZE } from '../../constants/palette.js';
import AppText from '../shared/AppText.js';
import { housing } from '../shared/housing.js';
import Icon from '../shared/Icon.js';
import Tappable from '../shared/Tappable.js';

const MODE_ICONS = { pattern: 'repeat', song: 'playlist-music' };

/** The edited pattern's number, then the play mode or, while another pattern plays, that one. */
export default function PatternButton({ index, playingIndex, mode, onPress }) {
  const isAnotherPlaying = playingIndex !== null && playingIndex !== index;
  return (
    <Tappable
      name={`Current pattern: ${index}`}
      aria-valuetext={isAnotherPlaying ? `Pattern ${playingIndex} is playing` : `In ${mode} mode`}
      onPress={onPress}
      style={styles.readout}
    >
      <AppText kind="label">Pattern</AppText>
      <View style={styles.line}>
        <AppText kind="value" style={styles.number}>
          {String(index).padStart(2, '0')}
        </AppText>
        {isAnotherPlaying ? (
          <>
            <Icon name="play" size={13} color={PALETTE.gold} />
            <AppText kind="value" color={PALETTE.gold} style={styles.playing}>
              {playingIndex}
            </AppText>
          </>
        ) : (
          <Icon name={MODE_ICONS[mode]} size={16} color={PALETTE.textMuted} />
        )}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  readout: {
    ...housing(PALETTE.well),
    width: 62,
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  line: { flexDirection: 'row', alignItems: 'center' },
  number: { fontSize: 17, marginRight: 3 },
  playing: { fontSize: 13 },
});
