const TIMEOUT_MS = 5000;

/** Makes `getWeather(lat, lng)`, which resolves to `{ code, tempC }` from Open-Meteo or throws. */
export default function createWeatherClient(origin) {
  return async function getWeather(lat, lng) {
    // Two decimals are about a kilometre: enough for weather, and no front door.
    const place = `latitude=${lat.toFixed(2)}&longitude=${lng.toFixed(2)}`;
    const url = `${origin}/v1/forecast?${place}&current=temperature_2m,weather_code`;

    const response = await fetch(url, { signal: AbortSignal.timeout(TIMEOUT_MS) });
    if (!response.ok) throw new Error(`Open-Meteo answered ${response.status}`);

    const { current } = await response.json();
    if (!Number.isFinite(current?.temperature_2m) || !Number.isFinite(current.weather_code)) {
      throw new Error('Open-Meteo has no current weather here');
    }
    return { code: String(current.weather_code), tempC: current.temperature_2m };
  };
}
