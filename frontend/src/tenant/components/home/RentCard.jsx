import {
  Amount,
  Card,
  Icon,
  IconLine,
  IconTile,
  Row,
  Stack,
  Text,
  Touchable,
} from '../../../components';

const fill = { flex: 1 };

/** One state of the rent. Its words open the record, and `children` is the step to take next. */
export function RentCard({ icon, tone, title, amount, badge, lines, onPress, children }) {
  return (
    <Card>
      <Touchable onPress={onPress}>
        <Stack gap={8}>
          <Row gap={12}>
            <IconTile icon={icon} tone={tone} size={44} />
            <Stack gap={0} style={fill}>
              <Text variant="label" color={tone}>
                {title}
              </Text>
              <Row wrap>
                <Amount value={amount} variant="figure" color="text" />
                {badge}
              </Row>
            </Stack>
            <Icon name="chevron-right" size={24} color="muted" />
          </Row>
          <Stack gap={2}>
            {lines.filter(Boolean).map((line) => (
              <IconLine key={line.icon} {...line} />
            ))}
          </Stack>
        </Stack>
      </Touchable>
      {children}
    </Card>
  );
}
