import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';
import { Badge, IconTile, Row, Spinner, Stack, Text, Touchable } from '../../components';
import { useSession } from '../../services/session/useSession';
import { t } from '../../locales';
import { createStyles } from '../../styles';
import { useFormat } from '../../locales/format';
import { openNotice } from './openNotice';

const KIND_LOOKS = {
  due_soon: { icon: 'calendar-clock', tone: 'blue' },
  overdue: { icon: 'clock-alert-outline', tone: 'red' },
  payment_submitted: { icon: 'cash-clock', tone: 'amber' },
  payment_decision: { icon: 'cash-check', tone: 'green' },
  request_update: { icon: 'wrench-outline', tone: 'purple' },
  lease_linked: { icon: 'link-variant', tone: 'blue' },
  lease_update: { icon: 'file-document-edit-outline', tone: 'blue' },
};

const EVENT_LOOKS = {
  request_commented: { icon: 'comment-text-outline', tone: 'purple' },
  invoice_issued: { icon: 'receipt-text-outline', tone: 'blue' },
  payment_rejected: { icon: 'cash-remove', tone: 'red' },
  payment_reversed: { icon: 'cash-refund', tone: 'red' },
};

export function NoticeRow({ notice }) {
  const styles = useStyles();
  const format = useFormat();
  const cache = useQueryClient();
  const { role } = useSession();
  const [opening, setOpening] = useState(false);
  const { title, body, read } = notice;
  const time = format.moment(notice.createdAt);
  const otherRole = notice.role !== role && format.label('role', notice.role);

  async function open() {
    setOpening(true);
    await openNotice(notice, cache);
    setOpening(false);
  }

  return (
    <Touchable
      label={[!read && t('inbox.unread'), title, body, time, otherRole].filter(Boolean).join('. ')}
      disabled={opening}
      onPress={open}
      style={[styles.row, !read && styles.unread]}
    >
      <View style={styles.ring}>
        <IconTile {...(EVENT_LOOKS[notice.event] ?? KIND_LOOKS[notice.kind])} />
      </View>
      <Stack gap={2} grow>
        <Text variant={read ? 'body' : 'heading'}>{title}</Text>
        <Text color="secondary">{body}</Text>
        <Row wrap>
          <Text variant="caption" color="secondary">
            {time}
          </Text>
          {otherRole && <Badge tone="gray" label={otherRole} />}
        </Row>
      </Stack>
      <View style={styles.mark}>
        {opening ? <Spinner aria-hidden /> : !read && <View style={styles.dot} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 10,
    paddingHorizontal: 16,
    paddingVertical: 14,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.card,
  },
  unread: { backgroundColor: tones.green.background },
  ring: { padding: 2, borderRadius: 22, backgroundColor: colors.card },
  mark: { width: 20, alignSelf: 'center', alignItems: 'center' },
  dot: { width: 10, height: 10, borderRadius: 5, backgroundColor: colors.accent },
}));
