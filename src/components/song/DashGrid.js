import groupBy from 'lodash/groupBy.js';
import Svg, { Path } from 'react-native-svg';

/**
 * A miniature that is stretched over its parent, with a dash for each of its `cells`, which are
 * `{ column, row, color }`. A dash's `length` and `thickness` are shares of a cell.
 */
export default function DashGrid({ columns, rows, cells, length, thickness }) {
  const dashOf = ({ column, row }) => `M ${column} ${row} h ${length}`;
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 -0.5 ${columns} ${rows}`}
      preserveAspectRatio="none"
    >
      {Object.entries(groupBy(cells, 'color')).map(([color, group]) => (
        <Path key={color} d={group.map(dashOf).join(' ')} stroke={color} strokeWidth={thickness} />
      ))}
    </Svg>
  );
}
