import { formatPhone } from '@nearwell/shared';
import type { SosContactInput } from '@nearwell/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ICON_TILE_SIZE } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Touchable } from '../../components/Touchable';
import { radii } from '../../styles/layout';
import { useColors } from '../../styles/useColors';

interface SosContactRowProps {
  contact: SosContactInput;
  index: number;
  contactCount: number;
  onPress: () => void;
  onMove: (toIndex: number) => void;
}

export function SosContactRow({
  contact,
  index,
  contactCount,
  onPress,
  onMove,
}: SosContactRowProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const phone = formatPhone(contact.phone);
  const moveActions = [
    { name: 'moveUp', label: t('settings.sos.moveUp'), toIndex: index - 1 },
    { name: 'moveDown', label: t('settings.sos.moveDown'), toIndex: index + 1 },
  ].filter(({ toIndex }) => toIndex >= 0 && toIndex < contactCount);

  return (
    <Touchable
      label={t('settings.sos.rowLabel', { order: index + 1, name: contact.name, phone })}
      onPress={() => onPress()}
      accessibilityActions={moveActions.map(({ name, label }) => ({ name, label }))}
      onAccessibilityAction={({ nativeEvent }) => {
        const action = moveActions.find(({ name }) => name === nativeEvent.actionName);
        if (action) onMove(action.toIndex);
      }}
    >
      <ListRow
        isLeadingEssential
        leading={
          <View style={[styles.orderTile, { backgroundColor: colors.dangerContainer }]}>
            <AppText variant="label" color="danger">
              {index + 1}
            </AppText>
          </View>
        }
        title={contact.name}
        details={[phone]}
        trailing={contactCount === 1 && <Icon name="chevron-right" color="textSecondary" />}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  orderTile: {
    width: ICON_TILE_SIZE,
    height: ICON_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
  },
});
