import escape from 'lodash/escape';
import { unparse } from 'papaparse';

// Papa Parse's own pattern misses a formula that has a line break in it.
const FORMULA = /^[=+\-@\t\r]/;
// Without it, Excel reads the file in the system's code page and garbles Korean.
const BYTE_ORDER_MARK = '\ufeff';

const located = (table) => table.filter(({ latitude }) => latitude !== null);

export function toCsv(table) {
  return `${BYTE_ORDER_MARK}${unparse(table, { escapeFormulae: FORMULA })}\r\n`;
}

export function toGeoJson(table) {
  const features = located(table).map(({ latitude, longitude, ...properties }) => ({
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [longitude, latitude] },
    properties,
  }));
  return JSON.stringify({ type: 'FeatureCollection', features }, null, 2);
}

function placemark({ latitude, longitude, ...columns }) {
  const facts = Object.entries(columns)
    .filter(([, value]) => value !== '' && value !== null)
    .map(([name, value]) => escape(`${name}: ${value}`));
  // Map viewers show a description as HTML, so its text is escaped for that and again for XML.
  const description = [`<img src="${columns.file}" width="400">`, ...facts].join('<br>');
  return `
    <Placemark>
      <name>${columns.taken}</name>
      <description>${escape(description)}</description>
      <Point><coordinates>${longitude},${latitude}</coordinates></Point>
    </Placemark>`;
}

export function toKml(table) {
  return `<?xml version="1.0" encoding="UTF-8"?>
<kml xmlns="http://www.opengis.net/kml/2.2">
  <Document>
    <name>Nalmark</name>${located(table).map(placemark).join('')}
  </Document>
</kml>
`;
}
