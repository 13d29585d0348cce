import { screen } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { t } from '../src/locales';
import { bytesAt } from './native/media';
import { goTo, openApp, pickDate, press, seed, type } from './support/app';
import { attachFile, makePdf } from './support/phoneFiles';

async function saveOffer(pdf) {
  const landlord = await seed.landlord();
  const unit = await seed.unit(landlord);
  await openApp(landlord, { language: 'en' });
  await goTo('OfferEditor', { unitId: unit.id });
  await type('Prospect’s name', 'Nora/Q');
  await type('Annual rent', '60000');
  if (pdf) await attachFile(pdf);
  await press('Save and preview');
  await screen.findByText('Offer document');
  return { landlord, unit };
}

test('a draft goes through the share sheet, and is then marked sent', async () => {
  const pdf = makePdf({ pages: 2 });
  const { landlord } = await saveOffer(pdf);
  let shared;
  shareAsync.mockImplementationOnce(async (uri, { mimeType }) => {
    shared = { name: decodeURI(uri).split('/').at(-1), mimeType, same: bytesAt(uri).equals(pdf) };
  });
  await press('Share offer');
  await press('Yes, I sent it');
  await screen.findByRole('button', { name: 'Mark accepted' });
  expect(shared).toEqual({
    name: 'Rental offer - شقة 12 - Nora Q.pdf',
    mimeType: 'application/pdf',
    same: true,
  });
  expect((await landlord.api.get('/offers')).items).toMatchObject([{ status: 'sent' }]);
});

test('a share that fails does not ask to mark the offer sent', async () => {
  await saveOffer();
  shareAsync.mockRejectedValueOnce(new Error('No share sheet'));
  await press('Share offer');
  await screen.findByText(t('files.shareFailed'));
  expect(screen.queryByText('Did you send the offer?')).toBeNull();
});

test('an accepted offer of a deleted unit can only be copied to another', async () => {
  const { landlord, unit } = await saveOffer();
  const [{ id }] = (await landlord.api.get('/offers')).items;
  await landlord.api.patch(`/offers/${id}`, { status: 'sent' });
  await landlord.api.patch(`/offers/${id}`, { status: 'accepted' });
  await landlord.api.delete(`/units/${unit.id}`);
  await press('Back');
  await goTo('Offer', { id });
  await screen.findByText('This offer’s unit was deleted.');
  await press('Copy to a new draft');
  await screen.findByRole('button', { name: 'Unit: Choose' });
  await screen.findByRole('button', { name: 'Add a unit' });
});

test('a start date can be taken off a draft again, and only that is sent', async () => {
  const { landlord } = await saveOffer();
  const [{ id }] = (await landlord.api.get('/offers')).items;
  await press('Edit offer');
  await pickDate('Start date', '2030-03-01');
  await press('Save and preview');
  await screen.findByText('28 Feb 2031');

  await press('Edit offer');
  await press('No start date');
  await landlord.api.patch(`/offers/${id}`, { deposit: '900' });
  await press('Save and preview');
  await screen.findByRole('heading', { name: 'Offer' });
  expect(await landlord.api.get(`/offers/${id}`)).toMatchObject({
    startDate: null,
    deposit: '900.00',
  });
});
