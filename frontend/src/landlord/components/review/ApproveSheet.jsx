import { useState } from 'react';
import { SHORTFALLS } from 'rental-lease-management/rules/enums';
import {
  AmountField,
  Button,
  DateField,
  Notice,
  QueryState,
  Row,
  Sheet,
  Stack,
  SubmitButton,
  Text,
} from '../../../components';
import { tenantOf } from '../../../core/leases/tenantOf';
import { approvalText } from '../../../core/payments/effectLines';
import { FarDateNotice, TwinsNotice } from '../../../core/payments/notices';
import { isPositive } from '../../../core/payments/wording';
import { t } from '../../../locales';
import { useFormat } from '../../../locales/format';
import { useToday } from '../../../services/device/today';
import { useApproval } from './useApproval';

function Correction({ form, payment: { amount, paidOn } }) {
  const format = useFormat();
  return (
    <>
      <AmountField
        form={form}
        name="amount"
        label={t('review.correctAmount')}
        hint={t('review.claimed', { claim: format.money(amount) })}
      />
      <DateField
        form={form}
        name="paidOn"
        label={t('review.correctDate')}
        hint={t('review.claimed', { claim: format.date(paidOn) })}
        max={useToday()}
      />
    </>
  );
}

function Shortfall({ approval: { form, effects, shortfall: chosen, approve }, reader }) {
  return (
    <>
      <Text variant="strong">{t('review.shortfallQuestion')}</Text>
      {SHORTFALLS.map((shortfall) => (
        <Stack key={shortfall} gap={4}>
          <SubmitButton
            variant={shortfall === 'keep' ? 'primary' : 'tinted'}
            title={t(`review.approveAnd.${shortfall}`)}
            busy={form.busy && chosen === shortfall}
            onPress={() => approve(shortfall)}
          />
          <Text variant="caption" color="secondary" align="center">
            {approvalText(effects[shortfall], reader)}
          </Text>
        </Stack>
      ))}
    </>
  );
}

/** The second tap of an approval. For a short amount, that tap also says what becomes of the rest. */
export function ApproveSheet({ payment, onDone, onConflict, onClose }) {
  const format = useFormat();
  const [correcting, setCorrecting] = useState(false);
  const approval = useApproval(payment, { correcting, onDone, onConflict });
  const { form, amount, effects, schedules } = approval;
  const reader = { party: payment.party, lines: payment.lines, format };
  const isShort = effects && isPositive(effects.keep.short);
  const awaitsPreview = Boolean(amount) && !effects;

  function toggleCorrection() {
    if (correcting) form.discard();
    setCorrecting(!correcting);
  }

  const title = t('review.approveQuestion', {
    amount: format.money(amount ?? payment.amount),
    tenant: tenantOf(payment),
  });
  const failure = form.failure && <Notice tone="red" text={form.failure.text} />;
  // A short amount has its two buttons beside what each would do, and they need the room.
  const footer = isShort ? (
    failure
  ) : (
    <>
      {failure}
      <Row gap={12} align="stretch">
        <SubmitButton
          grow
          title={t('review.confirmApproval')}
          busy={form.busy}
          disabled={awaitsPreview}
          onPress={approval.approve}
        />
        <Button grow variant="outline" title={t('common.goBack')} onPress={onClose} />
      </Row>
    </>
  );
  return (
    <Sheet visible {...{ title, footer, onClose }}>
      <TwinsNotice payment={payment} onLeave={onClose} />
      {payment.farDate && !correcting && <FarDateNotice />}
      {correcting && <Correction {...{ form, payment }} />}
      {awaitsPreview && <QueryState query={schedules}>{() => null}</QueryState>}
      {isShort && <Shortfall {...{ approval, reader }} />}
      {effects && !isShort && (
        <Text color="secondary">
          {`${approvalText(effects.keep, reader)}\n${t('payments.effect.voucherIssued')}`.trim()}
        </Text>
      )}
      <Button
        compact
        variant="plain"
        icon={correcting ? 'undo-variant' : 'pencil-outline'}
        title={t(correcting ? 'review.keepClaim' : 'review.correct')}
        disabled={form.busy}
        onPress={toggleCorrection}
      />
    </Sheet>
  );
}
