import { layoutBar } from "../barLayout";

const FRAME = { x: 0, width: 40, height: 100, maxValue: 20_000 };

function layoutValues(...values) {
  return layoutBar(
    values.map((value) => ({ value, color: "accent" })),
    FRAME
  );
}

test("a zero draws nothing", () => {
  expect(layoutValues(0, 0)).toEqual({ shapes: [], barHeight: 0 });
});

test("heights are proportional to values", () => {
  expect(layoutValues(10_000).barHeight).toBeCloseTo(layoutValues(20_000).barHeight / 2);
});

test("a value of 1 stays visible beside a dominant bar", () => {
  expect(layoutValues(1).barHeight).toBeGreaterThanOrEqual(2);
});

test("the tallest stacked bar fits the frame", () => {
  expect(layoutValues(19_999, 1).barHeight).toBeLessThanOrEqual(FRAME.height);
});
