import 'expo-dev-client';
import { registerRootComponent } from 'expo';
import App from './App';
import services from './services';

services.app.keepSplash();
registerRootComponent(() => <App services={services} />);
