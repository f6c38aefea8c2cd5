import { useDispatch, useSelector } from 'react-redux';
import FIELDS from '../../fields';
import useLiveReadings from '../../hooks/useLiveReadings';
import useT from '../../hooks/useT';
import { TEXT_LIMIT } from '../../models/settings';
import { TEMPLATES } from '../../models/templates';
import {
  fieldToggled,
  selectSettings,
  selectStampSettings,
  settingsChanged,
  templateChosen,
} from '../../store/settings';
import Card from '../Card';
import RadioRow from '../RadioRow';
import SwitchRow from '../SwitchRow';
import TextField from '../TextField';

function FieldSwitches({ camera }) {
  const t = useT();
  const dispatch = useDispatch();
  const settings = useSelector(selectStampSettings);
  const readings = useLiveReadings(camera);

  return (
    <Card title={t('templates.fields')}>
      {FIELDS.map(({ key, icon, text, credit }) => (
        <SwitchRow
          key={key}
          icon={icon}
          title={t(`fields.${key}`)}
          subtitle={text(readings, settings, t) ?? (settings.fields[key] && t('templates.noValue'))}
          note={credit && t(credit)}
          value={settings.fields[key]}
          onToggle={() => dispatch(fieldToggled(key))}
        />
      ))}
    </Card>
  );
}

/** What the template sheet holds. Every change applies at once. */
export default function TemplateEditor({ camera }) {
  const t = useT();
  const dispatch = useDispatch();
  const { template, fields, customText } = useSelector(selectSettings);

  return (
    <>
      <Card role="radiogroup" aria-label={t('templates.title')}>
        {TEMPLATES.map((name) => (
          <RadioRow
            key={name}
            title={t(`templates.names.${name}`)}
            subtitle={t(`templates.summaries.${name}`)}
            selected={name === template}
            onPress={() => dispatch(templateChosen(name))}
          />
        ))}
      </Card>
      <FieldSwitches camera={camera} />

      <TextField
        label={t('fields.customText')}
        placeholder={t('templates.textPlaceholder')}
        hint={customText && !fields.customText ? t('templates.textOff') : null}
        limit={TEXT_LIMIT}
        value={customText}
        onChange={(text) => dispatch(settingsChanged({ customText: text }))}
      />
    </>
  );
}
