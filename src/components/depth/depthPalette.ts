/** One colour for each band of distance, nearest first. Lightness and dot size fall with it. */
export const DEPTH_PALETTE = [
  '#FFF1B0',
  '#DDF59E',
  '#A8F2A0',
  '#6CECAC',
  '#3FE0C2',
  '#33C9DF',
  '#47A9F5',
  '#6688F7',
  '#856DF0',
  '#9A5CDF',
] as const;
