import address from './address';
import altitude from './altitude';
import compass from './compass';
import customText from './customText';
import date from './date';
import latlng from './latlng';
import time from './time';
import weather from './weather';

/**
 * Every stamp field, in printing order. Fields with the same `row` share a line, and
 * `text(readings, settings, t)` gives null when the field has nothing true to say.
 */
export default [date, time, address, latlng, altitude, compass, weather, customText];
