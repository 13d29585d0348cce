const DISK_FULL = /^(ENOSPC|EDQUOT|SQLITE_FULL|53100)$/;
const UNREACHABLE_CODE =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN|SQLITE_(BUSY|IOERR).*|08...|57P0.|53300)$/;
// pg gives these no code.
const UNREACHABLE_MESSAGE =
  /Connection terminated|connection error|timeout exceeded when trying to connect/;

export const isDiskFull = (error) => DISK_FULL.test(error.code);

export const isDatabaseUnreachable = (error) =>
  UNREACHABLE_CODE.test(error.code) || UNREACHABLE_MESSAGE.test(error.message);
