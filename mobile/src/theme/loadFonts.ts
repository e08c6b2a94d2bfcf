import { loadAsync } from 'expo-font';

import bold from '../../assets/fonts/Montserrat-Bold.ttf';
import extrabold from '../../assets/fonts/Montserrat-ExtraBold.ttf';
import regular from '../../assets/fonts/Montserrat-Regular.ttf';
import semibold from '../../assets/fonts/Montserrat-SemiBold.ttf';
import { FONTS } from './typography';

/** Never rejects: the system's font stands in for one that fails. */
export function loadFonts(): Promise<void> {
  return loadAsync({
    [FONTS.regular]: regular,
    [FONTS.semibold]: semibold,
    [FONTS.bold]: bold,
    [FONTS.extrabold]: extrabold,
  }).catch(() => undefined);
}
