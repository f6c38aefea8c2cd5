import { takePicture } from '../../__mocks__/expo-camera';
import launchStore, {
  launchWithFix,
  pass,
  storePage,
  storedPhotos,
} from '../../__tests__/support/launchStore';
import { phone } from '../../__tests__/support/phone';
import { createRow } from '../../models/project';
import services from '../../services';
import { sharePhotos } from '../libraryActions';
import { movePhotos, saveCaption } from '../photoEdits';
import { boardValueChanged, projectActivated, projectCreated, projectDeleted } from '../projects';

const filings = () => storedPhotos().map(({ projectId, number }) => `${projectId} ${number}`);

let app;
beforeEach(async () => {
  app = await launchWithFix();
  app.dispatch(projectCreated({ id: 'depot', name: 'Depot', printBoard: false }));
  app.dispatch(
    projectCreated({
      id: 'tower',
      name: 'Tower',
      phase: 'before',
      rows: [createRow('공종', '철근')],
    }),
  );
  await pass();
});

test('each project numbers its own photos', async () => {
  for (const id of ['tower', 'depot', null, 'tower']) {
    app.dispatch(projectActivated(id));
    await app.shoot();
  }
  expect(filings()).toEqual(['tower 1', 'depot 1', 'null null', 'tower 2']);
});

test('a shot keeps the project and the board of its shutter', async () => {
  await app.shoot(() => {
    app.dispatch(boardValueChanged({ id: 'tower', index: 0, value: '거푸집' }));
    app.dispatch(projectActivated('depot'));
    return takePicture();
  });
  expect(storedPhotos()).toMatchObject([
    {
      projectId: 'tower',
      board: { number: 'No. 1', phase: 'Before', rows: [{ label: '공종', value: '철근' }] },
    },
  ]);
});

test('a failed capture leaves no gap in the numbers', async () => {
  await app.shoot(() => Promise.reject(new Error('No frame')));
  await app.shoot();
  expect(filings()).toEqual(['tower 1']);
});

test.each(Array.from({ length: 28 }, (_, index) => index + 1))(
  'a kill at step %d never reuses a number',
  async (step) => {
    let steps = 0;
    await (await launchWithFix({ faultAt: () => ((steps += 1) === step ? 'kill' : null) })).shoot();
    await (await launchWithFix()).shoot();

    expect(steps).toBe(step);
    expect(filings()).toEqual([...new Set(filings())]);
  },
);

test('a number is not reused when the counter could not be stored', async () => {
  const set = (key, text) =>
    key === 'projects' ? Promise.reject(new Error('I/O')) : services.storage.set(key, text);
  await (await launchWithFix({ storage: { ...services.storage, set } })).shoot();
  await launchWithFix();
  await (await launchWithFix()).shoot();
  expect(filings()).toEqual(['tower 1', 'tower 2']);
});

test('deleting a project deletes no photo', async () => {
  await app.shoot();
  app.dispatch(projectDeleted('tower'));
  await pass();
  expect([storedPhotos().length, phone.assets.length]).toEqual([1, 1]);
});

test('moving a photo changes nothing but its project', async () => {
  await app.shoot();
  const [photo] = storedPhotos();
  await app.dispatch(movePhotos([photo], 'depot'));
  expect(storedPhotos()).toEqual([{ ...photo, projectId: 'depot' }]);
});

test('a move that fails for one page names the photos that were left', async () => {
  storePage(1, 100);
  storePage(2, 2);
  let writes = 0;
  const faultAt = (step) => (step === 'before storage.set' && (writes += 1) === 2 ? 'fail' : null);
  const left = await (await launchStore({ faultAt })).dispatch(movePhotos(storedPhotos(), 'depot'));
  expect(left.map(({ id }) => id)).toEqual(['2-0', '2-1']);
});

test('a caption written while a shot is saved loses neither', async () => {
  await app.shoot();
  await Promise.all([app.shoot(), app.dispatch(saveCaption(storedPhotos()[0], 'Cover 40 mm'))]);
  expect(storedPhotos().map(({ caption }) => caption)).toEqual(['Cover 40 mm', '']);
});

test.each([
  [100, undefined],
  [101, 'notices.tooManyToShare'],
])('sharing %d photos gives the notice %j', async (count, notice) => {
  for (let shot = 0; shot < count; shot += 1) await app.shoot();
  await app.dispatch(sharePhotos(storedPhotos()));
  expect(app.notice()).toBe(notice);
});

test('a damaged list of projects is reported and kept aside', async () => {
  phone.storage.set('projects', '{"list":[{"na');
  expect((await launchStore()).notice()).toBe('notices.projectsDamaged');
  expect([...phone.storage.values()].join()).toContain('{"list":[{"na');
});
