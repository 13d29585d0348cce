// Each subject's texts, as [Arabic, English] pairs. `{name}` takes a value or a limit.
//   errors     why a field or a request was refused, by its code
//   notices    {kind, title, body}, by event
//   additions  sentences that follow the body of the subject's notices that have that value
import * as accounts from './accounts.js';
import * as documents from './documents.js';
import * as files from './files.js';
import * as input from './input.js';
import * as leases from './leases.js';
import * as offers from './offers.js';
import * as payments from './payments.js';
import * as reminders from './reminders.js';
import * as requests from './requests.js';
import * as server from './server.js';

export const SUBJECTS = [
  accounts,
  documents,
  files,
  input,
  leases,
  offers,
  payments,
  reminders,
  requests,
  server,
];
