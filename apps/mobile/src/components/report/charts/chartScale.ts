export const PLOT_HEIGHT = 132;
// Keeps a marker or label on the first or last grid line inside the plot.
const PLOT_PADDING = 10;

/** Maps day indices and values to positions in the plot. */
export interface ChartScale {
  columnWidth: number;
  getX: (dayIndex: number) => number;
  getY: (value: number) => number;
}

/** `ticks` are the values of the grid lines; the lowest and highest bound the plot. */
export function createChartScale(width: number, dayCount: number, ticks: number[]): ChartScale {
  const columnWidth = width / dayCount;
  const maxValue = Math.max(...ticks);
  const unitHeight = (PLOT_HEIGHT - 2 * PLOT_PADDING) / (maxValue - Math.min(...ticks));
  return {
    columnWidth,
    getX: (dayIndex) => (dayIndex + 0.5) * columnWidth,
    getY: (value) => PLOT_PADDING + (maxValue - value) * unitHeight,
  };
}

/** Returns an SVG path through `values`, interrupted at each day without a value. */
export function buildLinePath(values: (number | undefined)[], scale: ChartScale): string {
  return values
    .flatMap((value, index) => {
      const command = values[index - 1] === undefined ? 'M' : 'L';
      return value === undefined ? [] : `${command} ${scale.getX(index)} ${scale.getY(value)}`;
    })
    .join(' ');
}
