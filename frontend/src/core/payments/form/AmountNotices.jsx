import { Notice } from '../../../components';
import { t } from '../../../locales';
import { namesAmong } from '../effectLines';
import { DifferenceNotice } from '../notices';

/** What follows from an amount that isn't what is due, and the offer to tick what it covers. */
export function AmountNotices({ form, plan: { named, due, amount, effect, covered } }) {
  if (!amount) return null;
  if (effect && !effect.reachesLast) {
    const title = t('payments.misses', { installments: namesAmong(effect.unreached, named) });
    return <Notice tone="red" title={title} text={t('payments.missesHint')} />;
  }
  const payment = { amount, dueAmount: due, party: named[0].party, lines: named };
  const all = [...named, ...covered];
  const tick = {
    title: t('payments.tickCovered'),
    onPress: () =>
      form.setValue(
        'alsoIds',
        all.slice(1).map(({ id }) => id),
      ),
  };
  return (
    <>
      <DifferenceNotice payment={payment} effect={effect} />
      {covered.length > 0 && (
        <Notice
          icon="playlist-check"
          text={t('payments.couldCover', { installments: namesAmong(covered, all) })}
          action={tick}
        />
      )}
    </>
  );
}
