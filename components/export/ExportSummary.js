import { useSelector } from 'react-redux';
import { dayRange } from '../../exports/parts/summary';
import useT from '../../hooks/useT';
import { formatDay } from '../../locales';
import { selectHasUnreadable } from '../../store/photos';
import { selectProjects } from '../../store/projects';
import { selectLanguage } from '../../store/settings';
import { selectQueue } from '../../store/shots';
import Card from '../Card';
import PhotoList from '../gallery/PhotoList';
import Notice from '../Notice';
import Row from '../Row';

/** What an export will hold, and everything that it will lack. */
export default function ExportSummary({ present, absent, projectId }) {
  const t = useT();
  const language = useSelector(selectLanguage);
  const projects = useSelector(selectProjects);
  const unreadable = useSelector(selectHasUnreadable);
  const unsaved = useSelector(selectQueue).filter(
    ({ filing }) => filing && filing.projectId === projectId,
  ).length;

  const projectIds = new Set([projectId, ...present.map((photo) => photo.projectId)]);
  const names = projects.filter(({ id }) => projectIds.has(id)).map(({ name }) => name);
  const days = present.length > 0 ? dayRange(present) : [];

  return (
    <>
      <Card>
        <Row
          icon="images-outline"
          title={t('common.photoCount', { count: present.length })}
          subtitle={[
            days.map((day) => formatDay(day, language)).join(' – '),
            names.join(', ') || t('projects.none'),
          ]
            .join('\n')
            .trim()}
        />
      </Card>
      {unsaved > 0 && (
        <Notice title={t('queue.waiting', { count: unsaved })} subtitle={t('exports.leftOut')} />
      )}
      {projectId && unreadable && (
        <Notice title={t('gallery.unreadable')} subtitle={t('exports.leftOut')} />
      )}
      {absent.length > 0 && (
        <>
          <Notice
            title={t('exports.missing', { count: absent.length })}
            subtitle={t('exports.leftOut')}
          />
          <PhotoList photos={absent} />
        </>
      )}
    </>
  );
}
