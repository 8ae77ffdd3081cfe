import type { OutOfZoneRule, Zone } from '@nearwell/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '../../components/Chip';
import { RuleSentence } from '../../components/RuleSentence';
import { Section } from '../../components/Section';
import { formatRuleSentence, indexZoneNames } from '../../localization/formatRuleSentence';
import { radii, spacing } from '../../styles/layout';
import { useColors } from '../../styles/useColors';

const MAX_LISTED_RULE_COUNT = 3;

interface AffectedRulesProps {
  /** The rules that name the zone about to be deleted. */
  rules: readonly OutOfZoneRule[];
  zones: readonly Zone[];
  wearerName: string;
}

/** Says what becomes of each rule, starting with those that will turn off. */
export function AffectedRules({
  rules,
  zones,
  wearerName,
}: AffectedRulesProps): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  if (rules.length === 0) return null;

  const zoneNamesById = indexZoneNames(zones);
  const listedRules = [...rules]
    .sort((first, second) => first.zoneIds.length - second.zoneIds.length)
    .slice(0, MAX_LISTED_RULE_COUNT);
  const unlistedCount = rules.length - listedRules.length;

  return (
    <View style={styles.container}>
      <Section
        title={t('zones.deletion.affectedRules', { count: rules.length })}
        footnote={
          unlistedCount > 0 ? t('zones.deletion.moreRules', { count: unlistedCount }) : undefined
        }
      >
        {listedRules.map((rule) => (
          <View key={rule.id} style={[styles.rule, { borderColor: colors.border }]}>
            <RuleSentence parts={formatRuleSentence(rule, wearerName, zoneNamesById)} />
            <ChipRow>
              {rule.zoneIds.length === 1 ? (
                <Chip tone="warning" text={t('zones.deletion.ruleTurnsOff')} />
              ) : (
                <Chip text={t('zones.deletion.ruleContinues')} />
              )}
            </ChipRow>
          </View>
        ))}
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: -spacing.sm, marginBottom: spacing.sm },
  rule: { gap: spacing.sm, padding: spacing.md, borderWidth: 1, borderRadius: radii.field },
});
