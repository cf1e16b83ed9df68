import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons.js';
import { PALETTE } from '../../constants/palette.js';

export default function Icon({ name, size = 20, color = PALETTE.text }) {
  return <MaterialCommunityIcons name={name} size={size} color={color} aria-hidden />;
}
