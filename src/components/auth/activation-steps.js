import { useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';

import { Button, CardList, Field, ListRow, OptionRow, Row, Text, TextField } from '..';
import { t } from '../../i18n';
import { ROUTES } from '../../navigation/routes';
import { NewPasswordField } from './credential-fields';

const CODE_INPUT_PROPS = { autoCapitalize: 'characters', autoComplete: 'off', autoCorrect: false };

const TERMS_SUMMARY = [
  { icon: 'phone-alert-outline', key: 'emergency' },
  { icon: 'clock-outline', key: 'monitoring' },
  { icon: 'shield-lock-outline', key: 'privacy' },
];

export function InvitationStep({ form }) {
  return (
    <>
      <Text color="textSecondary">{t('activation.invitationIntro')}</Text>
      <TextField
        {...CODE_INPUT_PROPS}
        control={form.control}
        enterKeyHint="next"
        label={t('activation.code')}
        name="code"
        onSubmitEditing={() => form.setFocus('temporaryPassword')}
      />
      <TextField
        {...CODE_INPUT_PROPS}
        control={form.control}
        enterKeyHint="go"
        label={t('activation.temporaryPassword')}
        name="temporaryPassword"
        onSubmitEditing={form.submit}
      />
    </>
  );
}

export function PasswordStep({ form }) {
  return (
    <>
      <Text color="textSecondary">{t('activation.passwordIntro')}</Text>
      <NewPasswordField autoFocus form={form} />
    </>
  );
}

export function TermsStep() {
  const navigation = useNavigation();

  return (
    <>
      <CardList>
        {TERMS_SUMMARY.map(({ icon, key }) => (
          <ListRow key={key} icon={icon} subtitle={t(`activation.${key}Message`)} title={t(`activation.${key}Title`)} />
        ))}
      </CardList>
      <Row wrap justify="space-around">
        <Button label={t('activation.readTerms')} variant="link" onPress={() => navigation.navigate(ROUTES.terms)} />
        <Button
          label={t('activation.readPrivacyNotice')}
          variant="link"
          onPress={() => navigation.navigate(ROUTES.privacyNotice)}
        />
      </Row>
    </>
  );
}

export function TermsCheckbox({ form }) {
  const { field, fieldState } = useController({ control: form.control, name: 'termsAccepted' });

  return (
    <Field error={fieldState.error?.message}>
      <OptionRow
        isSelected={field.value}
        label={t('activation.acceptTerms')}
        role="checkbox"
        onPress={() => field.onChange(!field.value)}
      />
    </Field>
  );
}
