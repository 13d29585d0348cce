import { SettingsGroup, SettingsRow } from '../../components';
import { t } from '../../locales';
import { useSignInOptions } from '../../services/api/signIn';
import { useFormat } from '../../locales/format';

/** The demo server's made-up people. Any other server lists none. */
export function SampleAccounts({ onPick }) {
  const format = useFormat();
  const { sampleAccounts = [] } = useSignInOptions();
  if (sampleAccounts.length === 0) return null;
  return (
    <SettingsGroup title={t('signIn.samples')}>
      {sampleAccounts.map(({ phone, fullName, roles }) => (
        <SettingsRow
          key={phone}
          icon={roles.includes('landlord') ? 'office-building-outline' : 'key-outline'}
          tone={roles.includes('landlord') ? 'green' : 'blue'}
          title={fullName}
          text={[...roles.map((role) => format.label('role', role)), format.phone(phone)].join(
            ' · ',
          )}
          onPress={() => onPick(phone)}
        />
      ))}
    </SettingsGroup>
  );
}
