import { StyleSheet } from 'react-native';
import { GAP } from '../../constants/palette.js';
import { useIsCompact } from '../shared/windowShape.js';

const stacked = StyleSheet.create({ fields: { gap: GAP.sm }, field: {} });
const oneRow = StyleSheet.create({
  fields: { flexDirection: 'row', gap: GAP.sm },
  field: { flex: 1 },
});

/** Styles for a form's fields. On a phone the keyboard leaves room for one row, so they share it. */
export const useFieldLayout = () => (useIsCompact() ? oneRow : stacked);
