import chunk from 'lodash/chunk';
import range from 'lodash/range';
import unionBy from 'lodash/unionBy';
import { v4 as uuid } from 'uuid';
import { PAGE_SIZE } from '../../models/photo';
import { PAGE_PREFIX, suffixesOf } from '../../store/database';
import samplePhoto, { SAMPLE_PROJECTS } from '../samplePhotos';
import { putBlob, storage } from './disk';
import { addSampleAssets } from './library';
import drawScene from './scene';

function drawCloseUp(index) {
  const size = index % 4 === 1 ? { width: 900, height: 1200 } : { width: 1200, height: 900 };
  const side = 320 + (index % 3) * 130;
  const [x, y] = [(index * 0.37) % 1, 0.25 + ((index * 0.29) % 0.75)].map(
    (part) => part * (1000 - side),
  );
  return drawScene({ ...size, viewBox: `${x} ${y} ${side} ${side}` });
}

async function storeImage(blob) {
  const { width, height } = await createImageBitmap(blob);
  return {
    uri: await putBlob(`sample://${uuid()}`, blob),
    file: { width, height, bytes: blob.size },
  };
}

/** Adds records that share a dozen small images, or the JPEGs at `imageUrls`. */
export default async function addSamplePhotos(
  count,
  { perDay = count < 200 ? 8 : 200, imageUrls } = {},
) {
  const blobs =
    imageUrls?.map(async (url) => (await fetch(url)).blob()) ?? range(12).map(drawCloseUp);
  const images = await Promise.all(blobs.map(async (blob) => storeImage(await blob)));

  // The newest was taken at the last 17:30 in Seoul, so that each working day has one date.
  const now = new Date(Date.now() - 8.5 * 3600e3).setUTCHours(8, 30, 0, 0);
  const photos = range(count - 1, -1).map((number) => {
    const { uri, file } = images[number % images.length];
    const id = uuid();
    return samplePhoto(number, { id, assetId: `${uri}#${id}`, file, now, perDay, count });
  });

  let page = Math.max(0, ...suffixesOf(await storage.keys(), PAGE_PREFIX));
  for (const records of chunk(photos, PAGE_SIZE)) {
    page += 1;
    await storage.set(PAGE_PREFIX + page, JSON.stringify(records));
  }
  await addSampleAssets(photos);

  const projects = JSON.parse((await storage.get('projects')) ?? '{"list":[],"activeId":null}');
  const samples = SAMPLE_PROJECTS.map((each) => ({
    ...each,
    nextNumber: Math.ceil(count / 3) + 1,
  }));
  projects.list = unionBy(projects.list, samples, 'id');
  await storage.set('projects', JSON.stringify(projects));
}
