import * as Print from 'expo-print';
import { pass } from '../../__tests__/support/launchStore';
import { never, phone } from '../../__tests__/support/phone';
import {
  LEDGER,
  MARKUP,
  REPORT,
  printed,
  runExport,
  savedPhoto,
  several,
} from '../../__tests__/support/runExport';

const photosByPage = (html) =>
  html
    .split('class="page"')
    .slice(1)
    .map((page) => page.split('<img').length - 1);

describe.each([REPORT, LEDGER])('the $key PDF', (format) => {
  test('markup that the user typed stays text', async () => {
    const photo = savedPhoto({
      template: 'pro',
      caption: MARKUP,
      board: { '<script>': MARKUP },
      settings: { customText: MARKUP },
    });
    const settings = { [format.titleSetting]: MARKUP, exportCompany: MARKUP, exportAuthor: MARKUP };
    const html = await printed(format, [photo], { project: MARKUP, settings });

    expect(html).not.toContain('<script');
    expect(html).toContain('&lt;script&gt;&quot;a&quot; &amp; b');
  });

  test('photos come oldest first', async () => {
    expect((await printed(format, several(3).reverse())).match(/No\. \d/g)).toEqual([
      'No. 1',
      'No. 2',
      'No. 3',
    ]);
  });
});

describe('the report', () => {
  test.each([
    [1, [1, 1, 1, 1, 1]],
    [2, [2, 2, 1]],
    [4, [4, 1]],
  ])('at %d a page, five photos are laid out as %j', async (photosPerPage, pages) => {
    expect(
      photosByPage(await printed(REPORT, several(5), { settings: { photosPerPage } })),
    ).toEqual(pages);
  });

  test('a row with a very long text gets a page to itself', async () => {
    const photos = [...several(2), savedPhoto({ caption: '가'.repeat(500) }), ...several(3)];
    expect(photosByPage(await printed(REPORT, photos, { settings: { photosPerPage: 4 } }))).toEqual(
      [2, 2, 2],
    );
  });

  test('300 detailed photos with the longest texts fit in Android’s WebView', async () => {
    const text = '가'.repeat(60);
    const board = Object.fromEntries(
      [...'가나다라마바'].map((letter) => [letter.repeat(20), text]),
    );
    const longest = {
      template: 'pro',
      board,
      caption: '가'.repeat(500),
      settings: { customText: text },
    };
    const { bytes } = await runExport(
      REPORT,
      Array.from({ length: 300 }, () => savedPhoto(longest)),
    );
    expect(bytes.length).toBeLessThan(15e6);
  });

  test('a caption’s lines are kept apart', async () => {
    expect(await printed(REPORT, [savedPhoto({ caption: 'Cracks: 2\n3 bolts' })])).toContain(
      'Cracks: 2 / 3 bolts',
    );
  });

  test('a moved photo’s number names the project that gave it', async () => {
    expect(await printed(REPORT, [{ ...savedPhoto(), projectId: null }])).toContain(
      'No. 1 (Riverside Tower)',
    );
  });

  test('Cancel ends the export while the phone is still printing', async () => {
    jest.spyOn(Print, 'printToFileAsync').mockImplementationOnce(never);
    const onProgress = (controller) => setTimeout(() => controller.abort(), 100);
    const ended = jest.fn();
    runExport(REPORT, several(1), { onProgress }).then(ended);
    for (let step = 0; step < 10; step += 1) await pass(100);
    expect(ended).toHaveBeenCalled();
  });
});

test.each(
  [
    [REPORT, 'KR', '595x842'],
    [REPORT, 'US', '612x792'],
    [LEDGER, 'US', '595x842'],
  ].map(([format, region, paper]) => ({ format, region, paper })),
)('the $format.key in $region is $paper', async ({ format, region, paper }) => {
  phone.locales[0].regionCode = region;
  expect((await printed(format, several(1))).split('\n')[0]).toBe(paper);
});

describe('the ledger', () => {
  test('its boxes are filled from the board', async () => {
    const board = {
      공사명: '평촌 신축공사',
      '공 종': '철근',
      Location: '3층',
      내용: '배근 검측',
      감리: '입회',
    };
    const html = await printed(LEDGER, [savedPhoto({ board })], { settings: { language: 'ko' } });
    const boxes = [...html.matchAll(/<th>(.*?)<\/th><td.*?>(.*?)<\/td>/g)].map((box) =>
      box.slice(1),
    );

    expect(Object.fromEntries(boxes)).toEqual({
      공사명: '평촌 신축공사',
      공종: '철근',
      위치: '3층',
      내용: '배근 검측',
      일자: '2027-01-07',
      비고: 'No. 1 · 감리: 입회',
    });
  });

  test('a page never mixes two 공사명', async () => {
    const photos = ['A', 'B', 'A', 'A'].map((name) => savedPhoto({ board: { 공사명: name } }));
    expect(photosByPage(await printed(LEDGER, photos))).toEqual([2, 1, 1]);
  });
});
