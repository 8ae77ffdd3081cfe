import type { Rule } from '@nearwell/shared';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { EditorGate } from '../../components/EditorGate';
import { useCurrentDevice } from '../../hooks/useCurrentDevice';
import { useDeleteRule, useRules } from '../../queries/rules';

export interface RuleEditor {
  /** Undefined for a new rule, as is `onDelete`. */
  rule: Rule | undefined;
  onDelete: (() => void) | undefined;
  isDeleted: boolean;
}

interface RuleEditorGateProps {
  ruleType: Rule['type'];
  ruleId: string | undefined;
  children: (editor: RuleEditor) => ReactElement;
}

/** Loads the rule for either editor, and handles its deletion. */
export function RuleEditorGate({ ruleType, ruleId, children }: RuleEditorGateProps): ReactElement {
  const { t } = useTranslation();
  const deviceId = useCurrentDevice().id;
  const rulesQuery = useRules(deviceId);
  const deletion = useDeleteRule(deviceId);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <EditorGate
      title={t(`rules.types.${ruleType}.title`)}
      query={rulesQuery}
      itemId={ruleId}
      deletion={deletion}
      missingTexts={{ title: t('rules.missing.title'), message: t('rules.missing.message') }}
    >
      {(rule) => (
        <>
          {children({
            rule,
            onDelete: rule && (() => setIsConfirming(true)),
            isDeleted: deletion.isSuccess,
          })}
          {rule && isConfirming && (
            <ConfirmSheet
              title={t('rules.deletion.title')}
              message={t('rules.deletion.message')}
              confirmLabel={t('rules.deletion.confirm')}
              mutation={deletion}
              onConfirm={() => deletion.mutate(rule.id)}
              onClose={() => setIsConfirming(false)}
            />
          )}
        </>
      )}
    </EditorGate>
  );
}
