import { isolate } from 'rental-lease-management/rules/format';
import { Card, Section, Timeline } from '../../components';
import { t } from '../../locales';
import { useFormat } from '../../locales/format';
import { correctionsIn } from './notices';
import { isPositive } from './wording';

const LOOKS = {
  submitted: { icon: 'tray-arrow-up', tone: 'blue' },
  seen: { icon: 'eye-outline', tone: 'blue' },
  recorded: { icon: 'cash-check', tone: 'green' },
  written_off: { icon: 'eraser', tone: 'purple' },
  approved: { icon: 'check', tone: 'green' },
  rejected: { icon: 'close', tone: 'red' },
  withdrawn: { icon: 'undo-variant', tone: 'gray' },
  reversed: { icon: 'restore', tone: 'red' },
};

function stepOf(entry, party, format) {
  const { event, at, amount, waived, reason } = entry;
  const corrections = event === 'approved' ? correctionsIn(entry, format) : [];
  const text = [
    event !== 'seen' && corrections.length === 0 && isPositive(amount) && format.money(amount),
    ...corrections,
    isPositive(waived) && `${t('payments.waived')}: ${format.money(waived)}`,
    reason && isolate(reason),
  ];
  const title = t(`payments.events.${party}.${event}`);
  return { ...LOOKS[event], title, at, text: text.filter(Boolean).join('\n') };
}

/** What happened to a payment or an installment, and when. Both sides see the same steps. */
export function PaymentTimeline({ record: { timeline = [], party, status } }) {
  const format = useFormat();
  const reversed = timeline
    .filter(({ event }) => event === 'reversed')
    .map(({ confirmationId }) => confirmationId);
  // A waiver goes with its approval, and mustn't be read as still standing.
  const steps = timeline
    .map((entry) =>
      reversed.includes(entry.confirmationId) ? { ...entry, waived: '0.00' } : entry,
    )
    .map((entry) => stepOf(entry, party, format));
  if (steps.length === 0) return null;
  if (status === 'under_review' || status === 'pending_review') {
    steps.push({ title: t(`payments.awaiting.${party}`), icon: 'timer-sand', tone: 'amber' });
  }
  return (
    <Section title={t('payments.timeline')}>
      <Card>
        <Timeline steps={steps} />
      </Card>
    </Section>
  );
}
