import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useOpenRuleEditor } from './useOpenRuleEditor';
import { ALERT_TYPE_APPEARANCES } from '../../components/alertAppearance';
import { Button } from '../../components/Button';
import type { ButtonVariant } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { radii } from '../../styles/layout';
import { useColors } from '../../styles/useColors';

const RULE_TYPES = ['out_of_zone', 'inactivity'] as const;

/** Asks which kind of rule to add, then opens its editor. */
export function AddRuleButton({ variant }: { variant: ButtonVariant }): ReactElement {
  const { t } = useTranslation();
  const isNarrowScreen = useIsNarrowScreen();
  const colors = useColors();
  const openEditor = useOpenRuleEditor();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Button
        variant={variant}
        icon="add"
        label={t('rules.add')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('rules.add')} onClose={() => setIsSheetOpen(false)}>
          {RULE_TYPES.map((type) => (
            <View key={type} style={[styles.option, { borderColor: colors.border }]}>
              <ListRow
                leading={!isNarrowScreen && <IconTile {...ALERT_TYPE_APPEARANCES[type]} />}
                title={t(`rules.types.${type}.title`)}
                details={[t(`rules.types.${type}.description`)]}
                onPress={() => {
                  setIsSheetOpen(false);
                  openEditor(type);
                }}
              />
            </View>
          ))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  option: { borderWidth: 1.5, borderRadius: radii.card },
});
