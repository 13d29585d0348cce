// Each route is {method, url, summary, access?, params?, query?, body?, reply?, status?, handle}.
import auth from './auth.js';
import confirmations from './confirmations.js';
import documents from './documents.js';
import files from './files.js';
import home from './home.js';
import installments from './installments.js';
import leases from './leases.js';
import me from './me.js';
import notifications from './notifications.js';
import offers from './offers.js';
import requests from './requests.js';
import server from './server.js';
import units from './units.js';
import arrears from './arrears.js';
import ledger from './ledger.js';
import reports from './reports.js';

const resources = {
  server,
  auth,
  me,
  home,
  units,
  leases,
  installments,
  files,
  confirmations,
  ledger,
  arrears,
  documents,
  reports,
  offers,
  requests,
  notifications,
};

export const routes = Object.entries(resources).flatMap(([tag, table]) =>
  table.map((route) => ({ ...route, tag })),
);
