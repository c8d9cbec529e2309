export const SCREEN_MARGIN = 20;
export const CARD_GAP = 12;
export const CARD_PADDING = 20;
export const CARD_RADIUS = 20;
export const FIELD_RADIUS = 14;
export const PILL_RADIUS = 999;
export const BUTTON_HEIGHT = 54;
export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 600;
/** Below this content width, rows drop secondary detail and tabs use smaller text. */
export const NARROW_CONTENT_WIDTH = 320;
