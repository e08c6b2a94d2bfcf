import type { Category } from '@evenbrief/core/contract/categories';

const light = {
  page: '#E8F0FA',
  field: '#F0F5FC',
  card: '#FFFFFF',
  line: '#C5D8E8',
  /** The edge of a control, which needs 3:1 where a dividing line does not. */
  outline: '#6B89A8',
  text: '#0A1628',
  secondary: '#405C7A',
  action: '#006C99',
  onAction: '#FFFFFF',
  tint: '#CDE9F9',
  danger: '#BE1D26',
  onDanger: '#FFFFFF',
  dangerTint: '#FDE8E8',
  warning: '#9A4606',
  warningTint: '#FFF0DB',
  success: '#046C4E',
  successTint: '#DCF5E8',
  thumb: '#FFFFFF',
  ripple: 'rgba(10, 22, 40, 0.12)',
  scrim: 'rgba(0, 0, 0, 0.55)',
};

export type Colors = typeof light;

const dark: Colors = {
  page: '#0A1628',
  field: '#0F1E36',
  card: '#142238',
  line: '#1E3A5F',
  outline: '#55759B',
  text: '#FFFFFF',
  secondary: '#97AECA',
  action: '#1FB8E0',
  onAction: '#0A1628',
  tint: '#163653',
  danger: '#FF7B86',
  onDanger: '#0A1628',
  dangerTint: '#3D1F30',
  warning: '#FFC24D',
  warningTint: '#3D2E1C',
  success: '#3DDC97',
  successTint: '#113A37',
  thumb: '#FFFFFF',
  ripple: 'rgba(255, 255, 255, 0.14)',
  scrim: 'rgba(0, 0, 0, 0.75)',
};

export const COLORS = { light, dark };

export type Scheme = keyof typeof COLORS;

/** Pill fills. Their text is `onAction`: white on the deep set, navy on the bright one. */
export const CATEGORY_COLORS: Record<Category, Record<Scheme, string>> = {
  politics: { light: '#3553C7', dark: '#8FAEFF' },
  conflict: { light: '#B3372B', dark: '#FF9585' },
  crime: { light: '#7A4E3A', dark: '#D9B29C' },
  disaster: { light: '#B34A00', dark: '#FFA94D' },
  business: { light: '#8A6100', dark: '#F5CE4A' },
  technology: { light: '#0B6FA4', dark: '#62CDF5' },
  science: { light: '#7139D6', dark: '#BFA2FF' },
  health: { light: '#08776F', dark: '#4FDBC8' },
  environment: { light: '#217A3C', dark: '#74D98C' },
  society: { light: '#5A55A3', dark: '#B9BCF0' },
  sports: { light: '#52750B', dark: '#B4DD52' },
  entertainment: { light: '#A127A8', dark: '#EC9BF5' },
  celebrity: { light: '#B82663', dark: '#FF9CC4' },
  opinion: { light: '#556577', dark: '#B3C1D1' },
};

/** The lead card is deep blue in both themes, and takes the dark theme's inks. */
export const LEAD_GROUND: Record<Scheme, string> = { light: '#0B2447', dark: '#102B50' };

/** Each of its rings adds this much of the action colour. */
export const LEAD_RING_OPACITY = 0.06;

export const SHADOWS = {
  light: { card: '0 2px 8px rgba(10, 22, 40, 0.08)', floating: '0 6px 20px rgba(10, 22, 40, 0.2)' },
  dark: { card: '0 2px 8px rgba(0, 0, 0, 0.3)', floating: '0 6px 20px rgba(0, 0, 0, 0.55)' },
};
