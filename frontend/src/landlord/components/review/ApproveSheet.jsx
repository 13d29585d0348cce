import { useState } from 'react';
import { SHORTFALLS } from 'rental-lease-management/rules/enums';
import {
  Button,
  ConfirmDialog,
  Notice,
  Sheet,
  Stack,
  SubmitButton,
  Text,
} from '../../../components';
import { tenantOf } from '../../../core/leases/tenantOf';
import { effectLines, isPositive } from '../../../core/payments/wording';
import { t } from '../../../locales';
import { failureText } from '../../../services/api/client';
import { isConflict, useDecision } from '../../../services/api/confirmations';
import { useFormat } from '../../../locales/format';

/** The second tap of an approval. For a short amount, that tap also says what becomes of the rest. */
export function ApproveSheet({ payment, onDone, onConflict, onClose }) {
  const format = useFormat();
  const { id, amount, dueAmount, effects, duplicateOf } = payment;
  const [failure, setFailure] = useState(null);
  const approval = useDecision(id, {
    onDone,
    onError: (error) => (isConflict(error) ? onConflict(error) : setFailure(error)),
  });
  function approve(shortfall) {
    setFailure(null);
    approval.run({ status: 'approved', shortfall, expectedBalance: dueAmount });
  }

  const title = t('review.approveQuestion', {
    amount: format.money(amount),
    tenant: tenantOf(payment),
  });
  const sheet = { visible: true, title, onClose };
  const warnings = (
    <>
      {duplicateOf.length > 0 && <Notice tone="red" text={t('review.reused')} />}
      {failure && <Notice tone="red" text={failureText(failure)} />}
    </>
  );

  if (!isPositive(effects.keep.short)) {
    const lines = [t('review.settles'), ...effectLines(effects.keep, format)];
    return (
      <ConfirmDialog
        {...sheet}
        text={lines.join('\n')}
        confirmTitle={t('review.confirmApproval')}
        busy={approval.busy}
        onConfirm={() => approve()}
      >
        {warnings}
      </ConfirmDialog>
    );
  }
  // Cancel lies where the first tap fell, so a double tap waives nothing.
  const cancel = <Button variant="outline" title={t('common.cancel')} onPress={onClose} />;
  return (
    <Sheet {...sheet} footer={cancel}>
      <Text color="secondary">{t('review.shortfallQuestion')}</Text>
      {warnings}
      {SHORTFALLS.map((shortfall) => (
        <Stack key={shortfall} gap={4}>
          <SubmitButton
            variant={shortfall === 'keep' ? 'primary' : 'tinted'}
            title={t(`review.approveAnd.${shortfall}`)}
            busy={approval.busy && approval.input.shortfall === shortfall}
            onPress={() => approve(shortfall)}
          />
          <Text variant="caption" color="secondary" align="center">
            {effectLines(effects[shortfall], format).join('\n')}
          </Text>
        </Stack>
      ))}
    </Sheet>
  );
}
