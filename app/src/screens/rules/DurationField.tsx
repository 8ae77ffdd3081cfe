import { formatDuration, INACTIVITY_RANGE_MIN, OUT_OF_ZONE_RANGE_MIN } from '@nearwell/shared';
import type { Rule } from '@nearwell/shared';
import { useState } from 'react';
import type { ReactElement, Ref } from 'react';
import type { FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { ChoiceChips } from '../../components/ChoiceChips';
import { Section } from '../../components/Section';
import { TextField } from '../../components/TextField';
import { getFieldErrorText } from '../../localization/errorTexts';

const DURATIONS_MIN = {
  out_of_zone: { presets: [15, 30, 60, 90, 120, 240], range: OUT_OF_ZONE_RANGE_MIN },
  inactivity: { presets: [30, 60, 120, 180, 240, 360, 720], range: INACTIVITY_RANGE_MIN },
};

interface DurationFieldProps {
  ruleType: Rule['type'];
  /** In minutes; NaN while the typed text is not a whole number. */
  value: number;
  onChange: (value: number) => void;
  error: FieldError | undefined;
  ref: Ref<TextInput>;
}

/** Preset durations, and a text field for any other. */
export function DurationField({
  ruleType,
  value,
  onChange,
  error,
  ref,
}: DurationFieldProps): ReactElement {
  const { t } = useTranslation();
  const { presets, range } = DURATIONS_MIN[ruleType];
  const [customText, setCustomText] = useState(presets.includes(value) ? null : String(value));
  const title = t(`rules.duration.${ruleType}`);

  function selectOption(option: number | 'custom'): void {
    if (option === 'custom') {
      setCustomText(customText ?? String(value));
    } else {
      setCustomText(null);
      onChange(option);
    }
  }

  function handleChangeText(text: string): void {
    setCustomText(text);
    onChange(/^\d+$/.test(text.trim()) ? Number(text) : NaN);
  }

  return (
    <Section title={title}>
      <ChoiceChips<number | 'custom'>
        label={title}
        options={[
          ...presets.map((preset) => ({ value: preset, label: formatDuration(preset) })),
          { value: 'custom', label: t('rules.duration.custom') },
        ]}
        selectedValue={customText === null ? value : 'custom'}
        onSelect={selectOption}
      />
      {customText !== null && (
        <TextField
          ref={ref}
          label={t('rules.duration.minutes')}
          value={customText}
          onChangeText={handleChangeText}
          keyboardType="number-pad"
          returnKeyType="done"
          autoComplete="off"
          selectTextOnFocus
          maxLength={String(range.max).length}
          hint={t('rules.duration.range', {
            min: formatDuration(range.min),
            max: formatDuration(range.max),
          })}
          error={error && getFieldErrorText(error.message ?? '')}
        />
      )}
    </Section>
  );
}
