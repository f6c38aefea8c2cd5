const { once } = require('node:events');
const http = require('node:http');
const path = require('node:path');
const serveHandler = require('serve-handler');
const which = require('which');

const PHONE = {
  viewport: { width: 390, height: 844 },
  deviceScaleFactor: 3,
  locale: 'en-GB',
  timezoneId: 'Asia/Seoul',
};

function launchOptions() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    ['chromium', 'chromium-browser', 'google-chrome']
      .map((name) => which.sync(name, { nothrow: true }))
      .find(Boolean);
  if (!executablePath) throw new Error('Put Chromium on PATH, or name it in CHROMIUM_PATH.');
  return { executablePath };
}

/** Serves the output of `npm run build:preview` on a free loopback port. */
async function servePreview() {
  const options = { public: path.join(__dirname, '../../dev/dist') };
  const server = http.createServer((request, response) => serveHandler(request, response, options));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close: () => server.close().closeAllConnections(),
  };
}

module.exports = { PHONE, launchOptions, servePreview };
