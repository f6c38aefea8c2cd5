import { useSelector } from 'react-redux';
import useT from '../../hooks/useT';
import { selectProject } from '../../store/projects';
import Card from '../Card';
import Row from '../Row';

/** The project that a photo is in now, and the board as it was printed. */
export default function ProjectInfo({ photo: { projectId, number, board } }) {
  const t = useT();
  const project = useSelector((state) => selectProject(state, projectId));
  if (!project && !board) return null;

  return (
    <Card>
      <Row
        icon="folder-outline"
        title={t('projects.project')}
        subtitle={project?.name ?? t('projects.none')}
        note={!board && number && t('board.number', { number })}
      />
      {board && (
        <Row
          icon="grid-outline"
          title={[t('board.title'), board.number, board.phase].filter(Boolean).join(' · ')}
          subtitle={board.rows.map(({ label, value }) => `${label}: ${value}`).join('\n')}
        />
      )}
    </Card>
  );
}
