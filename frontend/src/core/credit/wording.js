import { t } from '../../locales';
import { byLease, installmentNames } from '../payments/wording';

/** What an outflow is, as seen from one of its leases. */
export function outflowTitle({ kind, toLeaseId }, lease) {
  if (kind !== 'move') return t(`credit.kinds.${kind}`);
  return t(toLeaseId === lease.id ? 'credit.kinds.moveIn' : 'credit.kinds.moveOut');
}

/** The installments that money moves onto and off. `unitOf(line)` names a lease where two are meant. */
export function shiftLines({ covers = [], reopens = [] }, format, unitOf = () => null) {
  const sentences = (key, lines) =>
    byLease(lines).map((own) => {
      const unit = unitOf(own[0]);
      const installments = installmentNames(own) + (unit ? ` (${format.unit(unit)})` : '');
      return t(key, { installments, amount: format.money(own[0].amount) });
    });
  const [whole, parts] = [true, false].map((full) =>
    covers.filter(({ inFull }) => inFull === full),
  );
  return [
    ...sentences('credit.effect.covers', whole),
    ...parts.flatMap((line) => sentences('credit.effect.coversPart', [line])),
    ...sentences('credit.effect.reopens', reopens),
  ];
}
