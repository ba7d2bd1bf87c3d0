export const colors = {
  page: '#FAF9F5',
  card: '#FFFFFF',
  recess: '#F1EFE9',
  pine: '#00563B',
  wash: '#DCE5DE',
  text: '#1A1A1A',
  second: '#55524A',
  /** Too light for the wash and the turf. */
  caption: '#6B6658',
  hairline: '#E4E1D8',
  outline: '#8C8676',
  turf: '#D5DFC9',
  fringe: '#A7BC97',
  error: '#9B3B2E',
  errorWash: '#F6E9E4',
  scrim: 'rgba(26, 26, 26, 0.4)',
} as const;

export const serif = { medium: 'Fraunces_500Medium', bold: 'Fraunces_700Bold' } as const;

export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 } as const;

export const CORNER = 12;
export const TOUCH_SIZE = 44;
/** On a wide screen the app is a column of this width. */
export const COLUMN_WIDTH = 480;
export const GLIDE_MS = 220;

/** Type from this size up is already large, so the system's text size grows it less. */
export const DISPLAY_TYPE = { fromSize: 22, maxScale: 1.3 } as const;
