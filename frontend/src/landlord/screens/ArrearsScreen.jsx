import { useState } from 'react';
import { Linking } from 'react-native';
import {
  Amount,
  Badge,
  Button,
  Divider,
  ListCard,
  PagedList,
  Row,
  Screen,
  SearchField,
} from '../../components';
import { Figures } from '../../components/Figures';
import { tenantOf } from '../../core/leases/tenantOf';
import { dueOn, installmentName, lateness } from '../../core/payments/wording';
import { t } from '../../locales';
import { useHome } from '../../services/api/home';
import { useArrears } from '../../services/api/installments';
import { useFormat } from '../../locales/format';
import { showToast } from '../../utils/toast';

function ArrearsCard({ installment, onOpen }) {
  const format = useFormat();
  const { tenantPhone, unit, balance } = installment;
  const tenant = tenantOf(installment);
  const call = () =>
    Linking.openURL(`tel:${tenantPhone}`).catch(() =>
      showToast(t('review.cannotCall', { phone: format.phone(tenantPhone) }), 'amber'),
    );
  return (
    <ListCard
      title={tenant}
      badge={<Badge label={lateness(installment)} tone="red" />}
      lines={[
        { icon: 'office-building-outline', text: format.unit(unit) },
        {
          icon: 'calendar-outline',
          text: `${installmentName(installment)} · ${dueOn(installment, format)}`,
        },
      ]}
    >
      <Divider />
      <Row spread wrap>
        <Amount value={balance} variant="title" color="red" />
        <Row>
          {tenantPhone && (
            <Button
              compact
              variant="tinted"
              icon="phone"
              title={t('review.call')}
              label={t('review.callTenant', { tenant })}
              onPress={call}
            />
          )}
          <Button compact variant="outline" title={t('common.details')} onPress={onOpen} />
        </Row>
      </Row>
    </ListCard>
  );
}

export default function ArrearsScreen({ navigation }) {
  const [q, setQ] = useState('');
  const list = useArrears(q);
  const home = useHome().data;
  const header = (
    <>
      {home?.overdueCount > 0 && (
        <Figures
          figures={[{ label: t('review.arrearsTotal'), amount: home.overdueAmount, color: 'red' }]}
        />
      )}
      <SearchField placeholder={t('review.search')} onSearch={setQ} />
    </>
  );
  return (
    <Screen title={t('review.arrearsTitle')} query={list} scroll={false}>
      <PagedList
        list={list}
        header={header}
        filtered={Boolean(q)}
        empty={{ icon: 'check-all', title: t('review.noArrears'), text: t('review.noArrearsHint') }}
        renderItem={(installment) => (
          <ArrearsCard
            installment={installment}
            onOpen={() => navigation.navigate('Installment', { id: installment.id })}
          />
        )}
      />
    </Screen>
  );
}
