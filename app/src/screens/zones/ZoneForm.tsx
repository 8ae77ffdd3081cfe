import type { Coordinates, Zone } from '@nearwell/shared';
import * as Haptics from 'expo-haptics';
import { useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { Controller, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { ScrollView } from 'react-native';

import { RadiusField } from './RadiusField';
import { useZoneForm } from './useZoneForm';
import { getCircleCamera, getSearchCamera } from './zoneCameras';
import { ZoneEditorMap } from './ZoneEditorMap';
import { ZoneEditorPanel } from './ZoneEditorPanel';
import { Button } from '../../components/Button';
import { DiscardGuard } from '../../components/DiscardGuard';
import { EditorActions } from '../../components/EditorActions';
import { FormField } from '../../components/FormField';
import { showSuccessToast } from '../../components/toast';
import { ToggleRow } from '../../components/ToggleRow';
import { useAfterSuccess } from '../../hooks/useAfterSuccess';
import { useCurrentDevice } from '../../hooks/useCurrentDevice';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useLayoutHeight } from '../../hooks/useLayoutHeight';
import { useAppNavigation } from '../../navigation/routes';
import { useSaveZone } from '../../queries/zones';

const TOGGLE_NAMES = ['notifyEntry', 'notifyExit'] as const;

interface ZoneFormProps {
  /** Undefined for a new zone, as is `onDelete`. */
  zone: Zone | undefined;
  zones: readonly Zone[];
  suggestedName: string | undefined;
  onDelete: (() => void) | undefined;
  isDeleted: boolean;
}

export function ZoneForm({
  zone,
  zones,
  suggestedName,
  onDelete,
  isDeleted,
}: ZoneFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const device = useCurrentDevice();
  const scrollViewRef = useRef<ScrollView>(null);
  const [panelHeight, onPanelLayout] = useLayoutHeight();

  const form = useZoneForm(zone, suggestedName);
  const { control, formState } = form;
  const center = useController({ control, name: 'center' }).field;
  const radiusM = useController({ control, name: 'radiusM' }).field;
  const save = useSaveZone(device.id, zone?.id);
  const { submitForm, formError } = useFormSubmission(form, save);
  const [camera, setCamera] = useState(() =>
    center.value
      ? getCircleCamera(center.value, radiusM.value)
      : getSearchCamera(device.lastFix, zones),
  );

  useAfterSuccess(save.isSuccess, () => {
    showSuccessToast(t('zones.editor.saved'));
    navigation.goBack();
  });

  function selectCenter(newCenter: Coordinates): void {
    void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
    center.onChange(newCenter);
    setCamera(getCircleCamera(newCenter, radiusM.value));
  }

  function selectRadius(newRadiusM: number): void {
    radiusM.onChange(newRadiusM);
    if (center.value) setCamera(getCircleCamera(center.value, newRadiusM));
  }

  function saveZone(): void {
    // On a small screen the keyboard leaves no room to show why a save failed.
    Keyboard.dismiss();
    submitForm();
  }

  return (
    <>
      <ZoneEditorMap
        camera={camera}
        center={center.value ?? undefined}
        radiusM={radiusM.value}
        hasCenterError={formState.errors.center !== undefined}
        panelHeight={panelHeight}
        onSelectCenter={selectCenter}
      />
      <ZoneEditorPanel
        scrollViewRef={scrollViewRef}
        onLayout={onPanelLayout}
        error={formError}
        actions={
          <EditorActions onDelete={onDelete}>
            <Button
              label={t('common.save')}
              isLoading={save.isPending || save.isSuccess}
              onPress={saveZone}
            />
          </EditorActions>
        }
      >
        <FormField
          control={control}
          name="name"
          kind="text"
          label={t('zones.editor.name')}
          autoComplete="off"
          returnKeyType="done"
          onFocus={() => scrollViewRef.current?.scrollTo({ y: 0 })}
        />
        <RadiusField radiusM={radiusM.value} onChange={selectRadius} />
        {TOGGLE_NAMES.map((name) => (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({ field }) => (
              <ToggleRow
                title={t(`zones.editor.${name}`)}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        ))}
      </ZoneEditorPanel>
      <DiscardGuard hasUnsavedChanges={formState.isDirty && !save.isSuccess && !isDeleted} />
    </>
  );
}
