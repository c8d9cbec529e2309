/** The front of a card box in a 56 × 64 view box. The app icon uses it too. */
export const TRAY_PATH =
  "M5 31h12.5a2 2 0 0 1 1.8 1.1l.9 1.8a2 2 0 0 0 1.8 1.1h12a2 2 0 0 0 1.8-1.1l.9-1.8a2 2 0 0 1 1.8-1.1H51a5 5 0 0 1 5 5v23a5 5 0 0 1-5 5H5a5 5 0 0 1-5-5V36a5 5 0 0 1 5-5z";
