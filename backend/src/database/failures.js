const DISK_FULL = /^(ENOSPC|EDQUOT|SQLITE_FULL|53100)$/;
const UNREACHABLE_CODE =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN|SQLITE_(BUSY|IOERR).*|08...)$/;
// pg gives these no code.
const UNREACHABLE_MESSAGE =
  /Connection terminated|connection error|timeout exceeded when trying to connect/;

export const isDiskFull = (error) => DISK_FULL.test(error.code);

/** PostgreSQL marks as FATAL whatever refuses or ends a connection. */
export const isDatabaseUnreachable = (error) =>
  error.severity === 'FATAL' ||
  UNREACHABLE_CODE.test(error.code) ||
  UNREACHABLE_MESSAGE.test(error.message);
