import { createSelector, createSlice } from '@reduxjs/toolkit';
import { LANGUAGES } from '../locales';
import { DEFAULT_SETTINGS } from '../models/settings';
import { PRESETS, switchOn } from '../models/templates';

const slice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged(state, { payload }) {
      Object.assign(state, payload);
    },
    templateChosen(state, { payload: template }) {
      state.template = template;
      if (template in PRESETS) state.fields = switchOn(PRESETS[template]);
    },
    fieldToggled(state, { payload: key }) {
      state.fields[key] = !state.fields[key];
      state.template = 'custom';
    },
  },
});

export const { settingsChanged, templateChosen, fieldToggled } = slice.actions;
export default slice.reducer;

export const selectSettings = (state) => state.settings;

export function selectLanguage({ settings, device }) {
  if (settings.language !== 'system') return settings.language;
  return device.locale.languages.find((language) => LANGUAGES.includes(language)) ?? 'en';
}

/** The settings as a stamp takes them, with "system" resolved to a language. */
export const selectStampSettings = createSelector(
  [selectSettings, selectLanguage],
  (settings, language) => ({ ...settings, language }),
);
