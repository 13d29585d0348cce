import multipart from '@fastify/multipart';
import { limits } from '../../../rules/limits.js';
import { invalid, Refusal } from '../refusal.js';

// Room for the boundaries and headers around the file.
const MULTIPART_BYTES = limits.fileBytes + limits.bodyBytes;

export async function addBodyParsers(app) {
  await app.register(multipart, {
    limits: { fileSize: limits.fileBytes, files: 1, fields: 10, fieldSize: 1024 },
  });
  app.decorateRequest('readUpload', function () {
    return readUpload(this);
  });

  // Clients send this content type with no body too, as on sign-out.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, text, done) =>
    text === '' ? done(null, undefined) : parseJson(request, text, done),
  );
}

async function readUpload(request) {
  if (Number(request.headers['content-length']) > MULTIPART_BYTES)
    throw new Refusal(413, 'file_too_large');
  try {
    const part = await request.file();
    if (part?.fieldname !== 'file') throw invalid('file', 'required');
    const bytes = await part.toBuffer();
    if (part.file.truncated) throw new Refusal(413, 'file_too_large');
    return bytes;
  } catch (error) {
    // The parser's own errors, from a body that is cut short or malformed, carry no status.
    throw error instanceof Refusal || error.statusCode ? error : new Refusal(422, 'bad_request');
  }
}
