import composeStamp from '../fields/composeStamp';
import { translatorFor } from '../locales';
import { createPhoto } from '../models/photo';
import { PHASES, createProject, filingUnder, startingRows } from '../models/project';
import { DEFAULT_SETTINGS } from '../models/settings';
import { PRESETS, switchOn } from '../models/templates';
import { DAY, MINUTE } from '../utils/time';

const SITES = [
  {
    language: 'en',
    fix: { lat: 37.5665, lng: 126.978, altitudeM: 38 },
    address: (number) => `${number} Sejong-daero, Jung-gu, Seoul`,
    notes: ['Level 3 slab, before pour', 'Rebar spacing', 'East façade', 'Crane base', ''],
  },
  {
    language: 'ko',
    fix: { lat: 37.3943, lng: 126.9568, altitudeM: 41 },
    address: (number) => `경기도 안양시 동안구 시민대로 ${number}`,
    notes: ['3층 슬래브 타설 전', '철근 배근 검측', '거푸집 해체', '옥상 방수', ''],
  },
  {
    language: 'en',
    fix: { lat: 35.1028, lng: 129.0403, altitudeM: 4 },
    address: (number) => `${number} Chungjang-daero, Jung-gu, Busan`,
    notes: ['Pallet 14, corner crushed', 'Dock door 2', 'Seal intact', 'Meter box', ''],
  },
];
const TEMPLATES = ['pro', 'standard', 'pro', 'minimal'];

const CAPTIONS = ['', 'Spacing checked at 200 mm centres.', '', '', '피복 두께 40 mm 확인', '', ''];

/** A project whose rows have these recent values, the first of each on the board. */
function sampleProject(id, language, values) {
  const rows = startingRows('construction', translatorFor(language));
  return {
    ...createProject(id),
    name: values[0][0],
    rows: rows.map((row, index) => ({ ...row, value: values[index][0], recent: values[index] })),
  };
}

/** The projects of the first two sites. */
export const SAMPLE_PROJECTS = [
  sampleProject('sample-1', 'en', [
    ['Riverside Tower'],
    ['Rebar', 'Formwork', 'Concrete'],
    ['Level 3, grid C4', 'Level 4, core'],
    ['Spacing check', 'Slab pour'],
  ]),
  sampleProject('sample-2', 'ko', [
    ['평촌 복합센터 신축공사'],
    ['철근', '거푸집', '방수'],
    ['101동 3층', '지하 1층'],
    ['배근 검측', '타설 준비'],
  ]),
];

function sampleFiling(project, number, count) {
  const round = Math.floor(number / SITES.length);
  return filingUnder({
    ...project,
    nextNumber: Math.ceil(count / SITES.length) - round,
    phase: PHASES[round % 4] ?? null,
    rows: project.rows.map((row) => ({ ...row, value: row.recent[round % row.recent.length] })),
  });
}

/** A varied record, made by the app's own code. Number 0 is the newest. */
export default function samplePhoto(number, { id, assetId, file, now, perDay, count }) {
  const project = SAMPLE_PROJECTS[number % SITES.length];
  const site = SITES[number % SITES.length];
  const template = TEMPLATES[number % TEMPLATES.length];
  const at = now - Math.floor(number / perDay) * DAY - (number % perDay) * 2.1 * MINUTE;
  const drift = (number % 97) / 1e5;

  const shot = {
    id,
    assetId,
    file,
    filing: project && sampleFiling(project, number, count),
    camera: 'rear',
    orientation: file.width > file.height ? 90 : 0,
    settings: {
      ...DEFAULT_SETTINGS,
      template,
      fields: switchOn(PRESETS[template]),
      language: site.language,
      customText: site.notes[number % site.notes.length],
    },
    readings: {
      at,
      utcOffsetMin: 540,
      fix: { ...site.fix, lat: site.fix.lat + drift, accuracyM: 4 + (number % 9), at },
      address: { text: site.address(100 + (number % 41)), near: number % 11 === 10 },
      headingDeg: template === 'pro' ? (number * 47) % 360 : null,
      weather: template === 'pro' ? { code: String(number % 3), tempC: 3 } : null,
    },
  };
  return { ...createPhoto(shot, composeStamp(shot)), caption: CAPTIONS[number % CAPTIONS.length] };
}
