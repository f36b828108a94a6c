interface AxisRange {
  min: number;
  max: number;
}

/** Returns whole-number bounds around `values` whose midpoint is a whole number too. */
export function getAxisRange(values: number[]): AxisRange {
  const lowest = Math.min(...values);
  const highest = Math.max(...values);
  const span = Math.max(highest - lowest, 2);
  const step = 10 ** Math.floor(Math.log10(span / 2));
  const min = Math.floor(lowest / step) * step;
  const halfSpan = Math.max(Math.ceil((highest - min) / 2 / step), 1) * step;
  return { min, max: min + 2 * halfSpan };
}

/** Returns an SVG path through evenly spaced `values`. A null breaks the line. */
export function buildLinePath(
  values: (number | null)[],
  { min, max }: AxisRange,
  width: number,
  height: number,
): string {
  const stepWidth = width / Math.max(values.length - 1, 1);
  const commands = values.map((value, index) => {
    if (value === null) return '';
    const x = (index * stepWidth).toFixed(1);
    const y = ((height * (max - value)) / (max - min)).toFixed(1);
    const startsSegment = index === 0 || values[index - 1] === null;
    // The short horizontal line draws a value between two gaps as a dot.
    return startsSegment ? `M${x} ${y}h0.1` : `L${x} ${y}`;
  });
  return commands.join('');
}
