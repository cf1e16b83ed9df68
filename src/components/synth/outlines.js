// Shapes as SVG path data. Each SVG element is a native view, so like shapes share one Path.

export function disc({ x, y }, radius) {
  const halfTurn = `a${radius} ${radius} 0 0 0`;
  return `M${x - radius} ${y}${halfTurn} ${2 * radius} 0${halfTurn} ${-2 * radius} 0z`;
}

export function roundedSquare({ x, y }, side, corner) {
  const edge = side - 2 * corner;
  const turn = (across, down) => `a${corner} ${corner} 0 0 1 ${across * corner} ${down * corner}`;
  return [
    `M${x - edge / 2} ${y - side / 2}`,
    `h${edge}${turn(1, 1)}v${edge}${turn(-1, 1)}`,
    `h${-edge}${turn(-1, -1)}v${-edge}${turn(1, -1)}z`,
  ].join('');
}
