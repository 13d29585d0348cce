import { fireEvent, screen } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';
import { Platform, ScrollView, TextInput } from 'react-native';
import { goTo, openApp, press, seed } from './support/app';
import { leaveAndReturn } from './support/foreground';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(() => []) }));

const covers = () => screen.queryAllByTestId('focus-cover', { includeHiddenElements: true });

test("times follow the phone's clock, also after it is changed in the settings", async () => {
  getCalendars.mockReturnValue([{ uses24hourClock: false }]);
  await openApp((await seed.tenancy()).tenant, { language: 'en' });
  await goTo('Inbox');
  expect(await screen.findByText(/, \d\d?:\d\d\s[AP]M$/)).toBeVisible();

  await press('Back');
  getCalendars.mockReturnValue([{ uses24hourClock: true }]);
  await leaveAndReturn();
  await goTo('Inbox');
  expect(await screen.findByText(/, \d\d:\d\d$/)).toBeVisible();
});

test.each(['ar', 'en'])(
  'only an Arabic field on Android is kept from swipes: %s',
  async (language) => {
    await openApp(await seed.landlord(), { language });
    await goTo('Arrears');
    const field = screen.UNSAFE_getByType(TextInput);
    const isCovered = Platform.OS === 'android' && language === 'ar';
    expect(covers()).toHaveLength(isCovered ? 1 : 0);

    field.instance.focus.mockClear();
    covers().forEach((cover) => fireEvent.press(cover));
    expect(field.instance.focus).toHaveBeenCalledTimes(isCovered ? 1 : 0);
    fireEvent(field, 'focus');
    expect(covers()).toEqual([]);
  },
);

test('an iPhone scrolls a multi-line field clear of the keyboard, as Android does itself', async () => {
  await openApp((await seed.tenancy()).tenant);
  await goTo('NewRequest');
  await screen.findByLabelText('وصف العطل');
  const [top, height, room] = [500, 112, 300];
  const focused = jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValue({ measureLayout: (_, report) => report(16, top, 358, height) });
  const scroller = screen.UNSAFE_getAllByType(ScrollView).at(-1);
  const measure = (report) => report(0, 0, 390, room);
  scroller.instance.getNativeScrollRef.mockReturnValue({ measure });
  const shrink = () => fireEvent(scroller, 'layout');

  shrink();
  // Once it is in view, the form stays where the user put it.
  fireEvent.scroll(scroller, { nativeEvent: { contentOffset: { y: 400 } } });
  shrink();
  focused.mockRestore();
  const scrolls = Platform.OS === 'ios' ? [[{ y: 328 }]] : [];
  expect(scroller.instance.scrollTo.mock.calls).toEqual(scrolls);
});
