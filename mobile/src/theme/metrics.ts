export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 28 } as const;

export const RADIUS = { sm: 8, md: 12, lg: 16, xl: 24, pill: 999 } as const;

export const TOUCH_TARGET = 44;

/** The least height of a button or a settings row. */
export const CONTROL_HEIGHT = 56;

/** Fills a phone, and stays a readable width in the middle of a tablet. */
export const COLUMN = { width: '100%', maxWidth: 720, alignSelf: 'center' } as const;
