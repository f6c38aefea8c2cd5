import { render, screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { Alert, BackHandler, Linking } from 'react-native';
import { emit, isIos, phone, setScreen } from '../../__tests__/support/phone';
import services from '..';

const {
  AdBanner,
  DatePicker,
  app,
  confirm,
  copyText,
  display,
  locale,
  openMap,
  watchMotion,
  watchOnline,
} = services;

test.each([
  ['Asia/Seoul', '2027-01-07T05:32:05Z', 540],
  ['Europe/London', '2027-01-07T00:10:00Z', 0],
  ['Europe/London', '2027-07-07T05:32:05Z', 60],
  ['America/St_Johns', '2027-01-01T01:00:59Z', -210],
])('after a move to %s, the offset at %s is %d', (timeZone, time, offset) => {
  phone.timeZone = timeZone;
  expect(locale.utcOffsetMin(Date.parse(time))).toBe(offset);
});

test('the system’s languages are listed best first', () => {
  phone.locales = [{ languageCode: 'de', regionCode: 'AT' }, { languageCode: 'ko' }];
  expect(locale.read()).toEqual({ languages: ['de', 'ko'], region: 'AT' });
});

test('lying face up is z = +1 on both platforms', () => {
  const onSample = jest.fn();
  watchMotion(onSample);
  emit('acceleration', { x: 0, y: 0, z: 1 });
  emit('magneticField', { x: 0, y: 30, z: -40 });
  expect(onSample.mock.calls[0][0].acceleration.z).toBe(1);
});

test('the network’s state is reported at first and on each change', async () => {
  const onChange = jest.fn();
  watchOnline(onChange);
  await jest.advanceTimersByTimeAsync(0);
  emit('network', { isConnected: false });
  expect(onChange.mock.calls).toEqual([[true], [false]]);
});

test('opening a foldable reports a large display', () => {
  const onChange = jest.fn();
  const stop = display.watch(onChange);
  setScreen(841, 701);
  stop();
  expect(onChange).toHaveBeenLastCalledWith({ portrait: false, large: true });
});

test('a tablet that is upside down counts as portrait only on Android', () => {
  const onChange = jest.fn();
  setScreen(820, 1180);
  const stop = display.watch(onChange);
  emit('orientation', { orientationInfo: { orientation: 2 } });
  stop();
  expect(onChange).toHaveBeenLastCalledWith({ portrait: !isIos, large: true });
});

test('an intercepted back button does not also leave the screen', () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const onBack = jest.fn();
  app.interceptBack(onBack);
  const handled = addListener.mock.calls[0][1]();
  expect([handled, onBack.mock.calls.length]).toEqual([true, 1]);
});

test.each([
  ['going ahead', (buttons) => buttons[1].onPress(), true],
  ['Cancel', (buttons) => buttons[0].onPress(), false],
  ['a tap outside the dialog', (buttons, options) => options.onDismiss(), false],
])('a question answered by %s resolves', async (_, answer, result) => {
  jest.spyOn(Alert, 'alert').mockImplementation((title, message, ...rest) => answer(...rest));
  expect(await confirm({ title: 'Delete?' })).toBe(result);
});

test('a place opens in the platform’s maps app', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL');
  await openMap({ lat: -33.8688, lng: 151.2093 });
  const place = '-33.868800,151.209300';
  expect(openUrl).toHaveBeenCalledWith(
    isIos ? `maps://?ll=${place}&q=${place}` : `geo:${place}?q=${place}`,
  );
});

test('a day picked in the system’s calendar comes back as that day', () => {
  const onPick = jest.fn();
  render(<DatePicker day="2027-01-07" onPick={onPick} />);
  const { value, onValueChange } = screen.root.props;
  onValueChange({}, new Date(value.getTime() + 2 * 86_400_000));
  expect(onPick).toHaveBeenCalledWith('2027-01-09');
});

test('text is copied to the clipboard', async () => {
  await copyText('세종대로 110');
  expect(Clipboard.setStringAsync).toHaveBeenCalledWith('세종대로 110');
});

test('with no vendor, the ad banner reports failure and draws nothing', () => {
  const onFail = jest.fn();
  render(<AdBanner consent onFail={onFail} />);
  expect([onFail.mock.calls.length, screen.toJSON()]).toEqual([1, null]);
});
