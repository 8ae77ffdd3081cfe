import type { Rule, RuleInput } from '@nearwell/shared';
import type { PropsWithChildren, ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type { RuleEditor } from './RuleEditorGate';
import { ALERT_TYPE_APPEARANCES } from '../../components/alertAppearance';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DiscardGuard } from '../../components/DiscardGuard';
import { EditorActions } from '../../components/EditorActions';
import { FieldMessage } from '../../components/FieldMessage';
import { FormScreen } from '../../components/FormScreen';
import { IconTile } from '../../components/IconTile';
import { RuleSentence } from '../../components/RuleSentence';
import { showSuccessToast } from '../../components/toast';
import { hasLostAllZones } from '../../domain/hasLostAllZones';
import { useAfterSuccess } from '../../hooks/useAfterSuccess';
import { useCurrentDevice } from '../../hooks/useCurrentDevice';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useIsSmallScreen } from '../../hooks/useIsSmallScreen';
import { useAppNavigation } from '../../navigation/routes';
import { useSaveRule } from '../../queries/rules';
import { spacing } from '../../styles/layout';

interface RuleFormScreenProps<Values extends FieldValues, Output> extends PropsWithChildren {
  ruleType: Rule['type'];
  editor: RuleEditor;
  form: UseFormReturn<Values, unknown, Output>;
  /** The sentence for the form's current values. */
  sentenceParts: readonly string[];
  /** The error of a field that cannot take focus. It shows beside "Save", where it is in view. */
  validationError: string | undefined;
}

/** The frame of both editors: the live sentence above their fields, and the actions below. */
export function RuleFormScreen<Values extends FieldValues, Output extends RuleInput>({
  ruleType,
  editor: { rule, onDelete, isDeleted },
  form,
  sentenceParts,
  validationError,
  children,
}: RuleFormScreenProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isSmallScreen = useIsSmallScreen();
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const save = useSaveRule(useCurrentDevice().id, rule);
  const { submitForm, formError } = useFormSubmission(form, save);
  const { isDirty } = useFormState({ control: form.control });

  useAfterSuccess(save.isSuccess, () => {
    showSuccessToast(t('rules.saved'));
    navigation.goBack();
  });

  function saveRule(): void {
    // `validationError` is hidden while typing, when it could cover the field.
    Keyboard.dismiss();
    submitForm();
  }

  return (
    <FormScreen
      title={t(`rules.types.${ruleType}.title`)}
      error={formError}
      actions={
        <>
          {!isKeyboardVisible && <FieldMessage error={validationError} />}
          <EditorActions onDelete={onDelete}>
            <Button
              label={t('common.save')}
              isLoading={save.isPending || save.isSuccess}
              onPress={saveRule}
            />
          </EditorActions>
        </>
      }
    >
      <Card style={styles.preview}>
        {!isSmallScreen && <IconTile {...ALERT_TYPE_APPEARANCES[ruleType]} />}
        <View style={styles.texts}>
          <RuleSentence parts={sentenceParts} />
          {rule && !rule.enabled && !hasLostAllZones(rule) && (
            <AppText variant="secondaryBold" color="warning">
              {t('rules.staysOff')}
            </AppText>
          )}
        </View>
      </Card>
      {children}
      <DiscardGuard hasUnsavedChanges={isDirty && !save.isSuccess && !isDeleted} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  preview: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  // Three lines are reserved, so that a longer sentence seldom moves the fields under a finger.
  texts: { flex: 1, minHeight: 72, justifyContent: 'center', gap: spacing.xs },
});
