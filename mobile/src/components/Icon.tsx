import { View } from 'react-native';

import { useTheme } from '@/theme';

import type { Tone } from '@/theme';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

export type IconShape = LucideIcon;

interface IconProps {
  as: IconShape;
  size?: number;
  tone?: Tone;
  filled?: boolean;
}

/** A picture only: the text or control beside it carries the name. */
export function Icon({ as: Shape, size = 20, tone = 'text', filled }: IconProps): ReactNode {
  const color = useTheme().colors[tone];
  return (
    <View aria-hidden>
      <Shape
        size={size}
        strokeWidth={size > 24 ? 1.6 : 2}
        color={color}
        fill={filled ? color : 'none'}
      />
    </View>
  );
}
