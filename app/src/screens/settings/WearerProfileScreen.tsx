import { zodResolver } from '@hookform/resolvers/zod';
import { deviceUpdateSchema, EMERGENCY_NOTES_MAX_LENGTH } from '@nearwell/shared';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { DiscardGuard } from '../../components/DiscardGuard';
import { FieldMessage } from '../../components/FieldMessage';
import { FormField } from '../../components/FormField';
import { FormScreen } from '../../components/FormScreen';
import { Notice } from '../../components/Notice';
import { PhotoField } from '../../components/PhotoField';
import { showErrorToast, showSuccessToast } from '../../components/toast';
import { useAfterSuccess } from '../../hooks/useAfterSuccess';
import { useCurrentDevice } from '../../hooks/useCurrentDevice';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { getErrorText } from '../../localization/errorTexts';
import { useAppNavigation } from '../../navigation/routes';
import type { ScreenProps } from '../../navigation/routes';
import { useUpdateDevice } from '../../queries/devices';
import { useChangePhoto, useWearerPhoto } from '../../queries/photos';
import type { PickedPhoto } from '../../services/appServices';
import { spacing } from '../../styles/layout';

const profileSchema = deviceUpdateSchema
  .pick({ wearerName: true, emergencyNotes: true })
  .required();

export function WearerProfileScreen({ navigation }: ScreenProps<'WearerProfile'>): ReactElement {
  const { t } = useTranslation();
  const { id: deviceId, wearerName, emergencyNotes } = useCurrentDevice();
  const form = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: { wearerName, emergencyNotes },
  });
  const notesLength = useWatch({ control: form.control, name: 'emergencyNotes' }).length;
  const update = useUpdateDevice(deviceId);
  const { submitForm, formError } = useFormSubmission(form, update);

  useAfterSuccess(update.isSuccess, () => {
    showSuccessToast(t('settings.wearer.saved'));
    navigation.goBack();
  });

  return (
    <FormScreen
      title={t('settings.wearer.title')}
      subtitle={wearerName}
      error={formError}
      actions={
        <Button label={t('common.save')} isLoading={update.isPending} onPress={submitForm} />
      }
    >
      <WearerPhotoField />
      <FormField
        control={form.control}
        name="wearerName"
        kind="name"
        label={t('settings.wearer.nameLabel')}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('emergencyNotes')}
      />
      <View style={styles.field}>
        <FormField
          control={form.control}
          name="emergencyNotes"
          kind="text"
          label={t('settings.wearer.notes')}
          placeholder={t('settings.wearer.notesPlaceholder')}
          multiline
          scrollEnabled={false}
        />
        <AppText
          variant="secondary"
          color={notesLength > EMERGENCY_NOTES_MAX_LENGTH ? 'danger' : 'textSecondary'}
          style={styles.counter}
        >
          {t('settings.wearer.notesCounter', {
            length: notesLength,
            maxLength: EMERGENCY_NOTES_MAX_LENGTH,
          })}
        </AppText>
      </View>
      <Notice icon="medical-information" tone="primary" title={t('settings.wearer.notesHint')} />
      <DiscardGuard hasUnsavedChanges={form.formState.isDirty && !update.isSuccess} />
    </FormScreen>
  );
}

/** Saves a change of photo at once, apart from the rest of the form. */
function WearerPhotoField(): ReactElement {
  const device = useCurrentDevice();
  const navigation = useAppNavigation();
  const localPhotoUri = useWearerPhoto(device);
  const photoChange = useChangePhoto();
  const errorText = photoChange.error ? getErrorText(photoChange.error) : undefined;

  function changePhoto(photo: PickedPhoto | null): void {
    photoChange.mutateAsync({ deviceId: device.id, photo }).catch((error: unknown) => {
      // An upload can outlast the screen that would show `errorText`.
      if (!navigation.isFocused()) showErrorToast(error);
    });
  }

  return (
    <View style={styles.field}>
      <PhotoField
        name={device.wearerName}
        localPhotoUri={localPhotoUri}
        isLoading={photoChange.isPending}
        onChange={changePhoto}
      />
      <FieldMessage error={errorText} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  counter: { alignSelf: 'flex-end', paddingHorizontal: spacing.xs },
});
