import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useLocale } from '@/i18n/useLocale';
import { usePalette, type ColorRole } from '@/theme/palette';

export interface IconProps {
  /** Import it from `lucide-react-native/icons/<name>`: the package root bundles every icon. */
  icon: LucideIcon;
  size?: number;
  color?: ColorRole;
  isFilled?: boolean;
  /** Mirrors the icon in an RTL layout. */
  isDirectional?: boolean;
}

const MIRRORED_STYLE: ViewStyle = { transform: [{ scaleX: -1 }] };

export const Icon = memo(function Icon({
  icon: Glyph,
  size = 22,
  color = 'primary',
  isFilled = false,
  isDirectional = false,
}: IconProps): ReactNode {
  const { isRtl } = useLocale();
  const hex = usePalette()[color];
  return (
    <View aria-hidden style={isDirectional && isRtl ? MIRRORED_STYLE : undefined}>
      <Glyph size={size} color={hex} fill={isFilled ? hex : 'none'} strokeWidth={1.8} />
    </View>
  );
});
