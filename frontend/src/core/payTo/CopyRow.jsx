import { IconButton, Row, Stack, Text } from '../../components';
import { copyText } from '../../services/device/copyText';

/** A value to enter in a bank's app: `shown` is for reading, and `copied` for pasting. */
export function CopyRow({ label, shown, copied, copyLabel }) {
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
      <IconButton
        icon="content-copy"
        color="accent"
        label={copyLabel}
        onPress={() => copyText(copied)}
      />
    </Row>
  );
}
