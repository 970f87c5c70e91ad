import { StyleSheet } from 'react-native';

import { Card, ChoiceField, TextField } from '..';
import { useUser } from '../../hooks/use-user';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { PdfField } from '../documents/pdf-field';
import { LETTER_KIND_ICONS } from './letter-kinds';

const KIND_OPTIONS = Object.entries(LETTER_KIND_ICONS).map(([value, icon]) => ({
  icon,
  label: t(`letters.kinds.${value}`),
  value,
}));

export function LetterFields({ control, patient }) {
  const { teamIds } = useUser();

  return (
    <Card gap="lg" style={styles.card}>
      <ChoiceField isInline control={control} label={t('letters.form.kind')} name="kind" options={KIND_OPTIONS} />
      <TextField control={control} label={t('letters.form.titleLabel')} name="title" />
      <TextField
        multiline
        control={control}
        hint={t('letters.form.bodyHint')}
        label={t('letters.form.body')}
        minHeight={180}
        name="body"
      />
      <PdfField
        isOptional
        control={control}
        dependentNames={['body']}
        hint={t('letters.form.attachmentHint')}
        label={t('letters.form.attachment')}
        name="file"
        teamId={patient.teamIds.find((teamId) => teamIds.includes(teamId))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { maxWidth: 800, padding: spacing.xl },
});
