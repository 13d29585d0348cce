import { groupIban, readIban } from 'rental-lease-management/rules/iban';
import { localPhone } from 'rental-lease-management/rules/phone';
import { payToDetails } from 'rental-lease-management/rules/schemas/account';
import {
  Button,
  FormScreen,
  Notice,
  PhoneField,
  Text,
  TextField,
  useServerForm,
} from '../../components';
import { changesIn } from '../../components/form/changes';
import { t } from '../../locales';
import { profileWrite, useFreshUser } from '../../services/api/account';

const schema = payToDetails.transform((payTo) => ({ payTo }));

const asTyped = ({ iban, accountName, contactPhone, note } = {}) => ({
  iban: iban ? groupIban(iban) : '',
  accountName: accountName ?? '',
  contactPhone: contactPhone ? localPhone(contactPhone) : '',
  note: note ?? '',
});

export default function PayToScreen({ navigation }) {
  const user = useFreshUser();
  const defaults = asTyped(user.payTo);
  const form = useServerForm({
    ...profileWrite(navigation.goBack),
    schema,
    defaults,
    toInput: (values) => changesIn(values, defaults),
    draft: 'payTo',
  });
  const [iban, contactPhone] = form.watch(['iban', 'contactPhone']);
  const typed = iban.trim() ? readIban(iban) : {};
  const replacesIban =
    Boolean(user.payTo?.iban) && !typed.problem && typed.iban !== user.payTo.iban;
  const takeMyNumber = () =>
    form.setValue('contactPhone', localPhone(user.phone), { shouldDirty: true });

  return (
    <FormScreen title={t('payTo.title')} form={form} submit={{ title: t('common.save') }}>
      <Text color="secondary">{t('payTo.intro')}</Text>
      <TextField
        ltr
        form={form}
        name="iban"
        label={t('payTo.iban')}
        placeholder="SA00 0000 0000 0000 0000 0000"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {replacesIban && <Notice tone="amber" text={t('payTo.tenantsAreTold')} />}
      <TextField
        form={form}
        name="accountName"
        label={t('payTo.accountName')}
        hint={t('payTo.accountNameHint')}
      />
      <PhoneField
        optional
        form={form}
        name="contactPhone"
        label={t('payTo.contactPhone')}
        hint={t('payTo.contactHint')}
      />
      {!contactPhone && (
        <Button compact variant="tinted" title={t('payTo.useMyNumber')} onPress={takeMyNumber} />
      )}
      <TextField
        optional
        multiline
        form={form}
        name="note"
        label={t('payTo.note')}
        hint={t('payTo.noteHint')}
      />
    </FormScreen>
  );
}
