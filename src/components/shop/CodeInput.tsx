import { PAIRING_CODE_ALPHABET, PAIRING_CODE_LENGTH } from '@probewise/core';
import { Platform, StyleSheet, TextInput, View } from 'react-native';

import { colors, maxFontScales, radii, spacing } from '@/theme';

import { AppText } from '../common/AppText';

interface CodeInputProps {
  label: string;
  code: string;
  isFocused: boolean;
  onChangeText: (text: string) => void;
  onFocusChange: (isFocused: boolean) => void;
}

/** One box per character, under a single invisible field that takes typing and pasting. */
export function CodeInput({ label, code, isFocused, onChangeText, onFocusChange }: CodeInputProps) {
  const characters = Array.from(code);
  const cursorIndex = Math.min(characters.length, PAIRING_CODE_LENGTH - 1);
  return (
    <View style={styles.field}>
      <View style={styles.boxes} aria-hidden>
        {Array.from({ length: PAIRING_CODE_LENGTH }, (_, index) => {
          const character = characters[index] ?? '';
          return (
            <View
              key={index}
              style={[
                styles.box,
                index === PAIRING_CODE_LENGTH / 2 && styles.secondHalf,
                isFocused && index === cursorIndex && styles.focusedBox,
                !PAIRING_CODE_ALPHABET.includes(character) && styles.invalidBox,
              ]}
            >
              <AppText
                variant="figure"
                maxFontSizeMultiplier={maxFontScales.confined}
                style={styles.character}
              >
                {character}
              </AppText>
            </View>
          );
        })}
      </View>
      <TextInput
        aria-label={label}
        value={code}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        caretHidden
        keyboardType={Platform.OS === 'android' ? 'visible-password' : 'ascii-capable'}
        returnKeyType="done"
        style={[StyleSheet.absoluteFill, styles.input]}
        onChangeText={onChangeText}
        onFocus={() => onFocusChange(true)}
        onBlur={() => onFocusChange(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { maxWidth: 460 },
  boxes: { flexDirection: 'row', gap: spacing.xs },
  box: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.stage,
  },
  secondHalf: { marginLeft: spacing.sm },
  focusedBox: { borderWidth: 2, borderColor: colors.accent },
  invalidBox: { borderWidth: 2, borderColor: colors.danger },
  character: { fontSize: 22, lineHeight: 28 },
  // iOS sends no touches to a view with an opacity of 0.01 or less.
  input: { opacity: 0.02, color: colors.transparent },
});
