import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { DeletedRecordScreen } from '../../components/common/DeletedRecordScreen';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { AppTextInput } from '../../components/forms/AppTextInput';
import { useFieldStyles } from '../../components/forms/fieldStyles';
import { FieldError } from '../../components/forms/LabeledGroup';
import { validateNotes } from '../../components/forms/validators';
import { useAppStateChange } from '../../hooks/useAppStateChange';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useContentStyle } from '../../hooks/useContentStyle';
import { useFormExit } from '../../hooks/useFormExit';
import { useStableCallback } from '../../hooks/useStableCallback';
import { selectAccount } from '../../store/selectors/accounts';
import { updateAccount } from '../../store/thunks/accounts';
import type { ScreenProps } from '../../types/navigation';

export function AccountNotesScreen({ route }: ScreenProps<'AccountNotes'>): ReactNode {
  const { t } = useTranslation();
  const { accountId } = route.params;
  const dispatch = useAppDispatch();
  const fieldStyles = useFieldStyles();
  const contentStyle = useContentStyle();
  const account = useAppSelector(state => selectAccount(state, accountId));
  const [unsavedText, setUnsavedText] = useState<string | null>(null);
  const errorMessage = validateNotes(unsavedText ?? '');

  const saveNotes = useStableCallback(() => {
    if (unsavedText !== null && errorMessage === undefined) {
      dispatch(updateAccount(accountId, { notes: unsavedText }));
      setUnsavedText(null);
    }
  });
  useAppStateChange(saveNotes);
  useEffect(() => saveNotes, [saveNotes]);
  useFormExit(errorMessage !== undefined);

  if (!account) {
    return <DeletedRecordScreen recordType="account" />;
  }
  return (
    <ScreenFrame
      header={
        <ScreenHeader title={t('common.notes')} subtitle={account.name} navigationButton="back" />
      }
    >
      <View style={[contentStyle, styles.fill, styles.content]}>
        <View
          style={[
            fieldStyles.box,
            styles.fill,
            errorMessage !== undefined && fieldStyles.invalidBox,
          ]}
        >
          <AppTextInput
            multiline
            aria-label={t('common.notes')}
            autoFocus={account.notes === ''}
            placeholder={t('accounts.notes.placeholder')}
            value={unsavedText ?? account.notes}
            onChangeText={setUnsavedText}
            onBlur={saveNotes}
            style={[fieldStyles.text, fieldStyles.input, fieldStyles.multilineInput, styles.fill]}
          />
        </View>
        <FieldError message={errorMessage} />
        {errorMessage === undefined && (
          <AppText variant="secondary" color="onSurfaceVariant" isCentered>
            {t('accounts.notes.hint')}
          </AppText>
        )}
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, minHeight: 0 }, content: { gap: 8 } });
