import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { palette } from '@/constants/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Always decoration: the control around it carries the label. */
export function Icon({ name, size = 22, color = palette.text }: IconProps): ReactNode {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}
