import { zodResolver } from '@hookform/resolvers/zod';
import { inactivityRuleInputSchema } from '@nearwell/shared';
import type { InactivityRuleInput, Rule } from '@nearwell/shared';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import type { ActiveHours } from './activeHours';
import { ActiveHoursField, DAYTIME_HOURS } from './ActiveHoursField';
import { DurationField } from './DurationField';
import { RuleEditorGate } from './RuleEditorGate';
import type { RuleEditor } from './RuleEditorGate';
import { RuleFormScreen } from './RuleFormScreen';
import { useCurrentDevice } from '../../hooks/useCurrentDevice';
import { getFieldErrorText } from '../../localization/errorTexts';
import { formatRuleSentence } from '../../localization/formatRuleSentence';
import type { ScreenProps } from '../../navigation/routes';

const DEFAULT_DURATION_MIN = 180;

export function InactivityRuleEditorScreen({
  route,
}: ScreenProps<'InactivityRuleEditor'>): ReactElement {
  return (
    <RuleEditorGate ruleType="inactivity" ruleId={route.params.ruleId}>
      {(editor) => <InactivityRuleForm editor={editor} />}
    </RuleEditorGate>
  );
}

function InactivityRuleForm({ editor }: { editor: RuleEditor }): ReactElement {
  const { wearerName } = useCurrentDevice();
  const form = useForm({
    resolver: zodResolver(inactivityRuleInputSchema),
    defaultValues: getDefaultValues(editor.rule),
  });
  const { control } = form;
  const minutes = useController({ control, name: 'minutes' });
  const from = useController({ control, name: 'activeFrom', rules: { deps: 'minutes' } }).field;
  const to = useController({ control, name: 'activeTo', rules: { deps: 'minutes' } }).field;

  const activeFrom = from.value ?? null;
  const activeTo = to.value ?? null;
  const settings = {
    type: 'inactivity',
    minutes: minutes.field.value,
    activeFrom,
    activeTo,
  } as const;
  // The schema's "custom" issues concern several fields, so they show at once, beside "Save".
  const hoursIssue = inactivityRuleInputSchema
    .safeParse(settings)
    .error?.issues.find(({ code }) => code === 'custom');

  function setHours(hours: ActiveHours | null): void {
    from.onChange(hours?.activeFrom ?? null);
    to.onChange(hours?.activeTo ?? null);
  }

  return (
    <RuleFormScreen
      ruleType="inactivity"
      editor={editor}
      form={form}
      sentenceParts={formatRuleSentence(settings, wearerName)}
      validationError={hoursIssue && getFieldErrorText(hoursIssue.message)}
    >
      <DurationField ruleType="inactivity" {...minutes.field} error={minutes.fieldState.error} />
      <ActiveHoursField
        hours={activeFrom && activeTo ? { activeFrom, activeTo } : null}
        onChange={setHours}
      />
    </RuleFormScreen>
  );
}

function getDefaultValues(rule: Rule | undefined): InactivityRuleInput {
  if (rule?.type === 'inactivity') return rule;
  return { type: 'inactivity', minutes: DEFAULT_DURATION_MIN, ...DAYTIME_HOURS, enabled: true };
}
