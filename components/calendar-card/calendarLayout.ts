import type { DayActivity } from "@/domain/dayActivity";
import { WEEK_DAY_COUNT } from "@/domain/stats";

/** From the quietest studied days to the busiest. */
export const INTENSITY_OPACITIES = [0.4, 0.7, 1];

const CELL_INSET = 1.5;
const CELL_RADIUS = 3;

type Cell = DayActivity & { x: number; y: number };

/** Joins the cells of each style into one SVG path, so that the grid needs few native views. */
export function createCalendarLayout(days: DayActivity[], cellSize: number) {
  const cells: Cell[] = days.map((day, index) => ({
    ...day,
    x: Math.floor(index / WEEK_DAY_COUNT) * cellSize,
    y: (index % WEEK_DAY_COUNT) * cellSize,
  }));
  const maxReviews = Math.max(...days.map((day) => day.reviews), 1);
  const getIntensity = (cell: Cell) =>
    Math.ceil((cell.reviews / maxReviews) * INTENSITY_OPACITIES.length);
  const drawSquares = (subset: Cell[]) => subset.map((cell) => drawSquare(cell, cellSize)).join("");

  return {
    idlePath: drawSquares(cells.filter((cell) => !cell.studied && !cell.freezeUsed)),
    studiedPaths: INTENSITY_OPACITIES.map((opacity, index) => ({
      opacity,
      path: drawSquares(cells.filter((cell) => getIntensity(cell) === index + 1)),
    })),
    frozenPath: cells
      .filter((cell) => cell.freezeUsed)
      .map((cell) => drawSnowflake(cell, cellSize))
      .join(""),
    todayPath: drawSquares(cells.slice(-1)),
    monthStarts: cells.filter((cell) => cell.date.endsWith("-01")),
  };
}

function drawSquare({ x, y }: Cell, cellSize: number): string {
  const radius = CELL_RADIUS;
  const edge = cellSize - 2 * (CELL_INSET + radius);
  return (
    `M${x + CELL_INSET + radius} ${y + CELL_INSET} h${edge} q${radius} 0 ${radius} ${radius} ` +
    `v${edge} q0 ${radius} ${-radius} ${radius} h${-edge} q${-radius} 0 ${-radius} ${-radius} ` +
    `v${-edge} q0 ${-radius} ${radius} ${-radius} Z`
  );
}

function drawSnowflake({ x, y }: Cell, cellSize: number): string {
  const center = cellSize / 2;
  const radius = center - CELL_INSET - 1;
  return [30, 90, 150]
    .map((degrees) => {
      const deltaX = radius * Math.cos((degrees * Math.PI) / 180);
      const deltaY = radius * Math.sin((degrees * Math.PI) / 180);
      return `M${x + center - deltaX} ${y + center - deltaY} L${x + center + deltaX} ${y + center + deltaY}`;
    })
    .join("");
}
