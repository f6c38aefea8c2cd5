import { getConditions, onConditions, setConditions } from '../conditions';

const nothing = async () => {};

function listen(type, listener) {
  document.addEventListener(type, listener);
  return () => document.removeEventListener(type, listener);
}

function watchForeground(onChange) {
  const report = () => onChange(document.visibilityState === 'visible');
  report();
  const stops = [
    listen('visibilitychange', report),
    // On a phone, the user would have left the app to change these.
    onConditions(
      (changes) =>
        ['permissions', 'diskFull', 'storage'].some((name) => name in changes) && report(),
    ),
  ];
  return () => stops.forEach((stop) => stop());
}

function watchDisplay(onChange) {
  const observer = new ResizeObserver(([{ contentRect }]) => {
    const { width, height } = contentRect;
    onChange({ portrait: height >= width, large: Math.min(width, height) >= 600 });
  });
  observer.observe(document.getElementById('root'));
  return () => observer.disconnect();
}

export default {
  app: {
    hideSplash: nothing,
    watchForeground,
    interceptBack: (onBack) => listen('keyup', ({ key }) => key === 'Escape' && onBack()),
  },
  display: { watch: watchDisplay, lockPortrait: nothing, unlock: nothing },
  locale: {
    read() {
      const locales = navigator.languages.map((tag) => tag.split(/[-@]/));
      return { languages: locales.map(([language]) => language), region: locales[0][1] };
    },
    utcOffsetMin: (at) => 0 - new Date(at).getTimezoneOffset(),
  },
  permissions: {
    read: async () => getConditions().permissions,
    async request(name) {
      if (getConditions().permissions[name] !== 'ask') return;
      setConditions({ permissions: { [name]: 'granted' } });
    },
    openSettings: async () => window.alert('A phone opens the system’s settings here.'),
  },
  confirm: async ({ title, message }) => window.confirm(`${title}\n\n${message}`),
  copyText: (text) => navigator.clipboard.writeText(text),
  hapticTick: nothing,
  openMap: async ({ lat, lng }) => window.alert(`A phone opens its maps app at ${lat}, ${lng}.`),
};
