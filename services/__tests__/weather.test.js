import { once } from 'node:events';
import http from 'node:http';
import { runInThisContext } from 'node:vm';
import createWeatherClient from '../weather';

const OVERCAST = { current: { time: '2027-01-07T05:30', temperature_2m: 3.4, weather_code: 3 } };

let server;
let getWeather;
let respond;
let requestedUrl;

function answerWith(status, body) {
  respond = (response) =>
    response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
}

beforeEach(async () => {
  jest.useRealTimers();
  // Expo's fetch needs its native module, so Node's own stands in.
  Object.assign(global, runInThisContext('({ fetch, AbortSignal })'));
  server = http.createServer((request, response) => {
    requestedUrl = request.url;
    respond(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  getWeather = createWeatherClient(`http://127.0.0.1:${server.address().port}`);
});

afterEach(() => server.close().closeAllConnections());

test('the current code and temperature are read', async () => {
  answerWith(200, OVERCAST);
  expect(await getWeather(37.5665, 126.978)).toEqual({ code: '3', tempC: 3.4 });
});

test('the position is sent with dots and only two decimals', async () => {
  answerWith(200, OVERCAST);
  await getWeather(46.52041, 11.35487);
  expect(requestedUrl).toBe(
    '/v1/forecast?latitude=46.52&longitude=11.35&current=temperature_2m,weather_code',
  );
});

test('a clear sky at 0 °C is weather too', async () => {
  answerWith(200, { current: { temperature_2m: 0, weather_code: 0 } });
  expect(await getWeather(0, 0)).toEqual({ code: '0', tempC: 0 });
});

test.each([
  [400, { error: true, reason: 'Latitude must be in range' }, 'answered 400'],
  [429, { error: true, reason: 'Too many requests' }, 'answered 429'],
  [200, { current: { temperature_2m: null, weather_code: 3 } }, 'no current weather'],
  [200, { current: { temperature_2m: 3.4, weather_code: null } }, 'no current weather'],
  [200, '<html>Sign in to the site Wi-Fi</html>', 'JSON'],
])('status %d with %j throws', async (status, body, message) => {
  answerWith(status, body);
  await expect(getWeather(0, 0)).rejects.toMatchObject({
    message: expect.stringContaining(message),
  });
});

test('a server that never answers is given up on after 5 s', async () => {
  respond = () => {};
  const shortTimeout = AbortSignal.timeout(50);
  const timeout = jest.spyOn(AbortSignal, 'timeout').mockReturnValue(shortTimeout);

  await expect(getWeather(0, 0)).rejects.toMatchObject({ name: 'TimeoutError' });
  expect(timeout).toHaveBeenCalledWith(5000);
  timeout.mockRestore();
});
