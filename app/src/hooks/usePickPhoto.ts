import { useTranslation } from 'react-i18next';

import { showErrorToast, showToast } from '../components/toast';
import { useServices } from '../services/appServices';
import type { PickedPhoto } from '../services/appServices';

/** Returns a function that opens the photo picker. A denied permission only skips the photo. */
export function usePickPhoto(onPicked: (photo: PickedPhoto) => void): () => void {
  const { t } = useTranslation();
  const { photoPicker } = useServices();

  return () => {
    photoPicker.pickPhoto().then((result) => {
      if (result.status === 'picked') onPicked(result.photo);
      if (result.status === 'denied') {
        showToast({
          icon: 'no-photography',
          tone: 'neutral',
          title: t('common.photo.skipped'),
          message: t('common.photo.denied'),
        });
      }
    }, showErrorToast);
  };
}
