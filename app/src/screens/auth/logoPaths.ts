/** The logo is a map pin with a heart, 100 units high and centered on the origin. */
export const PIN_PATH =
  'M0 -50C21.5 -50 38 -33.5 38 -12C38 10 19 31 3.5 48.4Q0 52 -3.5 48.4C-19 31 -38 10 -38 -12C-38 -33.5 -21.5 -50 0 -50Z';
export const HEART_PATH =
  'M0 9C-11 1 -20 -6.5 -20 -16C-20 -28.5 -5.5 -32.5 0 -21.5C5.5 -32.5 20 -28.5 20 -16C20 -6.5 11 1 0 9Z';
