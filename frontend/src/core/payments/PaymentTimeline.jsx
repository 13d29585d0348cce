import { Card, Section, Timeline } from '../../components';
import { t } from '../../locales';
import { useFormat } from '../../locales/format';
import { isPositive } from './wording';

const LOOKS = {
  submitted: { icon: 'tray-arrow-up', tone: 'blue' },
  recorded: { icon: 'cash-check', tone: 'green' },
  written_off: { icon: 'eraser', tone: 'purple' },
  approved: { icon: 'check', tone: 'green' },
  rejected: { icon: 'close', tone: 'red' },
  withdrawn: { icon: 'undo-variant', tone: 'gray' },
  reversed: { icon: 'restore', tone: 'red' },
};

function stepOf({ event, at, amount, waived, reason }, format) {
  const text = [
    isPositive(amount) && format.money(amount),
    isPositive(waived) && `${t('payments.waived')}: ${format.money(waived)}`,
    reason,
  ];
  const title = t(`payments.events.${event}`);
  return { ...LOOKS[event], title, at, text: text.filter(Boolean).join('\n') };
}

/** Every attempt on an installment, the same for both sides. */
export function PaymentTimeline({ timeline, waiting }) {
  const format = useFormat();
  const steps = timeline.map((entry) => stepOf(entry, format));
  if (waiting) steps.push({ title: t('payments.awaiting'), icon: 'timer-sand', tone: 'amber' });
  if (steps.length === 0) return null;
  return (
    <Section title={t('payments.timeline')}>
      <Card>
        <Timeline steps={steps} />
      </Card>
    </Section>
  );
}
