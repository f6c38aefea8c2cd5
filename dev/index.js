import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import App from '../App';
import fakes from './fakes';

function start(services) {
  const withFakes = { ...services, ...fakes };
  registerRootComponent(() => <App services={withFakes} />);
}

// `require`, because some of the phone's libraries throw on import in a browser.
if (Platform.OS === 'web') require('./browser').default().then(start);
else start(require('../services').default);
