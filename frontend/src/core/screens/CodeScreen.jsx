import { useState } from 'react';
import { t } from '../../locales';
import { useFormat } from '../../locales/format';
import { failureText } from '../../services/api/client';
import { startSession } from '../../services/api/sessions';
import { SIGN_IN } from '../../services/api/signIn';
import { CodeStep } from '../signIn/CodeStep';
import { NameStep } from '../signIn/NameStep';
import { SignInFrame } from '../signIn/SignInFrame';

export default function CodeScreen({ navigation, route }) {
  const format = useFormat();
  const [step, setStep] = useState({ sent: route.params });
  const { sent, rightAnswer, problem } = step;
  const phone = format.phone(sent.phone);

  function follow(error, answer) {
    const { status, data } = error.response;
    if (status === 429) navigation.popTo('PhoneSignIn', { notice: failureText(error) });
    else if (data.code === 'name_needed') setStep({ sent, rightAnswer: answer });
    else setStep({ sent, problem: failureText(error) });
  }

  return (
    <SignInFrame
      title={rightAnswer ? t('signIn.nameTitle') : t('signIn.codeTitle')}
      text={rightAnswer ? t('signIn.nameHint', { phone }) : t('signIn.codeHint', { phone })}
      onBack={navigation.goBack}
    >
      {rightAnswer ? (
        <NameStep answer={rightAnswer} onCodeGone={follow} />
      ) : (
        <CodeStep
          flow={SIGN_IN}
          sent={sent}
          problem={problem}
          submitTitle={t('signIn.verify')}
          onResent={(again) => setStep({ sent: again })}
          onDone={startSession}
          onRefused={follow}
        />
      )}
    </SignInFrame>
  );
}
