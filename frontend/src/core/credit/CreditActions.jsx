import { useState } from 'react';
import { Amount, Row, SettingsGroup, Stack, SubmitButton, Text } from '../../components';
import { t } from '../../locales';
import { useFormat } from '../../locales/format';
import { useCredit } from '../../services/api/ledger';
import { isPositive } from '../payments/wording';
import { MoveSheet } from './MoveSheet';
import { OutflowRow } from './OutflowRow';
import { OutflowSheet } from './OutflowSheet';
import { RefundSheet } from './RefundSheet';

const padded = { paddingVertical: 14 };

/** A sum that the landlord holds, and the `actions` that let it go: `[name, icon]` each. */
function Held({ title, hint, amount, color, actions, onOpen }) {
  return (
    <Stack gap={10} style={padded}>
      <Row accessible align="flex-start" gap={12}>
        <Stack gap={0} grow>
          <Text variant="strong">{title}</Text>
          <Text variant="caption" color="secondary">
            {hint}
          </Text>
        </Stack>
        <Amount value={amount} color={color} />
      </Row>
      {actions.length > 0 && (
        <Row align="stretch">
          {actions.map(([name, icon]) => (
            <SubmitButton
              key={name}
              grow
              compact
              variant="tinted"
              icon={icon}
              title={t(`credit.actions.${name}`)}
              onPress={() => onOpen(name)}
            />
          ))}
        </Row>
      )}
    </Stack>
  );
}

const isClosing = ({ status, terminatedOn, endsSoon }) =>
  status === 'ended' || Boolean(terminatedOn) || endsSoon;

/**
 * A lease's credit and deposit, what has left them, and for the landlord the ways to refund, move
 * and return them. The deposit shows once the lease is closing, or always `withDeposit`.
 */
export function CreditActions({ lease, withDeposit }) {
  const format = useFormat();
  const { data: account } = useCredit(lease.id);
  const [open, setOpen] = useState(null);
  if (!account) return null;

  const { credit, deposit, depositReturned, depositCarried, depositHeld, items, otherLeases } =
    account;
  const whereItWent = [
    isPositive(depositReturned) &&
      t('credit.depositReturned', {
        returned: format.money(depositReturned),
        deposit: format.money(deposit),
      }),
    isPositive(depositCarried) &&
      t('credit.depositCarried', { amount: format.money(depositCarried) }),
  ].filter(Boolean);
  const [hasCredit, hasDeposit] = [credit, depositHeld].map(isPositive);
  const showsDeposit = whereItWent.length > 0 || (hasDeposit && (withDeposit || isClosing(lease)));
  const forLandlord = (...actions) => (lease.party === 'landlord' ? actions.filter(Boolean) : []);
  const opened = items.find(({ id }) => id === open);
  const sheet = { lease, onClose: () => setOpen(null) };

  return (
    <>
      {(hasCredit || showsDeposit || items.length > 0) && (
        <SettingsGroup title={t('credit.title')}>
          {hasCredit && (
            <Held
              title={t('credit.credit')}
              hint={t(`credit.creditHint.${lease.party}`)}
              amount={credit}
              actions={forLandlord(
                ['refund', 'cash-refund'],
                otherLeases.length > 0 && ['move', 'swap-horizontal'],
              )}
              onOpen={setOpen}
            />
          )}
          {showsDeposit && (
            <Held
              title={t('credit.deposit')}
              hint={whereItWent.join(' ') || t('credit.depositHint')}
              amount={depositHeld}
              color="text"
              actions={forLandlord(hasDeposit && ['deposit', 'shield-check-outline'])}
              onOpen={setOpen}
            />
          )}
          {items.map((item) => (
            <OutflowRow
              key={item.id}
              outflow={item}
              lease={lease}
              onPress={() => setOpen(item.id)}
            />
          ))}
        </SettingsGroup>
      )}
      {open === 'refund' && <RefundSheet {...sheet} of="credit" available={credit} />}
      {open === 'deposit' && <RefundSheet {...sheet} of="deposit" available={depositHeld} />}
      {open === 'move' && <MoveSheet {...sheet} available={credit} otherLeases={otherLeases} />}
      {opened && <OutflowSheet {...sheet} outflow={opened} />}
    </>
  );
}
