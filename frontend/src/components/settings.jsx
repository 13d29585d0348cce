import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { createStyles } from '../styles';
import { Card } from './Card';
import { Icon, IconTile } from './Icon';
import { Divider, Section, Stack } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function SettingsGroup({ title, children }) {
  const card = (
    <Card style={useStyles().group}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
  return title ? <Section title={title}>{card}</Section> : card;
}

/** An icon tile and a title, ending in `end` or, when it can be tapped, a chevron. */
export function SettingsRow({ icon, tone, title, text, value, end, onPress, disabled }) {
  const styles = useStyles();
  const Box = onPress ? Touchable : View;
  return (
    <Box {...(onPress && { onPress, disabled })} style={[styles.row, disabled && styles.faded]}>
      {icon && <IconTile icon={icon} tone={tone} square />}
      <Stack gap={0} grow>
        <Text variant="strong" color={tone === 'red' ? 'error' : 'text'}>
          {title}
        </Text>
        {text ? (
          <Text variant="caption" color="muted">
            {text}
          </Text>
        ) : null}
      </Stack>
      {value ? <Text color="secondary">{value}</Text> : null}
      {end ?? (onPress && <Icon name="chevron-right" size={22} color="muted" />)}
    </Box>
  );
}

const useStyles = createStyles(() => ({
  group: { paddingVertical: 0, gap: 0 },
  row: { minHeight: 64, paddingVertical: 10, flexDirection: 'row', alignItems: 'center', gap: 12 },
  faded: { opacity: 0.5 },
}));
