import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useIsCompact } from '../../components/shared/windowShape.js';
import { useServices } from '../../contexts/ServicesContext.js';
import Hint from '../Hint.js';
import { currentHint } from './synthHints.js';

export default function SynthHint() {
  const hint = useStore(useServices().settings, currentHint);
  const place = useIsCompact() ? styles.overKeys : styles.overHelpLine;
  return hint && <Hint {...hint} style={place} />;
}

const styles = StyleSheet.create({
  // A phone has no room to spare. The backs of the keys have nothing on them to be read.
  overKeys: { position: 'absolute', top: 0, right: 0, width: 400, maxWidth: '100%' },
  overHelpLine: { position: 'absolute', bottom: 0, width: '100%' },
});
