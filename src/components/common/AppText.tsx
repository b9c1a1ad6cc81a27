import { StyleSheet, Text, type TextProps } from 'react-native';

import { colors, textStyles, type ColorName, type TextVariant } from '@/theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

/** Text that is already large grows less with the system's text size, as it does on both platforms. */
const LARGE_VARIANTS: TextVariant[] = ['title', 'figureLarge'];

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...props
}: AppTextProps) {
  const isHeading = variant === 'title' || variant === 'heading';
  return (
    <Text
      role={isHeading ? 'heading' : undefined}
      maxFontSizeMultiplier={LARGE_VARIANTS.includes(variant) ? 1.4 : 2}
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
