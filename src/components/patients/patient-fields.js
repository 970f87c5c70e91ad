import { StyleSheet } from 'react-native';
import * as v from 'valibot';

import { Row, TextField, TypedDateField } from '..';
import { buildOptionalTextSchema, buildRequiredTextSchema, typedDateSchema } from '../../forms/schemas';
import { t } from '../../i18n';

/** The server checks the identifier's check digit, the email and the phone, and answers beside each field. */
export const patientDetailsSchema = v.object({
  displayName: buildRequiredTextSchema(t('patients.fields.displayNameRequired')),
  dob: typedDateSchema,
  email: buildRequiredTextSchema(t('patients.fields.emailRequired')),
  patientIdentifier: buildRequiredTextSchema(t('patients.fields.patientIdentifierRequired')),
  phone: buildOptionalTextSchema(),
});

export function PatientFields({ emailHint, form }) {
  // Autofill would offer the clinician's own details.
  const getFieldProps = (name) => ({
    autoComplete: 'off',
    autoCorrect: false,
    control: form.control,
    label: t(`patients.fields.${name}`),
    name,
  });

  return (
    <>
      <TextField {...getFieldProps('displayName')} autoCapitalize="words" />
      <Row wrap align="flex-start" gap="lg">
        <TypedDateField {...getFieldProps('dob')} hint={t('patients.fields.dobHint')} style={styles.halfField} />
        <TextField
          {...getFieldProps('patientIdentifier')}
          hint={t('patients.fields.patientIdentifierHint')}
          inputMode="numeric"
          style={styles.halfField}
        />
      </Row>
      <TextField {...getFieldProps('email')} autoCapitalize="none" hint={emailHint} inputMode="email" />
      <TextField {...getFieldProps('phone')} isOptional inputMode="tel" />
    </>
  );
}

const styles = StyleSheet.create({ halfField: { flexBasis: 220, flexGrow: 1 } });
