import { fieldErrors } from '../../../rules/schemas/check.js';
import { errorText } from '../../../rules/text/errors.js';
import { isDatabaseUnreachable, isDiskFull } from '../database/failures.js';
import { Refusal } from '../refusal.js';
import { localeOf } from './language.js';

function asRefusal(error) {
  if (error instanceof Refusal) return error;
  if (error.code === 'FST_REQ_FILE_TOO_LARGE') return new Refusal(413, 'file_too_large');
  if (error.statusCode === 413) return new Refusal(413, 'body_too_large');
  if (error.statusCode === 404 || error.statusCode === 403) return new Refusal(404, 'not_found');
  if (error.statusCode >= 400 && error.statusCode < 500) return new Refusal(422, 'bad_request');
  if (error.isLostFile) return new Refusal(404, 'file_lost', { cause: error });
  if (isDiskFull(error)) return new Refusal(507, 'storage_full');
  if (isDatabaseUnreachable(error)) return new Refusal(503, 'database_unavailable');
  return new Refusal(500, 'server_error');
}

/** A database error's other properties can quote a row, and a URL can hold a searched number. */
export const logFault = (log, error, during) =>
  log.error({ during, code: error.code, stack: error.stack });

export function replyWithError(error, request, reply) {
  const { status, code, values, problems, recordId, retryAfter, cause } = asRefusal(error);
  const fault = cause ?? (status >= 500 && !(error instanceof Refusal) && error);
  if (fault) logFault(request.log, fault, `${request.method} ${request.routeOptions.url}`);
  if (retryAfter) reply.header('retry-after', retryAfter);
  const locale = localeOf(request);
  return reply.status(status).send({
    code,
    message: errorText(code, locale, values),
    fields: problems && fieldErrors(problems, locale),
    recordId,
    retryAfter,
  });
}
