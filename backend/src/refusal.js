import { checkInput } from '../../rules/schemas/check.js';

/** A request that the server turns down on purpose. Its code names a text in rules/text. */
export class Refusal extends Error {
  constructor(status, code, { values, problems, recordId, retryAfter, cause } = {}) {
    super(code, { cause });
    Object.assign(this, { status, code, values, problems, recordId, retryAfter });
  }
}

export const forbidden = (code) => new Refusal(403, code);
export const conflict = (code, values) => new Refusal(409, code, { values });

function badInput(problems) {
  const [{ code, values }] = problems;
  return new Refusal(422, code, { values, problems });
}

export const invalid = (field, code, values) => badInput([{ field, code, values }]);

/** Someone else's record gets the same answer as a missing one. */
export function found(record) {
  if (!record) throw new Refusal(404, 'not_found');
  return record;
}

export function parse(schema, input) {
  const { data, problems } = checkInput(schema, input);
  if (problems) throw badInput(problems);
  return data;
}
