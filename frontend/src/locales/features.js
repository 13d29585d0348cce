import * as arrears from './arrears';
import * as common from './common';
import * as credit from './credit';
import * as documents from './documents';
import * as files from './files';
import * as home from './home';
import * as inbox from './inbox';
import * as leases from './leases';
import * as offers from './offers';
import * as payments from './payments';
import * as payTo from './payTo';
import * as profile from './profile';
import * as requests from './requests';
import * as review from './review';
import * as signIn from './signIn';
import * as statement from './statement';
import * as tables from './tables';
import * as units from './units';

export const features = {
  arrears,
  common,
  credit,
  documents,
  files,
  home,
  inbox,
  leases,
  offers,
  payments,
  payTo,
  profile,
  requests,
  review,
  signIn,
  statement,
  tables,
  units,
};
