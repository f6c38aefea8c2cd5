import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../components/AppText';
import Card from '../components/Card';
import Choice from '../components/Choice';
import Page from '../components/Page';
import Row from '../components/Row';
import SampleStamp from '../components/stamp/SampleStamp';
import { useServices } from '../contexts/ServicesContext';
import useT from '../hooks/useT';
import { CHOICES, DEFAULT_POSITION } from '../models/settings';
import { version } from '../package.json';
import { selectSystemLanguage } from '../store/device';
import { informed } from '../store/notices';
import { selectLanguage, settingsChanged } from '../store/settings';

function Setting({ name, hideLabel }) {
  const t = useT();
  const dispatch = useDispatch();
  return (
    <Choice
      label={t(`settings.labels.${name}`)}
      hideLabel={hideLabel}
      options={CHOICES[name].map((value) => ({ value, label: t(`settings.${name}.${value}`) }))}
      value={useSelector((state) => state.settings[name])}
      onChange={(value) => dispatch(settingsChanged({ [name]: value }))}
    />
  );
}

export default function SettingsScreen({ navigation }) {
  const t = useT();
  const dispatch = useDispatch();
  const { permissions } = useServices();
  const addressesDiffer = useSelector(
    (state) => selectLanguage(state) !== selectSystemLanguage(state),
  );

  function resetPosition() {
    dispatch(settingsChanged(DEFAULT_POSITION));
    dispatch(informed('notices.positionReset'));
  }

  return (
    <Page>
      <SampleStamp />
      <Card title={t('settings.stamp')}>
        <Setting name="textSize" />
        <Row
          icon="refresh"
          title={t('settings.resetPosition')}
          subtitle={t('settings.resetPositionHint')}
          onPress={resetPosition}
        />
      </Card>
      <Card title={t('settings.formats')}>
        <Setting name="dateFormat" />
        <Setting name="use24h" />
        <Setting name="coordFormat" />
        <Setting name="units" />
      </Card>
      <Card title={t('settings.labels.language')}>
        <Setting name="language" hideLabel />
        {addressesDiffer && (
          <Row
            icon="language"
            title={t('settings.addressLanguage')}
            subtitle={t('settings.addressLanguageHint')}
            mark="open-outline"
            onPress={() => permissions.openSettings()}
          />
        )}
      </Card>
      <Card title={t('settings.privacy')}>
        <Row
          icon="shield-checkmark-outline"
          title={t('privacy.title')}
          subtitle={t('settings.privacyHint')}
          mark="chevron-forward"
          onPress={() => navigation.navigate('Privacy')}
        />
      </Card>
      <AppText variant="caption" tone="secondary" style={styles.foot}>
        {`${t('settings.version', { version })}\n${t('common.weatherCredit')}`}
      </AppText>
    </Page>
  );
}

const styles = StyleSheet.create({
  foot: { textAlign: 'center' },
});
