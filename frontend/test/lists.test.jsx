import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { goOffline, goOnline, openApp, press, seed, type } from './support/app';

// A bare list over a real route stands in for Units, to try the kit by itself.
jest.mock('../src/landlord/screens/UnitsScreen', () => {
  const { useState } = require('react');
  const { ListCard, PagedList, Screen, SearchField } = require('../src/components');
  const { usePagedList } = require('../src/services/api/queries');
  return function SampleList() {
    const [q, setQ] = useState('');
    const list = usePagedList('/units', { q, limit: 2 });
    return (
      <Screen title="Sample" query={list} scroll={false}>
        <PagedList
          list={list}
          header={<SearchField placeholder="Find" onSearch={setQ} />}
          filtered={Boolean(q)}
          empty={{ title: 'No units' }}
          renderItem={(unit) => <ListCard title={unit.name} />}
        />
      </Screen>
    );
  };
});

test('a list pages to its last row, and a search that finds nothing says so', async () => {
  const landlord = await seed.landlord();
  for (const name of ['Shop 1', 'Shop 2', 'Shop 3']) await seed.unit(landlord, { name });
  await openApp(landlord);
  await press('الوحدات', 'tab');
  expect(await screen.findAllByText(/^Shop/)).toHaveLength(2);
  fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');
  await waitFor(() => expect(screen.getAllByText(/^Shop/)).toHaveLength(3));

  await type('Find', 'villa');
  expect(await screen.findByText('لا توجد نتائج')).toBeVisible();
});

test('a list that was never fetched is not shown as empty while offline', async () => {
  await openApp(await seed.landlord());
  await goOffline();
  await press('الوحدات', 'tab');
  expect(await screen.findByText('لم تُحمَّل هذه البيانات بعد')).toBeVisible();
  expect(screen.queryByText('No units')).toBeNull();

  await goOnline();
  expect(await screen.findByText('No units')).toBeVisible();
});
