import { useDispatch, useSelector } from 'react-redux';
import Card from '../components/Card';
import Page from '../components/Page';
import Row from '../components/Row';
import SwitchRow from '../components/SwitchRow';
import useT from '../hooks/useT';
import { settingsChanged } from '../store/settings';

const TOPICS = {
  phone: 'phone-portrait-outline',
  weather: 'partly-sunny-outline',
  address: 'location-outline',
  ads: 'megaphone-outline',
};

export default function PrivacyScreen() {
  const t = useT();
  const dispatch = useDispatch();
  const adConsent = useSelector((state) => state.settings.adConsent);

  return (
    <Page>
      <Card>
        {Object.entries(TOPICS).map(([topic, icon]) => (
          <Row
            key={topic}
            icon={icon}
            title={t(`privacy.${topic}.title`)}
            subtitle={t(`privacy.${topic}.body`)}
          />
        ))}
      </Card>
      <Card>
        <SwitchRow
          title={t('privacy.consent')}
          subtitle={t('privacy.consentHint')}
          value={adConsent}
          onToggle={() => dispatch(settingsChanged({ adConsent: !adConsent }))}
        />
      </Card>
    </Page>
  );
}
