import { phone } from '../__tests__/support/phone';

export const getLocales = () => phone.locales;
export const getCalendars = () => [{ timeZone: phone.timeZone }];
