import AdBanner from './AdBanner';
import * as app from './app';
import CameraView from './CameraView';
import copyText from './clipboard';
import confirm from './confirm';
import DatePicker from './DatePicker';
import * as display from './display';
import * as files from './files';
import reverseGeocode from './geocoder';
import hapticTick from './haptics';
import * as images from './images';
import * as library from './library';
import * as locale from './locale';
import * as location from './location';
import openMap from './maps';
import watchMotion from './motion';
import watchOnline from './network';
import * as permissions from './permissions';
import printPdf from './print';
import shareFiles from './share';
import takeSnapshot from './snapshot';
import * as storage from './storage';
import createWeatherClient from './weather';

/** Everything that the app asks of the phone, in the app's own terms. */
export default {
  AdBanner,
  CameraView,
  DatePicker,
  app,
  confirm,
  copyText,
  display,
  files,
  getWeather: createWeatherClient('https://api.open-meteo.com'),
  hapticTick,
  images,
  library,
  locale,
  location,
  openMap,
  permissions,
  printPdf,
  reverseGeocode,
  shareFiles,
  storage,
  takeSnapshot,
  watchMotion,
  watchOnline,
};
