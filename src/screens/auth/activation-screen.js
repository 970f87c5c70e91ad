import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import * as v from 'valibot';

import { Button, FormError, Notice, ProgressBar, Screen, Stack, SubmitButton, Text } from '../../components';
import { InvitationStep, PasswordStep, TermsCheckbox, TermsStep } from '../../components/auth/activation-steps';
import { buildRequiredTextSchema, newPasswordSchema } from '../../forms/schemas';
import { useAppForm } from '../../forms/use-app-form';
import { useRuntime } from '../../hooks/use-runtime';
import { t } from '../../i18n';
import { ROUTES } from '../../navigation/routes';

const invitationEntries = {
  code: buildRequiredTextSchema(t('activation.codeRequired')),
  temporaryPassword: buildRequiredTextSchema(t('activation.temporaryPasswordRequired')),
};

const STEPS = [
  {
    Content: InvitationStep,
    heading: t('activation.invitationHeading'),
    schema: v.object(invitationEntries),
    submit: (session, values) => session.verifyInvitation(values),
  },
  {
    Content: PasswordStep,
    heading: t('activation.passwordHeading'),
    schema: v.object({ newPassword: newPasswordSchema }),
    submit: () => {},
  },
  {
    Content: TermsStep,
    heading: t('activation.termsHeading'),
    schema: v.object({
      ...invitationEntries,
      newPassword: newPasswordSchema,
      termsAccepted: v.literal(true, t('activation.termsRequired')),
    }),
    submit: (session, values) => session.activate(values),
  },
];

export function ActivationScreen({ navigation }) {
  const { session } = useRuntime();
  const [stepIndex, setStepIndex] = useState(0);
  const [isRetriedActivation, setIsRetriedActivation] = useState(false);
  const step = STEPS[stepIndex];
  const isLastStep = stepIndex === STEPS.length - 1;
  const stepLabel = t('activation.step', { count: STEPS.length, number: stepIndex + 1 });

  const form = useAppForm({
    defaultValues: { code: '', newPassword: '', temporaryPassword: '', termsAccepted: false },
    isReusable: !isLastStep,
    onSubmit(values, { isRetry }) {
      setIsRetriedActivation(isLastStep && isRetry);
      return step.submit(session, values);
    },
    onSuccess: () => !isLastStep && showStep(stepIndex + 1),
    schema: step.schema,
  });
  const isInvitationInvalid = form.submitError?.code === 'invitation_invalid';

  // Resetting makes the new step validate on submit, not on each keystroke.
  function showStep(index) {
    form.reset(form.getValues());
    setStepIndex(index);
  }

  usePreventRemove(stepIndex > 0 && !isInvitationInvalid, () => showStep(stepIndex - 1));

  const openSignIn = () => navigation.popTo(ROUTES.signIn);

  // An activation whose response was lost has used the invitation.
  const footer =
    isInvitationInvalid && isRetriedActivation ? (
      <>
        <Notice isAlert message={t('activation.probablyActivated')} />
        <Button label={t('auth.signIn')} onPress={openSignIn} />
      </>
    ) : (
      <>
        <FormError form={form} />
        {isInvitationInvalid ? (
          <Button label={t('activation.alreadyActivated')} variant="text" onPress={openSignIn} />
        ) : null}
        {isLastStep ? <TermsCheckbox form={form} /> : null}
        <SubmitButton form={form} label={t(isLastStep ? 'activation.finish' : 'common.continue')} />
      </>
    );

  return (
    <Screen isPlain bodyProps={{ canRefresh: false }} footer={footer} title={t('activation.title')}>
      <ProgressBar label={stepLabel} percentage={Math.round(((stepIndex + 1) / STEPS.length) * 100)} />
      <Text variant="detail">{stepLabel}</Text>
      <Text headingLevel={2} variant="question">
        {step.heading}
      </Text>
      <Stack gap="lg">
        <step.Content form={form} />
      </Stack>
    </Screen>
  );
}
