// What an action does to the schedule, in sentences. `reader` is `{party, lines, format}`, where
// `lines` are the payment's, with their units.
import { isolate } from 'rental-lease-management/rules/format';
import { t } from '../../locales';
import { byLease, installmentNames, isPositive } from './wording';

/** Installments by number and, where `lines` span leases, with their units. */
export function namesAmong(rows, lines) {
  if (byLease(lines).length === 1) return installmentNames(rows);
  return byLease(rows)
    .map((ofLease) => {
      const { unit } = lines.find(({ leaseId }) => leaseId === ofLease[0].leaseId);
      const installments = installmentNames(ofLease);
      return t('payments.inUnit', { installments, unit: isolate(unit.name) });
    })
    .join(t('payments.and'));
}

const amountLine = (key, decimal, { format }) =>
  isPositive(decimal) && t(key, { amount: format.money(decimal) });

const rowsLine = (key, rows, { lines }) =>
  rows.length > 0 && t(key, { installments: namesAmong(rows, lines) });

const partLine = (name, row, { lines, format }) =>
  t(`payments.effect.${name}`, {
    installments: namesAmong([row], lines),
    amount: format.money(row.amount),
  });

const whole = (rows) => rows.filter(({ inFull }) => inFull);

function coverLines(covers, reader) {
  const parts = covers.filter(({ inFull }) => !inFull);
  return [
    rowsLine('payments.effect.covers', whole(covers), reader),
    ...parts.map((row) => partLine('coversPart', row, reader)),
  ];
}

const reopenLines = (reopens, reader) => reopens.map((row) => partLine('reopensPart', row, reader));

const paragraph = (sentences) => sentences.filter(Boolean).join('\n');

const differenceLines = ({ staysDue, waived, unreached, covers, reopens, credit }, reader) => [
  amountLine('payments.effect.staysDue', staysDue, reader),
  amountLine('payments.effect.waived', waived, reader),
  rowsLine('payments.effect.unreached', unreached, reader),
  ...coverLines(covers, reader),
  ...reopenLines(reopens, reader),
  amountLine(`payments.effect.credit.${reader.party}`, credit, reader),
];

/** What becomes of the difference between a payment and what is due. */
export const differenceText = (effect, reader) => paragraph(differenceLines(effect, reader));

export const approvalText = (effect, reader) =>
  paragraph([
    rowsLine('payments.effect.settles', whole(effect.lines), reader),
    ...differenceLines(effect, reader),
  ]);

export const reversalText = ({ reopens, credit }, reader) =>
  paragraph([
    rowsLine('payments.effect.reopens', reopens, reader),
    amountLine('payments.effect.creditGoes', credit, reader),
  ]);

/** Money paid ahead moves when a payment stops waiting. Usually there is none, and this is empty. */
export const rejectionText = ({ covers, reopens }, reader) =>
  paragraph([...coverLines(covers, reader), rowsLine('payments.effect.reopens', reopens, reader)]);
