import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { holdReply } from './native/network';
import {
  goOffline,
  goOnline,
  openApp,
  press,
  requests,
  restartApp,
  seed,
  type,
} from './support/app';
import { leaveAndReturn } from './support/foreground';

const PAGE = 50;

const list = () => screen.UNSAFE_getByType(FlatList);
const names = () => list().props.data.map(({ name }) => name);
const expectRows = (count) => waitFor(() => expect(names()).toHaveLength(count));
const reachEnd = () => fireEvent(list(), 'endReached');

async function openUnits(count) {
  const landlord = await seed.landlord();
  const units = [];
  for (let number = 1; number <= count; number += 1) {
    units.push(await seed.unit(landlord, { name: `محل ${number}` }));
  }
  await openApp(landlord);
  await press('الوحدات', 'tab');
  await expectRows(Math.min(count, PAGE));
  return { landlord, units };
}

test('a list pages to its last row, and a search that finds nothing says so', async () => {
  await openUnits(PAGE + 1);
  reachEnd();
  await expectRows(PAGE + 1);
  await type(/^ابحث/, 'فيلا');
  expect(await screen.findByText('لا توجد نتائج')).toBeVisible();
});

test('an end that is reached during a refresh is paged after it', async () => {
  await openUnits(PAGE + 1);
  const release = holdReply('GET /units');
  requests.length = 0;
  await leaveAndReturn();
  await waitFor(() => expect(requests).toContain('GET /units'));
  reachEnd();
  release();
  await expectRows(PAGE + 1);
});

test('a stored list that was scrolled to its end offline is refreshed on reconnecting', async () => {
  const { landlord, units } = await openUnits(PAGE + 1);
  await goOffline();
  await landlord.api.patch(`/units/${units[0].id}`, { name: 'محل 0' });
  await restartApp({ stored: 'محل 50' });
  await press('الوحدات', 'tab');
  await expectRows(PAGE);
  reachEnd();
  await goOnline();
  await expectRows(PAGE + 1);
  expect(names()[0]).toBe('محل 0');
});

test('a list that was never fetched is not shown as empty while offline', async () => {
  await openApp(await seed.landlord());
  await goOffline();
  await press('الوحدات', 'tab');
  expect(await screen.findByText('لم تُحمَّل هذه البيانات بعد')).toBeVisible();
  expect(screen.queryByText('لا توجد وحدات بعد')).toBeNull();

  await goOnline();
  expect(await screen.findByText('لا توجد وحدات بعد')).toBeVisible();
});

test('offline, a search and a filter work on the rows held', async () => {
  const { landlord } = await seed.tenancy();
  await seed.unit(landlord, { name: 'محل 5' });
  await openApp(landlord);
  await press('الوحدات', 'tab');
  await expectRows(2);
  await goOffline();
  await press('الشاغرة', 'radio');
  await waitFor(() => expect(names()).toEqual(['محل 5']));
  await press('الكل', 'radio');
  await type(/^ابحث/, 'شقه');
  await waitFor(() => expect(names()).toEqual(['شقة 12']));
});

test('a slow load shows a spinner', async () => {
  await openApp(await seed.landlord());
  const release = holdReply('GET /units');
  await press('الوحدات', 'tab');
  const spinner = () => screen.queryByTestId('slow-load', { includeHiddenElements: true });
  await waitFor(() => expect(spinner()).not.toBeNull());
  await act(async () => release());
  await screen.findByText('لا توجد وحدات بعد');
  expect(screen.queryByRole('progressbar')).toBeNull();
});
