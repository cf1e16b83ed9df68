// The patch panel's geometry, in points from its top left corner.
import minBy from 'lodash/minBy.js';
import sumBy from 'lodash/sumBy.js';
import { GAP } from '../../constants/palette.js';
import { KEY_PLACE } from '../../constants/panels.js';

export const JACK_LABEL_HEIGHT = 14;

const HEADING_HEIGHT = 18;
const SOCKET_SHARE_OF_PLACE = 0.66;
const LEAST_SOCKET_MARGIN = 3;
const LEAST_SOCKET_SIZE = 12;
const SOCKET_RIM = 5;

export const distanceBetween = (one, other) => Math.hypot(one.x - other.x, one.y - other.y);

const placesOf = (plate) => Math.max(1, plate.jackIds.length);

function layOutPlates(rows, { width, height }) {
  const rowPitch = (height + GAP.xs) / rows.length;
  return rows.flatMap((row, rowIndex) => {
    const placePitch = (width + GAP.xs) / sumBy(row, placesOf);
    return row.map((plate, index) => ({
      plate,
      frame: {
        left: sumBy(row.slice(0, index), placesOf) * placePitch,
        top: rowIndex * rowPitch,
        width: placesOf(plate) * placePitch - GAP.xs,
        height: rowPitch - GAP.xs,
      },
    }));
  });
}

const roomForSockets = (frame) => frame.height - HEADING_HEIGHT - JACK_LABEL_HEIGHT;

function layOutSockets({ jackIds, frame }) {
  const width = frame.width / jackIds.length;
  const y = frame.top + frame.height - roomForSockets(frame) / 2;
  return jackIds.map((id, index) => [id, { x: frame.left + (index + 0.5) * width, y, width }]);
}

/**
 * Fits rows of plates to a size. `jacks` holds the centre of each socket and the width of its
 * place, and `keyFrame` is where the rows leave room for a key, if they do.
 */
export function layOutJacks(rows, size) {
  const placed = layOutPlates(rows, size);
  const plates = placed
    .filter(({ plate }) => plate !== KEY_PLACE)
    .map(({ plate, frame }) => ({ ...plate, frame }));
  const jacks = Object.fromEntries(plates.flatMap(layOutSockets));
  const socketSize = Math.min(
    minBy(Object.values(jacks), 'width').width * SOCKET_SHARE_OF_PLACE,
    Math.max(LEAST_SOCKET_SIZE, roomForSockets(plates[0].frame) - 2 * LEAST_SOCKET_MARGIN)
  );
  const keyFrame = placed.find(({ plate }) => plate === KEY_PLACE)?.frame;
  return { ...size, plates, jacks, socketRadius: socketSize / 2, keyFrame };
}

/** The nearest of `jackIds` to a point, or null if none is within `reach`. */
export function nearestJack(layout, jackIds, point, reach) {
  const distanceTo = (id) => distanceBetween(layout.jacks[id], point);
  const nearest = minBy(jackIds, distanceTo);
  return distanceTo(nearest) <= reach ? nearest : null;
}

/** The jack whose socket is under a point, or null. */
export const socketAt = (layout, point) =>
  nearestJack(layout, Object.keys(layout.jacks), point, layout.socketRadius + SOCKET_RIM);
