import { REOPEN_DAYS } from 'rental-lease-management/rules/transitions';
import {
  Badge,
  Card,
  DetailRows,
  Divider,
  Notice,
  Row,
  Section,
  Text,
  Timeline,
  toneOf,
} from '../../components';
import { FileThumbnail } from '../../components/attachments';
import { t } from '../../locales';
import { fileUrl } from '../../services/files';
import { useFormat } from '../../locales/format';
import { Prose } from '../../components/Prose';
import { CallButton } from '../contact/CallButton';
import { absenceText, otherPartyName } from './otherParty';

const ICONS = {
  open: 'flag-outline',
  in_progress: 'progress-wrench',
  resolved: 'check',
  closed: 'lock-outline',
  cancelled: 'close',
};

function stepOf({ status, at }, index) {
  const step = status === 'open' && index > 0 ? 'reopened' : status;
  return { at, title: t(`requests.steps.${step}`), icon: ICONS[status], tone: toneOf(status) };
}

function Photos({ paths }) {
  return (
    <Row wrap>
      {paths.map((path, index) => (
        <FileThumbnail
          key={path}
          size={56}
          url={fileUrl(path)}
          label={t('requests.photo', { number: index + 1 })}
        />
      ))}
    </Row>
  );
}

export function RequestSummary({ request }) {
  const format = useFormat();
  const { status, priority, photoPaths, tenantPhone } = request;
  const isTenant = request.party === 'tenant';
  const otherName = otherPartyName(request);
  const rows = [
    { label: t('requests.unit'), value: format.unit(request.unit) },
    {
      label: t('requests.priority'),
      value: format.label('priority', priority),
      color: priority === 'urgent' ? 'red' : 'text',
    },
    { label: format.label('role', isTenant ? 'landlord' : 'tenant'), value: otherName },
    !isTenant && { label: t('signIn.phone'), value: tenantPhone && format.phone(tenantPhone) },
  ];
  return (
    <>
      {request.otherPartyGone && <Notice tone="amber" text={absenceText(request)} />}
      {request.moves.includes('open') && (
        <Notice
          text={t('requests.reopenHint', { days: t('common.days', { count: REOPEN_DAYS }) })}
        />
      )}
      <Card>
        <Row spread wrap>
          <Text variant="title">{format.label('category', request.category)}</Text>
          <Badge status={status} label={format.label('requestStatus', status)} />
        </Row>
        <Prose selectable text={request.description} />
        {photoPaths.length > 0 && <Photos paths={photoPaths} />}
        <Divider />
        <DetailRows rows={rows} />
        {!isTenant && <CallButton phone={tenantPhone} name={otherName} />}
      </Card>
      <Section title={t('requests.timeline')}>
        <Card>
          <Timeline steps={request.timeline.map(stepOf)} />
        </Card>
      </Section>
    </>
  );
}
