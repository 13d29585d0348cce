import { setStringAsync } from 'expo-clipboard';
import { IconButton, Row, Stack, Text } from '../../components';
import { t } from '../../locales';
import { showToast } from '../../utils/toast';

/** A value to enter in a bank's app: `shown` is for reading, and `copied` for pasting. */
export function CopyRow({ label, shown, copied, copyLabel }) {
  const copy = () => setStringAsync(copied).then(() => showToast(t('payTo.copied')));
  return (
    <Row gap={4}>
      <Stack gap={0} grow>
        <Text variant="caption" color="muted">
          {label}
        </Text>
        <Text variant="strong" selectable>
          {shown}
        </Text>
      </Stack>
      <IconButton icon="content-copy" color="accent" label={copyLabel} onPress={copy} />
    </Row>
  );
}
