import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BlockingDevice } from './useBlockingDevices';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ScreenIntro } from '../../components/ScreenIntro';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { WearerAvatar } from '../../components/WearerAvatar';
import { formatList } from '../../localization/formatList';
import { useAppNavigation } from '../../navigation/routes';
import { spacing } from '../../styles/layout';

export function DeletionBlocked({
  blockingDevices,
}: {
  blockingDevices: BlockingDevice[];
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenScrollView>
      <ScreenIntro
        illustration="diversity-1"
        title={t('account.deletion.blocked.title')}
        message={t('account.deletion.blocked.message', { count: blockingDevices.length })}
      />
      {blockingDevices.map((blockingDevice) => (
        <BlockingDeviceCard key={blockingDevice.device.id} {...blockingDevice} />
      ))}
    </ScreenScrollView>
  );
}

function BlockingDeviceCard({ device, memberNames }: BlockingDevice): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const deviceId = device.id;
  return (
    <Card>
      <ListRow
        leading={<WearerAvatar device={device} />}
        title={device.wearerName}
        details={[t('account.deletion.blocked.caregivers', { names: formatList(memberNames) })]}
      />
      <View style={styles.actions}>
        <Button
          variant="tonal"
          label={t('account.deletion.blocked.transfer')}
          onPress={() => navigation.navigate('Device', { deviceId, screen: 'Caregivers' })}
        />
        <Button
          variant="dangerOutline"
          label={t('account.deletion.blocked.unpair')}
          onPress={() => navigation.navigate('Device', { deviceId, screen: 'Unpair' })}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { gap: 10, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
