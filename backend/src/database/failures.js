// Neither driver gives every error a code, so some are known by their text.
const DISK_FULL_CODE = /^(ENOSPC|EDQUOT|53100)$/;
const DISK_FULL_MESSAGE = /^database or disk is full/;
// 08… is a broken connection, and 57014 a statement that ran out of time.
const UNREACHABLE_CODE =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN|08...|57014)$/;
const UNREACHABLE_MESSAGE =
  /Connection terminated|connection error|not queryable|timeout exceeded when trying to connect|^The database stalled|^database is locked|^disk I\/O error/;

export const isDiskFull = (error) =>
  DISK_FULL_CODE.test(error.code) || DISK_FULL_MESSAGE.test(error.message);

/** PostgreSQL marks as FATAL whatever refuses or ends a connection. */
export const isDatabaseUnreachable = (error) =>
  error.severity === 'FATAL' ||
  UNREACHABLE_CODE.test(error.code) ||
  UNREACHABLE_MESSAGE.test(error.message);
