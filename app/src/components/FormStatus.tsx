import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from './Notice';
import type { NoticeProps } from './Notice';
import { NetworkError } from '../api/errors';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { getErrorText } from '../localization/errorTexts';
import { useConnectionStore } from '../stores/connectionStore';

export interface FormStatusProps {
  /** The error of the last attempt to save. */
  error: Error | null;
  /** Replaces "Reconnect to save" where the action is not a save. */
  offlineText?: string;
}

/** Says why a form could not be saved, or cannot be now. */
export function FormStatus(props: FormStatusProps & { consequence?: string }): ReactElement | null {
  const notice = useFormNotice(props);
  useAnnouncement(notice?.title);
  return notice && <Notice {...notice} message={props.consequence} />;
}

function useFormNotice({ error, offlineText }: FormStatusProps): NoticeProps | null {
  const { t } = useTranslation();
  const { status } = useConnectionStore();

  if (status === 'insecure')
    return { icon: 'gpp-bad', tone: 'danger', title: t('errors.insecure') };
  if (status === 'offline') {
    return {
      icon: 'cloud-off',
      tone: 'warning',
      title: offlineText ?? t('errors.reconnectToSave'),
    };
  }
  if (error instanceof NetworkError) {
    return { icon: 'sync-problem', tone: 'warning', title: t('errors.connectionRestored') };
  }
  return error && { icon: 'error', tone: 'danger', title: getErrorText(error) };
}
