export { COLUMN, CONTROL_HEIGHT, RADIUS, SPACE, TOUCH_TARGET } from './metrics';
export { NATIVE_DRIVER } from './motion';
export { CATEGORY_COLORS } from './palette';
export { ThemeContext, themedStyles, THEMES, TINTS, useTheme } from './themes';
export type { StatusTone, Theme, Tone } from './themes';
export { FONTS, MAX_TEXT_SCALE, MAX_TITLE_SCALE, TYPE } from './typography';
export type { TextVariant } from './typography';
