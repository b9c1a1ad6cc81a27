import { createContext, use } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { colors, maxFontScales, textStyles, type ColorName, type TextVariant } from '@/theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

/** Text that is already large grows less with the system's text size, as it does on both platforms. */
const LARGE_VARIANTS: TextVariant[] = ['title', 'figureLarge'];

/** Lowers the largest font scale inside a container whose height is limited. */
export const MaxFontScaleContext = createContext<number>(maxFontScales.body);

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...props
}: AppTextProps) {
  const containerScale = use(MaxFontScaleContext);
  const variantScale = LARGE_VARIANTS.includes(variant) ? maxFontScales.title : maxFontScales.body;
  const isHeading = variant === 'title' || variant === 'heading';
  return (
    <Text
      role={isHeading ? 'heading' : undefined}
      maxFontSizeMultiplier={Math.min(containerScale, variantScale)}
      style={[
        styles.text,
        textStyles[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
});
