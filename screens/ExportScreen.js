import { useSelector } from 'react-redux';
import Button from '../components/Button';
import ExportOptions from '../components/export/ExportOptions';
import ExportSummary from '../components/export/ExportSummary';
import Notice from '../components/Notice';
import Page from '../components/Page';
import ProgressBar from '../components/ProgressBar';
import Spinner from '../components/Spinner';
import TextButton from '../components/TextButton';
import FORMATS from '../exports';
import useExport from '../hooks/useExport';
import useExportPhotos from '../hooks/useExportPhotos';
import useT from '../hooks/useT';
import { exceededLimit } from '../store/createExport';

/** Exports the photos that `photoIds` or `projectId` names. */
export default function ExportScreen({ route }) {
  const t = useT();
  const { done, runs, start, cancel } = useExport();
  // An export may have failed because a photo went missing, so each is followed by a new look.
  const checked = useExportPhotos(route.params, runs);
  const formatKey = useSelector((state) => state.settings.exportFormat);

  const format = FORMATS.find(({ key }) => key === formatKey) ?? FORMATS[0];
  const photos = checked?.present ?? [];
  const limit = exceededLimit(format, photos);

  const create = (
    <>
      {limit && <Notice title={t(...limit)} subtitle={t('exports.limitHint')} />}
      <Button
        label={t('exports.create')}
        disabled={photos.length === 0 || limit !== null}
        onPress={() => start(format, photos)}
      />
    </>
  );
  const progress = (
    <>
      <ProgressBar
        label={t(done < photos.length ? 'exports.progress' : 'exports.finishing', {
          number: done + 1,
          total: photos.length,
        })}
        fraction={done / (photos.length + 1)}
      />
      <TextButton label={t('common.cancel')} onPress={cancel} />
    </>
  );

  return (
    <Page actions={done === null ? create : progress}>
      {checked ? <ExportSummary {...checked} projectId={route.params.projectId} /> : <Spinner />}
      <ExportOptions format={format} />
    </Page>
  );
}
