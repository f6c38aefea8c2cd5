import { useDispatch, useSelector } from 'react-redux';
import FORMATS from '../../exports';
import useT from '../../hooks/useT';
import { CHOICES, TEXT_LIMIT } from '../../models/settings';
import { selectSettings, settingsChanged } from '../../store/settings';
import Card from '../Card';
import Choice from '../Choice';
import RadioRow from '../RadioRow';
import TextField from '../TextField';

const DETAILS = {
  exportTitle: 'exports.heading',
  exportCompany: 'exports.company',
  exportAuthor: 'exports.author',
};

/** The format and what goes on its pages. These are settings, so they are there next time. */
export default function ExportOptions({ format }) {
  const t = useT();
  const dispatch = useDispatch();
  const settings = useSelector(selectSettings);
  const change = (name) => (value) => dispatch(settingsChanged({ [name]: value }));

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
      {format.hasDetails &&
        Object.entries(DETAILS).map(([name, label]) => (
          <TextField
            key={name}
            label={t(label)}
            placeholder={name === 'exportTitle' ? t(`exports.${format.key}.title`) : undefined}
            limit={TEXT_LIMIT}
            value={settings[name]}
            onChange={change(name)}
          />
        ))}
    </>
  );
}
