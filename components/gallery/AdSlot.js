import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useServices } from '../../contexts/ServicesContext';

/** Takes up room only while an ad is showing. */
export default function AdSlot() {
  const { AdBanner } = useServices();
  const consent = useSelector((state) => state.settings.adConsent);
  const [loaded, setLoaded] = useState(false);
  const onLoad = useCallback(() => setLoaded(true), []);
  const onFail = useCallback(() => setLoaded(false), []);

  return (
    <View testID="ad-slot" aria-hidden={!loaded} style={!loaded && styles.collapsed}>
      <AdBanner consent={consent} onLoad={onLoad} onFail={onFail} />
    </View>
  );
}

const styles = StyleSheet.create({
  collapsed: { height: 0, overflow: 'hidden' },
});
