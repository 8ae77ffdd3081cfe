import { useQueryClient } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfigStatusNotice } from './ConfigStatusNotice';
import { DeviceSection } from './DeviceSection';
import { IntervalSection } from './IntervalSection';
import { MemberSosSection, OwnerSosSection } from './SosSection';
import { WearerSection } from './WearerSection';
import { AUTO_ANSWER_LIST } from '../../api/endpoints/phoneLists';
import { RowGroup } from '../../components/Card';
import { DeviceHeader } from '../../components/DeviceHeader';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { StatusBanners } from '../../components/StatusBanners';
import { useCurrentDevice } from '../../hooks/useCurrentDevice';
import { formatList } from '../../localization/formatList';
import { useAppNavigation } from '../../navigation/routes';
import { getDeviceKey, useDeviceUpdatedAt } from '../../queries/devices';
import { useMembers } from '../../queries/members';
import type { Members } from '../../queries/members';
import { usePhoneList } from '../../queries/phoneLists';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { id: deviceId, role } = useCurrentDevice();
  const deviceUpdatedAt = useDeviceUpdatedAt(deviceId);

  return (
    <Screen>
      <DeviceHeader title={t('settings.title')} />
      <StatusBanners dataUpdatedAt={deviceUpdatedAt} />
      <ScreenScrollView
        onRefresh={() => queryClient.invalidateQueries({ queryKey: getDeviceKey(deviceId) })}
      >
        <ConfigStatusNotice />
        {role === 'owner' ? <OwnerSosSection /> : <MemberSosSection />}
        <IntervalSection />
        <AccessRows />
        <WearerSection />
        <DeviceSection />
      </ScreenScrollView>
    </Screen>
  );
}

function AccessRows(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const deviceId = useCurrentDevice().id;
  const allowedNumbers = usePhoneList(deviceId, AUTO_ANSWER_LIST).data;
  const members = useMembers(deviceId).data;

  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="phone-callback" />}
        title={t('settings.autoAnswer.title')}
        details={
          allowedNumbers && [t('settings.autoAnswer.count', { count: allowedNumbers.length })]
        }
        onPress={() => navigation.navigate('AutoAnswer')}
      />
      <ListRow
        leading={<IconTile icon="people" />}
        title={t('caregivers.title')}
        details={members && [summarizeMembers(members, t)]}
        onPress={() => navigation.navigate('Caregivers')}
      />
    </RowGroup>
  );
}

/** Returns "Laura, Marc and 1 invited". */
function summarizeMembers({ caregivers, invites }: Members, t: TFunction): string {
  const names = caregivers.map((caregiver) => caregiver.displayName);
  if (invites.length === 0) return formatList(names);
  return formatList([...names, t('caregivers.invitedCount', { count: invites.length })]);
}
