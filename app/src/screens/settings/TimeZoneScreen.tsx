import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { listTimeZoneOptions, searchTimeZoneOptions } from './timeZoneOptions';
import { TimeZoneRow } from './TimeZoneRow';
import { RowGroupItem } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { FieldMessage } from '../../components/FieldMessage';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { StatusBanners } from '../../components/StatusBanners';
import { TextField } from '../../components/TextField';
import { showErrorToast, showSuccessToast } from '../../components/toast';
import { useAfterSuccess } from '../../hooks/useAfterSuccess';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useCurrentDevice } from '../../hooks/useCurrentDevice';
import { useServerNow } from '../../hooks/useNow';
import { getPhoneTimeZone } from '../../localization/formatTime';
import { getLocale } from '../../localization/i18n';
import type { ScreenProps } from '../../navigation/routes';
import { useDeviceUpdatedAt, useUpdateDevice } from '../../queries/devices';
import { spacing } from '../../styles/layout';

export function TimeZoneScreen({ navigation }: ScreenProps<'TimeZone'>): ReactElement {
  const { t } = useTranslation();
  const device = useCurrentDevice();
  const deviceUpdatedAt = useDeviceUpdatedAt(device.id);
  const nowMs = useServerNow();
  const paddingBottom = Math.max(useBottomInset(), spacing.lg);
  const [allOptions] = useState(() =>
    listTimeZoneOptions([getPhoneTimeZone(), device.timeZone], getLocale()),
  );
  const [query, setQuery] = useState('');
  const update = useUpdateDevice(device.id);

  const options = searchTimeZoneOptions(allOptions, query);
  const pendingTimeZone = update.isPending ? update.variables.timeZone : undefined;

  useAfterSuccess(update.isSuccess, () => {
    showSuccessToast(t('settings.timeZone.saved'));
    navigation.goBack();
  });

  return (
    <Screen>
      <ScreenHeader title={t('settings.timeZone.title')} subtitle={device.wearerName} />
      <StatusBanners dataUpdatedAt={deviceUpdatedAt} />
      <View style={styles.search}>
        <TextField
          label={t('settings.timeZone.search')}
          value={query}
          onChangeText={setQuery}
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="search"
        />
      </View>
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        <FlatList
          // Each search starts at the top of its results.
          key={query}
          data={options}
          keyExtractor={(option) => option.ianaNames.join()}
          renderItem={({ item, index }) => (
            <RowGroupItem index={index} rowCount={options.length}>
              <TimeZoneRow
                option={item}
                isSelected={item.ianaNames.includes(pendingTimeZone ?? device.timeZone)}
                nowMs={nowMs}
                onSelect={(timeZone) => void update.mutateAsync({ timeZone }).catch(showErrorToast)}
              />
            </RowGroupItem>
          )}
          ListHeaderComponent={
            query === '' ? <FieldMessage hint={t('settings.timeZone.hint')} /> : undefined
          }
          ListHeaderComponentStyle={styles.hint}
          ListEmptyComponent={
            <EmptyState
              illustration="travel-explore"
              tone="neutral"
              title={t('settings.timeZone.emptyTitle')}
              message={t('settings.timeZone.emptyMessage')}
            />
          }
          windowSize={5}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={[styles.list, { paddingBottom }]}
        />
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.page, paddingTop: spacing.xs, paddingBottom: spacing.md },
  body: { flex: 1 },
  list: { flexGrow: 1, paddingHorizontal: spacing.page },
  hint: { marginBottom: spacing.md },
});
