import { Card, DetailRows, Section } from '../../components';
import { Prose } from '../../components/Prose';
import { t } from '../../locales';
import { useFormat } from '../../locales/format';
import { isPositive } from '../payments/wording';
import { daysLeftText, isLive } from './leaseLines';
import { landlordOf, tenantOf } from './tenantOf';

export function LeaseTerms({ lease }) {
  const format = useFormat();
  const { tenantName, tenantPhone } = lease;
  const rows = [
    { label: format.label('role', 'landlord'), value: landlordOf(lease) },
    {
      label: format.label('role', 'tenant'),
      value: tenantName || !tenantPhone ? tenantOf(lease) : null,
    },
    { label: t('leases.tenantPhone'), value: tenantPhone && format.phone(tenantPhone) },
    { label: t('leases.startDate'), date: lease.startDate },
    { label: t('leases.endDate'), date: lease.endDate },
    { label: t('leases.terminatedOn'), date: lease.terminatedOn, color: 'error' },
    isLive(lease) && { label: t('leases.daysLeft'), value: daysLeftText(lease) },
    { label: t('leases.rent'), amount: lease.rentAmount, color: 'accent' },
    { label: t('leases.frequency'), value: format.label('frequency', lease.frequency) },
    lease.tableEdited
      ? { label: t('leases.table'), value: t('leases.tableEdited') }
      : {
          label: t('leases.lastPeriod'),
          value: lease.lastPeriod && t(`leases.lastPeriods.${lease.lastPeriod}`),
        },
    {
      label: t('leases.deposit'),
      value: isPositive(lease.deposit) ? format.money(lease.deposit) : t('leases.noDeposit'),
    },
  ];
  return (
    <>
      <Card>
        <DetailRows rows={rows} />
      </Card>
      {lease.terms ? (
        <Section title={t('leases.terms')}>
          <Card>
            <Prose text={lease.terms} />
          </Card>
        </Section>
      ) : null}
    </>
  );
}
