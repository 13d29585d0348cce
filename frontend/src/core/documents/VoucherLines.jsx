import { installmentPurpose } from 'rental-lease-management/rules/text/installment-names';
import { Amount, Card, Notice, Row, Section, Stack, Text } from '../../components';
import { currentLocale, t } from '../../locales';
import { useFormat } from '../../locales/format';

function Line({ title, text, amount }) {
  return (
    <Row role="listitem" gap={12} align="flex-start">
      <Stack gap={0} grow>
        <Text variant="strong">{title}</Text>
        {text ? (
          <Text variant="caption" color="secondary">
            {text}
          </Text>
        ) : null}
      </Stack>
      <Amount value={amount} variant="strong" color="text" />
    </Row>
  );
}

/** Where a receipt voucher's money went, as on the day of issue. */
export function VoucherLines({ document: { lines = [], unit, credit, waived } }) {
  const format = useFormat();
  const hasCredit = Number(credit) > 0;
  if (lines.length === 0 && !hasCredit) return null;
  const spansUnits = lines.some((line) => line.unit.id !== unit.id);
  const textOf = (line) =>
    [
      spansUnits && format.unit(line.unit),
      t(line.inFull ? 'documents.inFull' : 'documents.inPart', { seq: line.seq }),
    ]
      .filter(Boolean)
      .join(' · ');
  return (
    <Section title={t('documents.purpose')}>
      <Card role="list" aria-label={t('documents.purpose')}>
        {lines.map((line) => (
          <Line
            key={`${line.leaseId} ${line.seq}`}
            title={installmentPurpose(line, currentLocale())}
            text={textOf(line)}
            amount={line.amount}
          />
        ))}
        {hasCredit && <Line title={t('documents.credit')} amount={credit} />}
      </Card>
      {Number(waived) > 0 && (
        <Notice text={t('documents.waived', { amount: format.money(waived) })} />
      )}
    </Section>
  );
}
