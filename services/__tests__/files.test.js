import { fakeJpeg } from '../../__tests__/support/fakeJpeg';
import { phone, writeFile } from '../../__tests__/support/phone';
import * as files from '../files';
import * as images from '../images';
import shareFiles from '../share';
import takeSnapshot from '../snapshot';

const VIEW = { props: { style: { width: 300, height: 400 } } };
const capture = () => writeFile('file:///cache/Camera/1.jpg', fakeJpeg(phone.scene));

describe('files', () => {
  test('a sweep spares waiting shots', async () => {
    await files.write(files.uriOf('shots', 'a.jpg'), [1]);
    await files.write(files.uriOf('darkroom', 'b.jpg'), [2]);
    await files.sweep();
    expect([...phone.files.keys()]).toEqual(['file:///documents/shots/a.jpg']);
  });

  test('removing a file that is gone is no error', async () => {
    await expect(files.remove(files.uriOf('shots', 'gone.jpg'))).resolves.toBeUndefined();
  });

  test('unknown free space does not count as a full disk', () => {
    phone.freeBytes = null;
    expect(files.freeBytes()).toBe(Infinity);
  });
});

describe('images', () => {
  test('a 4032 × 3024 capture with orientation 6 opens as 3024 × 4032', async () => {
    expect(await images.open(capture())).toMatchObject({ width: 3024, height: 4032 });
  });

  test('an average colour needs no full-size decode', async () => {
    expect([await images.averageColor(capture()), phone.decodes]).toEqual([[150, 140, 120], 0]);
  });
});

describe('snapshots', () => {
  test('a snapshot’s uri can be read as a file', async () => {
    expect(await files.exists((await takeSnapshot(VIEW)).uri)).toBe(true);
  });

  test('releasing a snapshot deletes its file', async () => {
    (await takeSnapshot(VIEW)).release();
    expect(phone.files.size).toBe(0);
  });
});

test.each([1, 3])('%d files go into one share sheet, and closing it is no error', async (count) => {
  await shareFiles(Array(count).fill(capture()), 'image/jpeg');
  expect(phone.shared).toHaveLength(count);
});
