import { StyleSheet, View } from 'react-native';
import LevelFader from '../../components/mixer/LevelFader.js';
import AppText from '../../components/shared/AppText.js';
import Faceplate from '../../components/shared/Faceplate.js';
import MuteSolo from '../../components/shared/MuteSolo.js';
import ValueRotary from '../../components/shared/ValueRotary.js';
import { PAN } from '../../constants/mixControls.js';
import { GAP } from '../../constants/palette.js';
import { MIXER_STRIP_NAMES } from '../../constants/studio.js';
import { useProjectEdit, useProjectValue } from '../../contexts/OpenProjectContext.js';
import { audibleStrips } from '../../model/audibleStrips.js';

/** `[value, setValue]` for a strip's 'level' or 'pan'. */
function useStripSetting(strip, setting) {
  const edit = useProjectEdit();
  const value = useProjectValue((project) => project.mixer[strip][setting]);
  const setValue = (newValue, drag) =>
    edit((project) => (project.mixer[strip][setting] = newValue), drag);
  return [value, setValue];
}

function StripLevel({ strip, name, ...faderProps }) {
  const [level, setLevel] = useStripSetting(strip, 'level');
  return <LevelFader name={`${name} level`} level={level} onChange={setLevel} {...faderProps} />;
}

function StripPan({ strip, name, label = PAN.label, ...knobProps }) {
  const [pan, setPan] = useStripSetting(strip, 'pan');
  const control = { ...PAN, name: `${name} pan`, label };
  return <ValueRotary control={control} value={pan} onChange={setPan} {...knobProps} />;
}

function StripMuteSolo({ strip, name, style }) {
  const edit = useProjectEdit();
  const mute = useProjectValue((project) => project.mixer[strip].mute);
  const solo = useProjectValue((project) => project.mixer[strip].solo);
  const handleChange = (change) => edit((project) => Object.assign(project.mixer[strip], change));
  return <MuteSolo name={name} mute={mute} solo={solo} onChange={handleChange} style={style} />;
}

/** One strip, dimmed while it is not heard. A short one has its fader beside the rest. */
export default function MixerStrip({ strip, isShort }) {
  const isHeard = useProjectValue(({ mixer, master }) => audibleStrips(mixer, master)[strip]);
  const name = MIXER_STRIP_NAMES[strip];
  const dimming = !isHeard && styles.unheard;

  if (isShort) {
    return (
      <Faceplate title={name} style={styles.fill}>
        <View style={styles.short}>
          <StripLevel strip={strip} name={name} style={dimming} />
          <View style={styles.beside}>
            <StripPan
              strip={strip}
              name={name}
              label={null}
              size={36}
              style={[styles.shortPan, dimming]}
            />
            <StripMuteSolo strip={strip} name={name} style={styles.stackedKeys} />
          </View>
        </View>
      </Faceplate>
    );
  }

  const number = <AppText kind="label">{strip + 1}</AppText>;
  return (
    <Faceplate title={name} accessory={number} style={styles.fill}>
      <View style={styles.tall}>
        <StripPan strip={strip} name={name} size={52} style={dimming} />
        <StripLevel strip={strip} name={name} isLong style={dimming} />
        <StripMuteSolo strip={strip} name={name} style={styles.keys} />
      </View>
    </Faceplate>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  unheard: { opacity: 0.5 },
  tall: { flex: 1, gap: GAP.sm, paddingVertical: 10 },
  keys: { justifyContent: 'center', gap: GAP.sm },
  short: { flex: 1, flexDirection: 'row', paddingVertical: 2 },
  beside: { flex: 1, alignItems: 'center' },
  shortPan: { flexGrow: 1, alignSelf: 'stretch', justifyContent: 'flex-start' },
  stackedKeys: { flexDirection: 'column', flexShrink: 1, gap: 2 },
});
