import type { ColorName } from "@/constants/colors";

export type BarSegment = { value: number; color: ColorName };

type BarFrame = { x: number; width: number; height: number; maxValue: number };

/** Keeps a small value visible beside a dominant one. */
const MIN_SEGMENT_HEIGHT = 3;
const SEGMENT_GAP = 1.5;
const TOP_RADIUS = 7;

export function sumSegments(segments: BarSegment[]): number {
  return segments.reduce((total, segment) => total + segment.value, 0);
}

/** Stacks the non-zero `segments` from the bottom of `frame`, and rounds the top one. */
export function layoutBar(segments: BarSegment[], { x, width, height, maxValue }: BarFrame) {
  const visibleSegments = segments.filter((segment) => segment.value > 0);
  const scalableHeight = height - segments.length * (MIN_SEGMENT_HEIGHT + SEGMENT_GAP);
  let barHeight = 0;
  const shapes = visibleSegments.map(({ value, color }, index) => {
    const segmentHeight = Math.max((value / maxValue) * scalableHeight, MIN_SEGMENT_HEIGHT);
    const gap = index === 0 ? 0 : SEGMENT_GAP;
    const bottom = height - barHeight - gap;
    const top = bottom - segmentHeight;
    const radius = index === visibleSegments.length - 1 ? Math.min(TOP_RADIUS, segmentHeight) : 0;
    barHeight += gap + segmentHeight;
    const path =
      `M${x} ${bottom} V${top + radius} q0 ${-radius} ${radius} ${-radius} ` +
      `H${x + width - radius} q${radius} 0 ${radius} ${radius} V${bottom} Z`;
    return { path, color };
  });
  return { shapes, barHeight };
}
