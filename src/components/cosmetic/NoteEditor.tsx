import {
  COSMETIC_CONDITIONS,
  countCharacters,
  MAX_NOTE_LENGTH,
  type CosmeticArea,
} from '@probewise/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing, textStyles } from '@/theme';

import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { FieldError } from '../common/FieldError';
import { Section } from '../common/Section';
import { SegmentedPills } from '../common/SegmentedPills';
import { TextField } from '../common/TextField';

import { isConditionMissing, type NoteDraft } from './noteDrafts';

interface NoteEditorProps {
  area: CosmeticArea;
  draft: NoteDraft;
  onChange: (draft: NoteDraft) => void;
  onFocusChange: (isFocused: boolean) => void;
}

export function NoteEditor({ area, draft, onChange, onFocusChange }: NoteEditorProps) {
  const { t } = useTranslation();
  const { t: tResult } = useTranslation('result');
  const areaName = tResult(`cosmetic.areas.${area}`);
  const conditionLabel = t('cosmetic.conditionLabel', { area: areaName });
  const textLabel = t('cosmetic.textLabel', { area: areaName });
  const length = countCharacters(draft.text);
  const excessCount = length - MAX_NOTE_LENGTH;

  return (
    <>
      <Section title={conditionLabel}>
        <SegmentedPills
          label={conditionLabel}
          values={COSMETIC_CONDITIONS}
          selectedValue={draft.condition}
          getLabel={condition => tResult(`cosmetic.conditions.${condition}`)}
          onSelect={condition => onChange({ ...draft, condition })}
        />
        {draft.condition !== null && (
          <Button
            variant="link"
            label={t('cosmetic.clear')}
            onPress={() => onChange({ ...draft, condition: null })}
          />
        )}
        {isConditionMissing(draft) && <FieldError message={t('cosmetic.conditionMissing')} />}
      </Section>
      <Section title={textLabel}>
        {/* `maxLength` would cut pasted text silently, and counts an emoji twice. */}
        <TextField
          multiline
          aria-label={textLabel}
          value={draft.text}
          placeholder={t('cosmetic.placeholder')}
          isInvalid={excessCount > 0}
          style={styles.input}
          onChangeText={text => onChange({ ...draft, text })}
          onFocusChange={onFocusChange}
        />
        <View style={styles.status}>
          <AppText variant="caption" color="textSecondary">
            {t('cosmetic.counter', { length, maxLength: MAX_NOTE_LENGTH })}
          </AppText>
          {excessCount > 0 && (
            <FieldError message={t('cosmetic.tooLong', { count: excessCount })} />
          )}
        </View>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    ...textStyles.body,
    minHeight: 88,
    maxHeight: 150,
    paddingTop: spacing.ms,
    paddingBottom: spacing.ms,
    textAlignVertical: 'top',
  },
  status: {
    flexDirection: 'row-reverse',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
