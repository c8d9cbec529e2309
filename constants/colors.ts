const light = {
  canvas: "#EDE7DA",
  surface: "#FAF7EF",
  inset: "#E2DAC8",
  border: "#D3C8B1",
  text: "#2F2A22",
  textMuted: "#665A47",
  accent: "#A04E33",
  onAccent: "#FFFFFF",
  success: "#2C6E4B",
  successSoft: "#DDEBDD",
  danger: "#A9334A",
  dangerSoft: "#F5DEDC",
  freeze: "#33688A",
  // The box colors are for graphics only: they lack the contrast that text needs.
  box1: "#B5533C",
  box2: "#B9752B",
  box3: "#96862C",
  box4: "#56864F",
  box5: "#2A6F6A",
  setAside: "#8A806F",
  switchThumb: "#FFFFFF",
  scrim: "#1A161180",
};

export type ColorName = keyof typeof light;
export type Colors = Record<ColorName, string>;

const dark: Colors = {
  canvas: "#1A1611",
  surface: "#2A241C",
  inset: "#383026",
  border: "#4A4032",
  text: "#F0E9DB",
  textMuted: "#B8AA90",
  accent: "#E09470",
  onAccent: "#23150E",
  success: "#7FCB9B",
  successSoft: "#23392B",
  danger: "#F08C9B",
  dangerSoft: "#44242A",
  freeze: "#8CC0E0",
  box1: "#E0826A",
  box2: "#E0A45C",
  box3: "#C9BA5E",
  box4: "#8CBE82",
  box5: "#62B5AD",
  setAside: "#9C917D",
  switchThumb: "#F0E9DB",
  scrim: "#000000A6",
};

export const COLOR_SCHEMES = { light, dark };
