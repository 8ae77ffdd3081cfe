import type { Rule, Zone } from '@nearwell/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getRuleStatus } from './ruleStatus';
import { formatRuleStatus, RuleStatusChip } from './RuleStatusChip';
import { useOpenRuleEditor } from './useOpenRuleEditor';
import { ALERT_TYPE_APPEARANCES } from '../../components/alertAppearance';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { RuleSentence } from '../../components/RuleSentence';
import { showErrorToast } from '../../components/toast';
import { ToggleRow } from '../../components/ToggleRow';
import { Touchable } from '../../components/Touchable';
import { hasLostAllZones } from '../../domain/hasLostAllZones';
import { useCurrentDevice } from '../../hooks/useCurrentDevice';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import type { ZoneNamesById } from '../../localization/formatRuleSentence';
import { formatRuleSentence } from '../../localization/formatRuleSentence';
import { useSetRuleEnabled } from '../../queries/rules';
import { sizes, spacing } from '../../styles/layout';

interface RuleCardProps {
  rule: Rule;
  zoneNamesById: ZoneNamesById;
  occupiedZones: readonly Zone[];
  nowMs: number;
}

export function RuleCard({
  rule,
  zoneNamesById,
  occupiedZones,
  nowMs,
}: RuleCardProps): ReactElement {
  const { t } = useTranslation();
  const isNarrowScreen = useIsNarrowScreen();
  const { wearerName, online } = useCurrentDevice();
  const openEditor = useOpenRuleEditor();
  const toggle = useSetRuleEnabled(rule);

  const enabled = toggle.isPending ? toggle.variables : rule.enabled;
  const sentenceParts = formatRuleSentence(rule, wearerName, zoneNamesById);
  const sentence = sentenceParts.join('');
  const status = getRuleStatus({ ...rule, enabled }, { isDeviceOnline: online, occupiedZones });

  function handleToggle(shouldEnable: boolean): void {
    if (hasLostAllZones(rule)) openEditor(rule.type, rule.id);
    // Unlike a callback of `mutate`, the promise reports a failure after the card has unmounted.
    else toggle.mutateAsync(shouldEnable).catch(showErrorToast);
  }

  return (
    <Card style={styles.card}>
      <ToggleRow
        leading={!isNarrowScreen && <IconTile {...ALERT_TYPE_APPEARANCES[rule.type]} />}
        title={t(`rules.types.${rule.type}.title`)}
        value={enabled}
        onChange={handleToggle}
      />
      <Touchable
        label={status ? `${sentence} ${formatRuleStatus(status, nowMs)}` : sentence}
        accessibilityHint={t('rules.editHint')}
        onPress={() => openEditor(rule.type, rule.id)}
        style={styles.body}
      >
        <View style={styles.texts}>
          <RuleSentence parts={sentenceParts} color={enabled ? 'text' : 'textSecondary'} />
          {status && <RuleStatusChip status={status} nowMs={nowMs} />}
        </View>
        <Icon name="chevron-right" color="textSecondary" />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md, paddingHorizontal: spacing.lg, paddingTop: 14 },
  body: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
  texts: { flex: 1, gap: 10 },
});
