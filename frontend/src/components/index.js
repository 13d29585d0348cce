export { Badge, toneOf } from './Badge';
export { Button, CommitButton, IconButton, SubmitButton } from './Button';
export { Card, IconLine, ListCard } from './Card';
export { FilterChips, Segmented, Tabs } from './choices';
export { Direction } from './Direction';
export { Field } from './form/Field';
export {
  AmountField,
  CheckField,
  ChoiceField,
  DateField,
  PhoneField,
  TextField,
  useField,
} from './form/fields';
export { FormScreen, FormSubmit } from './form/FormScreen';
export { RecordField } from './form/RecordField';
export { useServerForm } from './form/useServerForm';
export { Spinner } from './gluestack';
export { Icon, IconTile } from './Icon';
export { Divider, Row, Section, Stack } from './layout';
export { Locked } from './Locked';
export { Notice } from './Notice';
export { PagedList } from './PagedList';
export { CheckRow, CompactRow } from './rows';
export { Screen } from './Screen';
export { SearchField } from './SearchField';
export { SettingsGroup, SettingsRow } from './settings';
export { ConfirmDialog, Sheet } from './Sheet';
export { EmptyState, QueryState } from './states';
export { Text } from './Text';
export { TextBox } from './TextBox';
export { QuickAction, StatTile, TileGrid } from './tiles';
export { Timeline } from './Timeline';
export { Touchable } from './Touchable';
export { Amount, DateText, DetailRows, ProgressBar } from './values';
export { RemovalRow, WriteDialog } from './WriteDialog';
