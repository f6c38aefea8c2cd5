import { useDispatch, useSelector } from 'react-redux';
import FORMATS from '../../exports';
import useT from '../../hooks/useT';
import { CHOICES, TEXT_LIMIT } from '../../models/settings';
import { selectSettings, settingsChanged } from '../../store/settings';
import Card from '../Card';
import Choice from '../Choice';
import RadioRow from '../RadioRow';
import TextField from '../TextField';

/** The format and what goes on its pages. These are settings, so they are there next time. */
export default function ExportOptions({ format }) {
  const t = useT();
  const dispatch = useDispatch();
  const settings = useSelector(selectSettings);
  const change = (name) => (value) => dispatch(settingsChanged({ [name]: value }));

  const textSetting = (name) => ({
    limit: TEXT_LIMIT,
    value: settings[name],
    onChange: change(name),
  });

  return (
    <>
      <Card title={t('exports.format')} role="radiogroup" aria-label={t('exports.format')}>
        {FORMATS.map(({ key, icon }) => (
          <RadioRow
            key={key}
            icon={icon}
            title={t(`exports.${key}.name`)}
            subtitle={t(`exports.${key}.summary`)}
            selected={key === format.key}
            onPress={() => change('exportFormat')(key)}
          />
        ))}
      </Card>
      {format.hasLayouts && (
        <Card>
          <Choice
            label={t('exports.photosPerPage')}
            options={CHOICES.photosPerPage.map((value) => ({ value, label: String(value) }))}
            value={settings.photosPerPage}
            onChange={change('photosPerPage')}
          />
        </Card>
      )}
      {format.titleSetting && (
        <>
          <TextField
            label={t('exports.heading')}
            placeholder={t(`exports.${format.key}.title`)}
            {...textSetting(format.titleSetting)}
          />
          <TextField label={t('exports.company')} {...textSetting('exportCompany')} />
          <TextField label={t('exports.author')} {...textSetting('exportAuthor')} />
        </>
      )}
    </>
  );
}
