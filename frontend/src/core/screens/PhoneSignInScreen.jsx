import { localPhone } from 'rental-lease-management/rules/phone';
import { t } from '../../locales';
import { SIGN_IN } from '../../services/api/signIn';
import { useSession } from '../../services/session/useSession';
import { NumberStep, useNumberForm } from '../signIn/NumberStep';
import { PrivacyLink } from '../signIn/PrivacyLink';
import { SampleAccounts } from '../signIn/SampleAccounts';
import { SharedDeviceChoice } from '../signIn/SharedDeviceChoice';
import { SignInFrame } from '../signIn/SignInFrame';

function noticeOf({ stage, deleted }, refusal) {
  if (refusal) return { tone: 'amber', text: refusal };
  if (stage === 'expired') return { tone: 'amber', text: t('signIn.expired') };
  return deleted ? { tone: 'green', text: t('profile.deleted') } : null;
}

export default function PhoneSignInScreen({ navigation, route }) {
  const notice = noticeOf(useSession(), route.params?.notice);
  const form = useNumberForm(SIGN_IN, (sent) => {
    navigation.setParams({ notice: undefined });
    navigation.navigate('Code', sent);
  });

  function signInAs(phone) {
    form.setValue('phone', localPhone(phone));
    form.submit();
  }

  return (
    <SignInFrame
      title={t('signIn.title')}
      text={t('signIn.phoneHint')}
      below={
        <>
          <SampleAccounts onPick={signInAs} />
          <PrivacyLink />
        </>
      }
    >
      <NumberStep form={form} label={t('signIn.phone')} notice={notice}>
        <SharedDeviceChoice />
      </NumberStep>
    </SignInFrame>
  );
}
