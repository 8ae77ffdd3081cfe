import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from './Avatar';
import { Button } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { usePickPhoto } from '../hooks/usePickPhoto';
import type { PickedPhoto } from '../services/appServices';
import { radii, sizes, spacing } from '../styles/layout';
import { useColors } from '../styles/useColors';

const PHOTO_SIZE = 80;

interface PhotoFieldProps {
  /** Its initial stands in for a missing photo. Without a name, a silhouette does. */
  name?: string;
  localPhotoUri: string | undefined;
  /** Receives null when the photo is removed. */
  onChange: (photo: PickedPhoto | null) => void;
  isLoading?: boolean;
}

/** Shows the wearer's photo, with buttons to add, change and remove it. */
export function PhotoField({
  name = '',
  localPhotoUri,
  onChange,
  isLoading = false,
}: PhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const pickPhoto = usePickPhoto(onChange);
  const hasPhoto = localPhotoUri !== undefined;

  return (
    <Card style={styles.card}>
      {hasPhoto || name !== '' ? (
        <Avatar name={name} localPhotoUri={localPhotoUri} size={PHOTO_SIZE} />
      ) : (
        <View style={[styles.silhouette, { backgroundColor: colors.accentContainer }]}>
          <Icon name="person" size={44} color="brandTerracotta" />
        </View>
      )}
      <View style={styles.buttons}>
        <Button
          variant="tonal"
          label={hasPhoto ? t('common.photo.change') : t('common.photo.add')}
          isLoading={isLoading}
          onPress={pickPhoto}
          style={styles.pickButton}
        />
        {hasPhoto && (
          <Button
            variant="text"
            label={t('common.photo.remove')}
            isDisabled={isLoading}
            onPress={() => onChange(null)}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, padding: spacing.lg },
  silhouette: {
    width: PHOTO_SIZE,
    height: PHOTO_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  buttons: { flex: 1 },
  pickButton: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm },
});
