import { errorText } from '../text/errors.js';

const missingOrInvalid = ({ input }) => (input == null || input === '' ? 'required' : 'invalid');

/** `{data}`, or `{problems}`: the first `{field, code, values}` of each field that is wrong. */
export function checkInput(schema, input) {
  const result = schema.safeParse(input, { error: missingOrInvalid });
  if (result.success) return { data: result.data };
  const problems = result.error.issues.map(({ path, message, params }) => ({
    field: String(path[0] ?? 'body'),
    code: message,
    values: params,
  }));
  const isFirst = (problem) => problems.find(({ field }) => field === problem.field) === problem;
  return { problems: problems.filter(isFirst) };
}

/** Problems as `{field: message}`. */
export const fieldErrors = (problems, locale) =>
  Object.fromEntries(
    problems.map(({ field, code, values }) => [field, errorText(code, locale, values)]),
  );
