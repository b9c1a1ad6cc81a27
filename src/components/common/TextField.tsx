import { useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { colors, maxFontScales, radii, spacing } from '@/theme';

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  isInvalid: boolean;
  onFocusChange?: (isFocused: boolean) => void;
}

export function TextField({ isInvalid, onFocusChange, style, ...props }: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);

  const handleFocusChange = (hasFocus: boolean) => {
    setIsFocused(hasFocus);
    onFocusChange?.(hasFocus);
  };

  return (
    <TextInput
      placeholderTextColor={colors.placeholder}
      selectionColor={colors.accent}
      maxFontSizeMultiplier={maxFontScales.body}
      style={[styles.field, isFocused && styles.focused, isInvalid && styles.invalid, style]}
      onFocus={() => handleFocusChange(true)}
      onBlur={() => handleFocusChange(false)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: 52,
    paddingHorizontal: spacing.ms,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.stage,
    color: colors.text,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
});
