import * as common from './common';
import * as documents from './documents';
import * as files from './files';
import * as home from './home';
import * as inbox from './inbox';
import * as leases from './leases';
import * as offers from './offers';
import * as payments from './payments';
import * as profile from './profile';
import * as requests from './requests';
import * as review from './review';
import * as signIn from './signIn';
import * as units from './units';

export const features = {
  common,
  documents,
  files,
  home,
  inbox,
  leases,
  offers,
  payments,
  profile,
  requests,
  review,
  signIn,
  units,
};
