import pTimeout from 'p-timeout';
import { useEffect, useSyncExternalStore } from 'react';
import { StyleSheet, Text } from 'react-native';
import { answerOf, getConditions, onConditions } from './conditions';

const ADDRESSES = {
  en: { street: '110 Sejong-daero, Jung-gu, Seoul', area: 'Jung-gu, Seoul' },
  ko: { street: '서울특별시 중구 세종대로 110', area: '서울특별시 중구' },
};

async function overNetwork(name) {
  if (!getConditions().online) throw new Error('Offline');
  return answerOf(name);
}

async function reverseGeocode(lat, lng, language, { areaOnly }) {
  return (await overNetwork('address')) ?? ADDRESSES[language][areaOnly ? 'area' : 'street'];
}

const getWeather = () => pTimeout(overNetwork('weather'), { milliseconds: 5000 });

function AdBanner({ consent, onLoad, onFail }) {
  const shows = useSyncExternalStore(onConditions, getConditions).ad === 'show';
  useEffect(() => {
    if (shows) onLoad();
    else onFail();
  }, [shows, onLoad, onFail]);

  if (!shows) return null;
  return (
    <Text style={styles.ad}>{consent ? 'Personalised ad placeholder' : 'Ad placeholder'}</Text>
  );
}

const styles = StyleSheet.create({
  ad: { lineHeight: 50, textAlign: 'center', color: '#1C1A17', backgroundColor: '#D9D5CE' },
});

/** The three services that are faked on a phone as well as in a browser. */
export default { AdBanner, reverseGeocode, getWeather };
