import { localPhone, readPhone } from 'rental-lease-management/rules/phone';
import { codeRequest } from 'rental-lease-management/rules/schemas/account';
import { errorText } from 'rental-lease-management/rules/text/errors';
import { FormSubmit, Notice, PhoneField, useServerForm } from '../../components';
import { useSession } from '../../services/session/useSession';
import { currentLocale, t } from '../../locales';
import { SampleAccounts } from '../signIn/SampleAccounts';
import { SignInFrame } from '../signIn/SignInFrame';

export default function PhoneSignInScreen({ navigation, route }) {
  const { stage } = useSession();
  const form = useServerForm({
    schema: codeRequest,
    defaults: { phone: '' },
    url: '/auth/otp/send',
    onDone: askForCode,
    onError(error) {
      // A code sent moments ago is still good.
      const alreadySent = error.response?.data?.code === 'code_too_soon';
      if (alreadySent) askForCode();
      return alreadySent;
    },
  });
  const typed = form.watch('phone');
  const valid = Boolean(readPhone(typed));
  const notice = route.params?.notice ?? (stage === 'expired' && t('signIn.expired'));

  // A number that is only unfinished is no error until the field is left.
  const wrong = typed && !valid && (form.formState.touchedFields.phone || !couldBecomePhone(typed));

  function askForCode() {
    navigation.setParams({ notice: undefined });
    navigation.navigate('Code', { phone: readPhone(form.getValues('phone')) });
  }

  function signInAs(phone) {
    form.setValue('phone', localPhone(phone));
    form.submit();
  }

  return (
    <SignInFrame
      title={t('signIn.title')}
      text={t('signIn.phoneHint')}
      below={<SampleAccounts onPick={signInAs} />}
    >
      {notice && <Notice tone="amber" text={notice} />}
      <PhoneField
        form={form}
        name="phone"
        label={t('signIn.phone')}
        error={wrong && errorText('phone_invalid', currentLocale())}
        autoComplete="tel"
        onSubmitEditing={form.submit}
      />
      <FormSubmit
        form={form}
        title={form.failure ? t('common.retry') : t('signIn.send')}
        disabled={!valid}
      />
    </SignInFrame>
  );
}

function couldBecomePhone(typed) {
  const endings = Array.from({ length: 14 }, (_, skip) => '00966500000000'.slice(skip));
  return endings.some((ending) => readPhone(typed + ending));
}
