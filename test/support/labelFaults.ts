import { LABEL_REACH } from '../../src/services/drawing/spots';

const { abs, atan2, ceil, hypot, max, PI } = Math;

const gapTo = ({ x, y, width, height }, [px, py]) =>
  hypot(max(x - px, 0, px - x - width), max(y - py, 0, py - y - height));

/** A stroke's outline as points 2 apart, so that this check shares no geometry with the app. */
const dotsOf = ({ points, fill }) =>
  points.flatMap(([x, y], i) => {
    const [px, py] = i > 0 || fill ? points.at(i - 1) : [x, y];
    const count = ceil(hypot(px - x, py - y) / 2) + 1;
    return Array.from({ length: count }, (_, n) => [
      x + ((px - x) * n) / count,
      y + ((py - y) * n) / count,
    ]);
  });

const winds = (points, [x, y]) =>
  abs(
    points.reduce((sum, [ax, ay], i) => {
      const [bx, by] = points.at(i - 1);
      return (
        sum +
        atan2((ax - x) * (by - y) - (ay - y) * (bx - x), (ax - x) * (bx - x) + (ay - y) * (by - y))
      );
    }, 0),
  ) > PI;

/** Whatever in a drawing is out of its frame, and each label that touches something or has strayed. */
export function labelFaults({ labels, strokes }, frame) {
  const outside = (point) =>
    !(
      point[0] >= 0 &&
      point[1] >= 0 &&
      point[0] < frame.width + 0.01 &&
      point[1] < frame.height + 0.01
    );
  const drawn = strokes.filter(({ fillOpacity = 1 }) => fillOpacity === 1);
  const faults = labels.flatMap(({ box, at, letter = '', text }, i) => {
    const meets = ({ box: { x, y, width, height } }) =>
      x < box.x + box.width && box.x < x + width && y < box.y + box.height && box.y < y + height;
    const near = drawn.filter(({ points }) =>
      [0, 1].every((k) => {
        const [from, size] = k ? [box.y, box.height] : [box.x, box.width];
        return (
          points.some((point) => point[k] > from - 1) &&
          points.some((point) => point[k] < from + size + 1)
        );
      }),
    );
    return Object.entries({
      'is out of the frame': [
        [box.x, box.y],
        [box.x + box.width, box.y + box.height],
      ].some(outside),
      'touches a label': labels.slice(i + 1).some(meets),
      'touches a line': near.flatMap(dotsOf).some((dot) => gapTo(box, dot) < 1),
      'lies on a pipe': near.some(({ fill, points }) => fill && winds(points, [box.x, box.y])),
      'has strayed': gapTo(box, at) > LABEL_REACH + 0.01,
    }).flatMap(([fault, holds]) => (holds ? `${letter} ${text} ${fault}` : []));
  });
  return [
    ...faults,
    ...(strokes.some(({ points }) => points.some(outside)) ? ['a stroke is out of the frame'] : []),
  ];
}
