import { useState } from 'react';
import { Button, Card, IconLine, Screen, Text } from '../../components';
import { t } from '../../locales';
import { useFormat } from '../../locales/format';
import { failureText } from '../../services/api/client';
import { NUMBER_CHANGE } from '../../services/api/signIn';
import { updateUser } from '../../services/session/session';
import { useSession } from '../../services/session/useSession';
import { showToast } from '../../utils/toast';
import { CodeStep } from '../signIn/CodeStep';
import { NumberStep, useNumberForm } from '../signIn/NumberStep';

export default function ChangeNumberScreen({ navigation }) {
  const format = useFormat();
  const { user } = useSession();
  const [{ sent, refusal }, setStep] = useState({});
  const askForCode = (to) => setStep({ sent: to });
  const form = useNumberForm(NUMBER_CHANGE, askForCode);

  async function finish(moved) {
    await updateUser(moved);
    showToast(t('profile.numberChanged'));
    navigation.goBack();
  }

  return (
    <Screen title={t('profile.changeNumber')}>
      {sent ? (
        <Card>
          <Text color="secondary">{t('signIn.codeHint', { phone: format.phone(sent.phone) })}</Text>
          <CodeStep
            flow={NUMBER_CHANGE}
            sent={sent}
            submitTitle={t('profile.moveAccount')}
            onResent={askForCode}
            onDone={finish}
            onRefused={(error) => setStep({ refusal: failureText(error) })}
          />
          <Button
            compact
            variant="plain"
            title={t('profile.otherNumber')}
            onPress={() => setStep({})}
          />
        </Card>
      ) : (
        <Card>
          <Text color="secondary">
            {t('profile.currentNumber', { phone: format.phone(user?.phone ?? '') })}
          </Text>
          <NumberStep
            form={form}
            label={t('profile.newNumber')}
            notice={refusal && { tone: 'red', text: refusal }}
          />
        </Card>
      )}
      <Card>
        <IconLine icon="file-document-outline" text={t('profile.recordsFollow')} />
        <IconLine icon="bell-outline" text={t('profile.landlordsAreTold')} />
        <IconLine icon="logout" text={t('profile.otherDevicesLeave')} />
      </Card>
    </Screen>
  );
}
