import { listAll } from '../support/books.js';

const LISTS = [
  '/units',
  '/leases',
  '/installments',
  '/confirmations',
  '/documents',
  '/offers',
  '/requests',
];

/** All that a person can read, by path. A list is given as its ids, and each record as its detail. */
async function answersTo(person) {
  const answers = { '/me': await person.get('/me'), '/home': await person.get('/home') };
  async function list(path, readDetail) {
    const rows = await listAll(person, path);
    answers[path] = rows.map(({ id }) => id);
    for (const row of rows)
      answers[`${path}/${row.id}`] = { ...row, ...(await readDetail?.(`${path}/${row.id}`)) };
  }
  for (const path of LISTS) await list(path, person.get);
  for (const id of answers['/requests']) await list(`/requests/${id}/comments`);
  await list('/notifications');
  return answers;
}

/** Takes clients by name, and gives what they are told, by "name /path". */
export async function readAnswers(people) {
  const answers = {};
  for (const [name, person] of Object.entries(people)) {
    for (const [path, answer] of Object.entries(await answersTo(person)))
      answers[`${name} ${path}`] = answer;
  }
  return answers;
}
