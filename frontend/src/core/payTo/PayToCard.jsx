import { useNavigation } from '@react-navigation/native';
import { isolate, leftToRight } from 'rental-lease-management/rules/format';
import { groupIban } from 'rental-lease-management/rules/iban';
import { readAmount, toDecimal } from 'rental-lease-management/rules/money';
import { Button, Card, IconLine, IconTile, Notice, Row, Stack, Text } from '../../components';
import { t } from '../../locales';
import { useFormat } from '../../locales/format';
import { CallButton } from '../contact/CallButton';
import { CopyRow } from './CopyRow';

function Transfer({ payTo: { iban, accountName }, amount }) {
  const format = useFormat();
  const { halalas } = readAmount(String(amount ?? ''));
  return (
    <Stack gap={4}>
      {iban && (
        <CopyRow
          label={t('payTo.iban')}
          shown={leftToRight(groupIban(iban))}
          copied={iban}
          copyLabel={t('payTo.copyIban')}
        />
      )}
      {accountName && (
        <CopyRow
          label={t('payTo.accountName')}
          shown={isolate(accountName)}
          copied={accountName}
          copyLabel={t('payTo.copyName')}
        />
      )}
      {iban && halalas > 0 && (
        <CopyRow
          label={t('payTo.amount')}
          shown={format.money(toDecimal(halalas))}
          copied={toDecimal(halalas)}
          copyLabel={t('payTo.copyAmount')}
        />
      )}
    </Stack>
  );
}

function Warnings({ payTo: { ibanChangedOn, unconfirmed } }) {
  const format = useFormat();
  const text = [
    ibanChangedOn && t('payTo.changedOn', { date: format.date(ibanChangedOn) }),
    unconfirmed && t('payTo.checkContract'),
  ].filter(Boolean);
  return text.length > 0 && <Notice tone="amber" text={text.join('\n')} />;
}

/**
 * Where a lease's rent goes, with `amount`, as typed or as a decimal, ready to copy. A tenant sees
 * nothing when nothing was given, and the landlord a way to give it.
 */
export function PayToCard({ lease, amount }) {
  const format = useFormat();
  const navigation = useNavigation();
  const { payTo = {}, paymentNote, party, landlordGone } = lease;
  const notes = [payTo.note, paymentNote].filter(Boolean);
  const hasTransfer = Boolean(payTo.iban || payTo.accountName);
  const isGiven = hasTransfer || notes.length > 0 || Boolean(payTo.contactPhone);
  const isLandlord = party === 'landlord';
  if (landlordGone || (!isGiven && !isLandlord)) return null;

  return (
    <Card style={{ gap: 8, paddingVertical: 12 }}>
      <Row gap={10}>
        <IconTile icon="bank-outline" size={36} square />
        <Stack grow>
          <Text role="heading" variant="heading">
            {t('payTo.title')}
          </Text>
        </Stack>
        {isLandlord && (
          <Button
            compact
            variant="tinted"
            title={isGiven ? t('common.edit') : t('payTo.add')}
            label={isGiven ? t('payTo.edit') : t('payTo.addDetails')}
            onPress={() => navigation.navigate('PayTo')}
          />
        )}
        {!isLandlord && <CallButton phone={payTo.contactPhone} name={lease.landlordName} />}
      </Row>
      {!isGiven && <Text color="secondary">{t('payTo.prompt')}</Text>}
      {isGiven && !isLandlord && <Warnings payTo={payTo} />}
      {hasTransfer && <Transfer payTo={payTo} amount={amount} />}
      {isLandlord && payTo.contactPhone && (
        <IconLine icon="phone-outline" text={format.phone(payTo.contactPhone)} />
      )}
      {notes.map((note, index) => (
        <IconLine key={index} icon="note-text-outline" text={isolate(note)} />
      ))}
    </Card>
  );
}
