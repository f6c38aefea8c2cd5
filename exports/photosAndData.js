import { buf as crc32 } from 'crc-32';
import { Zip, strToU8 } from 'fflate';
import sumBy from 'lodash/sumBy';
import { toCsv, toGeoJson, toKml } from './parts/dataFiles';
import tableOf, { pathInZip } from './parts/table';

export default {
  key: 'archive',
  icon: 'archive-outline',
  extension: 'zip',
  mimeType: 'application/zip',
  maxPhotos: 2000,
  // Past 4 GB a ZIP needs ZIP64, which not every reader has.
  maxBytes: 3.5e9,
  bytesFor: (photos) => sumBy(photos, 'bytes'),

  write({ entries }, { readPhoto, stream }) {
    return stream(async (append) => {
      // Stored entries reach this callback at once, so a failed write throws out of `add`.
      const zip = new Zip((error, bytes) => {
        if (error) throw error;
        append(bytes);
      });
      function add(filename, bytes) {
        // The checksum is nearly all of the work, and fflate's own takes twice as long with no JIT.
        const file = { filename, compression: 0, size: bytes.length, crc: crc32(bytes) };
        zip.add(file);
        file.ondata(null, bytes, true);
      }

      const table = tableOf(entries);
      add('photos.csv', strToU8(toCsv(table)));
      add('photos.geojson', strToU8(toGeoJson(table)));
      add('photos.kml', strToU8(toKml(table)));
      for (const entry of entries) add(pathInZip(entry), await readPhoto(entry));
      zip.end();
    });
  },
};
