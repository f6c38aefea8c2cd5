import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../../contexts/ServicesContext';
import FIELDS from '../../fields';
import useT from '../../hooks/useT';
import { readingsOf } from '../../models/photo';
import { PRESETS, switchOn } from '../../models/templates';
import { informed, warned } from '../../store/notices';
import { selectSettings } from '../../store/settings';
import { formatLength, formatMegabytes } from '../../utils/units';
import Button from '../Button';
import Card from '../Card';
import IconButton from '../IconButton';
import Notice from '../Notice';
import Row from '../Row';
import ProjectInfo from './ProjectInfo';

/** Every value that was captured with a photo, whether or not its stamp prints it. */
export default function PhotoInfo({ photo }) {
  const t = useT();
  const dispatch = useDispatch();
  const { copyText, openMap } = useServices();
  // Pro is the template that says the most.
  const settings = {
    ...useSelector(selectSettings),
    template: 'pro',
    fields: switchOn(PRESETS.pro),
    customText: photo.customText ?? '',
  };

  async function copy(text) {
    await copyText(text);
    dispatch(informed('notices.copied'));
  }

  function fieldRow({ key, icon, text, credit, copyable }) {
    const value = text(readingsOf(photo), settings, t);
    if (!value) return null;
    const note = photo.fieldsShown.includes(key) ? credit : 'info.notPrinted';
    return (
      <Row
        key={key}
        icon={icon}
        title={t(`fields.${key}`)}
        subtitle={value}
        note={note && t(note)}
        control={
          copyable && (
            <IconButton
              icon="copy-outline"
              label={t(`info.copy.${key}`)}
              onPress={() => copy(value)}
            />
          )
        }
      />
    );
  }

  return (
    <>
      {photo.mocked && <Notice title={t('stamp.simulated')} subtitle={t('info.simulated')} />}
      <Card>{FIELDS.map(fieldRow)}</Card>
      {photo.lat != null && (
        <Button
          label={t('info.openMap')}
          onPress={() => openMap(photo).catch(() => dispatch(warned('notices.noMapsApp')))}
        />
      )}
      <ProjectInfo photo={photo} />
      <Card>
        {photo.accuracyM != null && !photo.coarse && (
          <Row
            icon="radio-button-on-outline"
            title={t('info.accuracy')}
            subtitle={`±${formatLength(photo.accuracyM, settings.units)}`}
          />
        )}
        <Row
          icon="options-outline"
          title={t('templates.title')}
          subtitle={t(`templates.names.${photo.template}`)}
        />
        {photo.camera && (
          <Row
            icon="camera-outline"
            title={t('info.camera')}
            subtitle={t(`info.${photo.camera}`)}
          />
        )}
        <Row
          icon="document-outline"
          title={t('info.file')}
          subtitle={photo.fileName}
          note={`${photo.width} × ${photo.height} · ${formatMegabytes(photo.bytes)}`}
        />
      </Card>
    </>
  );
}
