// What a landlord hands to the share sheet. The server sends neither.
import { isolate, leftToRight } from 'rental-lease-management/rules/format';
import { localPhone } from 'rental-lease-management/rules/phone';
import { serverUrl } from '../../config/server';
import { t } from '../../locales';

const phrase = (name, values) => t(`arrears.messages.${name}`, values);

// The address has a line to itself, with no direction marks, so that chat apps link it whole.
const letter = ({ tenantName, landlordName }, lines) =>
  [
    tenantName ? phrase('greetingByName', { name: isolate(tenantName) }) : phrase('greeting'),
    ...lines,
    serverUrl,
    phrase('thanks', { name: isolate(landlordName) }),
  ].join('\n');

export const invitation = (lease, format) =>
  letter(lease, [
    phrase('invite', { unit: format.unit(lease.unit), app: t('common.appName') }),
    phrase('signIn', { phone: leftToRight(localPhone(lease.tenantPhone)) }),
  ]);

/** `arrears` is a row of the arrears list. */
export const reminder = (arrears, format) =>
  letter(arrears, [
    phrase('remind', {
      unit: format.unit(arrears.unit),
      amount: format.money(arrears.amount),
      installments: t('payments.installmentCount', { count: arrears.count }),
      date: format.date(arrears.oldestDueDate),
    }),
    phrase('confirm'),
  ]);
