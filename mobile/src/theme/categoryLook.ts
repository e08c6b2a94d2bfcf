import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Cpu from 'lucide-react-native/icons/cpu';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Landmark from 'lucide-react-native/icons/landmark';
import Leaf from 'lucide-react-native/icons/leaf';
import MessageSquareQuote from 'lucide-react-native/icons/message-square-quote';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Scale from 'lucide-react-native/icons/scale';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Star from 'lucide-react-native/icons/star';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Trophy from 'lucide-react-native/icons/trophy';
import Users from 'lucide-react-native/icons/users';

import { t } from '@/i18n';

import { CATEGORY_COLORS, COLORS } from './palette';

import type { Scheme } from './palette';
import type { Category } from '@evenbrief/core/contract/categories';
import type { LucideIcon } from 'lucide-react-native';

const SHAPES: Record<Category, LucideIcon> = {
  politics: Landmark,
  conflict: ShieldAlert,
  crime: Scale,
  disaster: TriangleAlert,
  business: TrendingUp,
  technology: Cpu,
  science: FlaskConical,
  health: HeartPulse,
  environment: Leaf,
  society: Users,
  sports: Trophy,
  entertainment: Clapperboard,
  celebrity: Star,
  opinion: MessageSquareQuote,
};

const isKnown = (category: string): category is Category => Object.hasOwn(SHAPES, category);

/** A category that the server added after this release keeps its own name, in a neutral colour. */
export function categoryLook(
  category: string,
  scheme: Scheme
): { name: string; color: string; Shape: LucideIcon } {
  if (!isKnown(category)) {
    return { name: category, color: COLORS[scheme].secondary, Shape: Newspaper };
  }
  return {
    name: t(`categories.${category}`),
    color: CATEGORY_COLORS[category][scheme],
    Shape: SHAPES[category],
  };
}
