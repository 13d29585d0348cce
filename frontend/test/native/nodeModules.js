import path from 'node:path';

/** Loads a module as Node would, for native add-ons and server code that jest can't compile. */
export const requireInNode = process
  .getBuiltinModule('node:module')
  .createRequire(path.join(__dirname, '../../../package.json'));
