import * as v from 'valibot';

import { Divider, FormScreen, Text, TextField } from '../../components';
import { AccountDetails } from '../../components/settings/account-details';
import { buildOptionalTextSchema, buildRequiredTextSchema } from '../../forms/schemas';
import { useAppForm } from '../../forms/use-app-form';
import { useFeedback } from '../../hooks/use-feedback';
import { useUser } from '../../hooks/use-user';
import { t } from '../../i18n';
import { useUpdateCurrentUserMutation } from '../../store/api/user-api';

const schema = v.object({
  displayName: buildRequiredTextSchema(t('settings.profile.nameRequired')),
  phone: buildOptionalTextSchema(),
});

export function EditProfileScreen({ navigation }) {
  const user = useUser();
  const { showToast } = useFeedback();
  const [updateCurrentUser] = useUpdateCurrentUserMutation();
  const form = useAppForm({
    defaultValues: { displayName: user.displayName, phone: user.phone ?? '' },
    onSubmit: (details) => updateCurrentUser(details).unwrap(),
    onSuccess() {
      showToast(t('settings.profile.saved'));
      navigation.goBack();
    },
    schema,
  });

  return (
    <FormScreen form={form} submitLabel={t('common.save')} title={t('settings.profile.title')}>
      <TextField
        autoCapitalize="words"
        autoComplete="name"
        control={form.control}
        enterKeyHint="next"
        label={t('settings.profile.name')}
        name="displayName"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <TextField
        isOptional
        autoComplete="tel"
        control={form.control}
        inputMode="tel"
        label={t('settings.profile.phone')}
        name="phone"
        onSubmitEditing={form.submit}
      />
      <Divider />
      <AccountDetails user={user} />
      {user.role === 'patient' ? <Text variant="detail">{t('settings.profile.readOnlyHint')}</Text> : null}
    </FormScreen>
  );
}
