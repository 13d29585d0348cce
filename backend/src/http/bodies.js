import { limits } from '../../../rules/limits.js';

export function acceptJson(app) {
  // Clients send this content type with no body too, as on sign-out.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, text, done) =>
    text === '' ? done(null, undefined) : parseJson(request, text, done),
  );

  // Any body but a file is gathered in memory, so it isn't given a file's time to arrive.
  app.addHook('preParsing', ({ raw }, reply, payload, done) => {
    if (!raw.complete && !/^multipart\//i.test(raw.headers['content-type'])) {
      const overdue = setTimeout(() => raw.complete || raw.destroy(), limits.stallSeconds * 1000);
      raw.once('close', () => clearTimeout(overdue));
      overdue.unref();
    }
    done();
  });
}
