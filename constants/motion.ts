/** Reanimated skips these animations when Reduce Motion is on. */
export const ANIMATION_DURATION_MS = 250;
