import { useNavigation } from '@react-navigation/native';
import { toDecimal, toHalalas } from 'rental-lease-management/rules/money';
import { Notice } from '../../components';
import { t } from '../../locales';
import { useFormat } from '../../locales/format';
import { effectLines } from './wording';

/** Warns that `amount` isn't what is `due` and, given the `effect`, says what follows. */
export function DifferenceNotice({ amount, due, effect }) {
  const format = useFormat();
  const gap = toHalalas(amount) - toHalalas(due);
  if (gap === 0) return null;
  const by = { amount: format.money(toDecimal(Math.abs(gap))) };
  return (
    <Notice
      tone="amber"
      icon="scale-balance"
      title={t(gap < 0 ? 'payments.shortBy' : 'payments.overBy', by)}
      text={effect && effectLines(effect, format).join('\n')}
    />
  );
}

/** Tells the landlord that the same receipt backs another payment, and leads to that one. */
export function ReusedNotice({ payment: { duplicateOf = [] } }) {
  const navigation = useNavigation();
  if (duplicateOf.length === 0) return null;
  return (
    <Notice
      tone="red"
      icon="content-duplicate"
      title={t('review.reused')}
      text={t('review.reusedHint')}
      action={{
        title: t('review.openTwin'),
        onPress: () => navigation.push('Payment', { id: duplicateOf[0] }),
      }}
    />
  );
}

/** Why the landlord rejected or reversed a payment. */
export function ReasonNotice({ payment: { rejectReason, reverseReason } }) {
  if (!rejectReason && !reverseReason) return null;
  const title = t(rejectReason ? 'payments.rejectReason' : 'payments.reverseReason');
  return <Notice tone="red" title={title} text={rejectReason ?? reverseReason} />;
}
