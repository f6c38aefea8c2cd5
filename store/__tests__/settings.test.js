import launchStore, { leaveAndReturn, pass } from '../../__tests__/support/launchStore';
import { phone } from '../../__tests__/support/phone';
import { fieldToggled, selectLanguage, settingsChanged, templateChosen } from '../settings';

async function settingsAfter(...actions) {
  const app = await launchStore();
  actions.forEach(app.dispatch);
  await pass();
  const { template, fields } = (await launchStore()).getState().settings;
  return [
    template,
    Object.keys(fields)
      .filter((key) => fields[key])
      .join(' '),
  ];
}

const STANDARD = 'date time address latlng altitude';

test('a toggle makes the template Custom and keeps the rest', async () => {
  expect(await settingsAfter(fieldToggled('compass'))).toEqual(['custom', `${STANDARD} compass`]);
});

test('toggling back to a preset’s fields stays Custom', async () => {
  expect(await settingsAfter(fieldToggled('date'), fieldToggled('date'))).toEqual([
    'custom',
    STANDARD,
  ]);
});

test('choosing Custom keeps the current fields', async () => {
  expect(await settingsAfter(templateChosen('custom'))).toEqual(['custom', STANDARD]);
});

test('choosing a preset overwrites the fields', async () => {
  expect(await settingsAfter(fieldToggled('compass'), templateChosen('minimal'))).toEqual([
    'minimal',
    'date time address',
  ]);
});

test('typing custom text does not change the template', async () => {
  expect(await settingsAfter(settingsChanged({ customText: 'Slab' }))).toEqual([
    'standard',
    STANDARD,
  ]);
});

test.each([
  [['ko'], 'ko'],
  [['de', 'ko'], 'ko'],
  [['de'], 'en'],
])('system languages %j give %s', async (languages, language) => {
  phone.locales = languages.map((languageCode) => ({ languageCode }));
  expect(selectLanguage((await launchStore()).getState())).toBe(language);
});

test('one damaged setting is reset, and the others are kept', async () => {
  phone.storage.set('settings', JSON.stringify({ posX: 7, textSize: 'L', fields: null }));
  expect((await launchStore()).getState().settings).toMatchObject({
    posX: 0,
    textSize: 'L',
    fields: { date: true },
  });
});

test.each(['{"textSi', 'null', '[]', '{"units":"cubits"}'])(
  'settings stored as %s are reported',
  async (text) => {
    phone.storage.set('settings', text);
    expect((await launchStore()).notice()).toBe('notices.settingsDamaged');
  },
);

test('a setting that could not be written is reported, and written on return', async () => {
  const app = await launchStore();
  phone.freeBytes = 0;
  app.dispatch(settingsChanged({ textSize: 'L' }));
  await pass();
  expect(app.notice()).toBe('notices.storageFull');

  phone.freeBytes = 1e9;
  await leaveAndReturn();
  expect(JSON.parse(phone.storage.get('settings')).textSize).toBe('L');
});
