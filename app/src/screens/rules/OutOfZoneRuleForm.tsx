import { zodResolver } from '@hookform/resolvers/zod';
import { outOfZoneRuleInputSchema } from '@nearwell/shared';
import type { OutOfZoneRule, OutOfZoneRuleInput, Zone } from '@nearwell/shared';
import { useEffect, useMemo } from 'react';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DurationField } from './DurationField';
import type { RuleEditor } from './RuleEditorGate';
import { RuleFormScreen } from './RuleFormScreen';
import { ZoneChecklist } from './ZoneChecklist';
import { useCurrentDevice } from '../../hooks/useCurrentDevice';
import { formatRuleSentence, indexZoneNames } from '../../localization/formatRuleSentence';

const DEFAULT_DURATION_MIN = 60;

interface OutOfZoneRuleFormProps {
  editor: RuleEditor;
  zones: readonly Zone[];
}

export function OutOfZoneRuleForm({ editor, zones }: OutOfZoneRuleFormProps): ReactElement {
  const { t } = useTranslation();
  const { wearerName } = useCurrentDevice();
  const rule = editor.rule?.type === 'out_of_zone' ? editor.rule : undefined;
  const zoneNamesById = useMemo(() => indexZoneNames(zones), [zones]);
  const form = useForm({
    resolver: zodResolver(outOfZoneRuleInputSchema),
    defaultValues: getDefaultValues(rule, zones),
  });
  const minutes = useController({ control: form.control, name: 'minutes' });
  const { value: zoneIds, onChange: setZoneIds } = useController({
    control: form.control,
    name: 'zoneIds',
  }).field;

  // A chosen zone that another caregiver deletes has no row left in which to uncheck it. One that
  // the saved rule still names is not deleted: `zones` is older than the rule.
  useEffect(() => {
    const existingIds = zoneIds.filter((id) => zoneNamesById.has(id) || rule?.zoneIds.includes(id));
    if (existingIds.length < zoneIds.length) setZoneIds(existingIds);
  }, [rule, zoneIds, zoneNamesById, setZoneIds]);

  return (
    <RuleFormScreen
      ruleType="out_of_zone"
      editor={editor}
      form={form}
      sentenceParts={formatRuleSentence(
        { type: 'out_of_zone', minutes: minutes.field.value, zoneIds },
        wearerName,
        zoneNamesById,
      )}
      validationError={zoneIds.length === 0 ? t('validation.zones_required') : undefined}
    >
      <DurationField ruleType="out_of_zone" {...minutes.field} error={minutes.fieldState.error} />
      <ZoneChecklist zones={zones} selectedIds={zoneIds} onChange={setZoneIds} />
    </RuleFormScreen>
  );
}

function getDefaultValues(
  rule: OutOfZoneRule | undefined,
  zones: readonly Zone[],
): OutOfZoneRuleInput {
  if (rule) return rule;
  // The first zone that a family draws is usually the wearer's home.
  const zoneIds = zones.slice(0, 1).map(({ id }) => id);
  return { type: 'out_of_zone', minutes: DEFAULT_DURATION_MIN, zoneIds, enabled: true };
}
