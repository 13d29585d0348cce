import { useNavigation } from '@react-navigation/native';
import { isolate } from 'rental-lease-management/rules/format';
import { Icon, Notice, Text, Touchable } from '../../components';
import { t } from '../../locales';
import { useFormat } from '../../locales/format';
import { tenantOf } from '../leases/tenantOf';
import { differenceText } from './effectLines';
import { differenceOf, sharedWith } from './marks';
import { usePaymentStyles } from './payments.styles';
import { installmentName } from './wording';

/** Warns that a payment isn't what is due and, given its `effect`, says what follows. */
export function DifferenceNotice({ payment: { amount, dueAmount, party, lines }, effect }) {
  const format = useFormat();
  const difference = differenceOf(amount, dueAmount);
  if (!difference) return null;
  const by = { amount: format.money(difference.amount) };
  return (
    <Notice
      tone="amber"
      icon="scale-balance"
      title={t(difference.kind === 'short' ? 'payments.shortBy' : 'payments.overBy', by)}
      text={effect && differenceText(effect, { party, lines, format })}
    />
  );
}

function Twin({ twin, onPress }) {
  const styles = usePaymentStyles();
  const format = useFormat();
  const { amount, paidOn, status, unit } = twin;
  const what = [format.money(amount), format.label('confirmationStatus', status)];
  const whose = [tenantOf(twin), format.unit(unit), installmentName(twin)];
  return (
    <Touchable onPress={onPress} style={styles.link}>
      <Text variant="caption" color="red" style={styles.fill}>
        {[what.join(' · '), whose.join(' · '), format.dated(paidOn)].join('\n')}
      </Text>
      <Icon name="chevron-right" color="red" />
    </Touchable>
  );
}

/** Names the other payments with the same receipt or reference. `onLeave` precedes opening one. */
export function TwinsNotice({ payment: { twins = [] }, onLeave }) {
  const navigation = useNavigation();
  if (twins.length === 0) return null;
  const title = sharedWith(twins).map((what) => t(`review.twins.${what}`));
  function open({ id }) {
    onLeave?.();
    navigation.navigate('Payment', { id });
  }
  return (
    <Notice
      tone="red"
      icon="content-duplicate"
      title={title.join('\n')}
      text={t('review.twinHint')}
    >
      {twins.map((twin) => (
        <Twin key={twin.id} twin={twin} onPress={() => open(twin)} />
      ))}
    </Notice>
  );
}

export function FarDateNotice() {
  const texts = { title: t('payments.farDate'), text: t('payments.farDateHint') };
  return <Notice tone="amber" icon="calendar-alert-outline" {...texts} />;
}

/** All that is odd about a payment, in full. */
export function Warnings({ payment, onLeave }) {
  const waits = payment.status === 'under_review';
  return (
    <>
      <TwinsNotice {...{ payment, onLeave }} />
      {waits && <DifferenceNotice payment={payment} effect={payment.effects?.keep} />}
      {waits && payment.farDate && <FarDateNotice />}
    </>
  );
}

/** Why the landlord rejected or reversed a payment. */
export function ReasonNotice({ rejectReason, reverseReason, action }) {
  if (!rejectReason && !reverseReason) return null;
  const title = t(rejectReason ? 'payments.rejectReason' : 'payments.reverseReason');
  return <Notice tone="red" {...{ title, action }} text={isolate(rejectReason ?? reverseReason)} />;
}

/** What the landlord corrected on approving, beside what the tenant had stated. */
export const correctionsIn = ({ amount, paidOn, claimedAmount, claimedPaidOn }, format) =>
  [
    claimedAmount &&
      claimedAmount !== amount &&
      t('payments.correctedAmount', {
        amount: format.money(amount),
        claimed: format.money(claimedAmount),
      }),
    claimedPaidOn &&
      claimedPaidOn !== paidOn &&
      t('payments.correctedDate', {
        date: `${format.date(paidOn)} (${format.hijri(paidOn)})`,
        claimed: format.date(claimedPaidOn),
      }),
  ].filter(Boolean);

export function CorrectionNotice({ payment }) {
  const corrections = correctionsIn(payment, useFormat());
  if (corrections.length === 0 || payment.status !== 'approved') return null;
  return (
    <Notice icon="pencil-outline" title={t('payments.corrected')} text={corrections.join('\n')} />
  );
}
