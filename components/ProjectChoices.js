import { useSelector } from 'react-redux';
import useT from '../hooks/useT';
import { selectProjects } from '../store/projects';
import Card from './Card';
import RadioRow from './RadioRow';

/** One radio for each project, after the `leading` choices, which are `{ id, name }` too. */
export default function ProjectChoices({ title, leading, value, onChange }) {
  const t = useT();
  const projects = useSelector(selectProjects);
  return (
    <Card title={title} role="radiogroup" aria-label={t('projects.project')}>
      {[...leading, ...projects].map(({ id, name, icon = 'folder-outline' }) => (
        <RadioRow
          key={String(id)}
          icon={icon}
          title={name}
          selected={id === value}
          onPress={() => onChange(id)}
        />
      ))}
    </Card>
  );
}

export const noProjectChoice = (t, id = null) => ({
  id,
  name: t('projects.none'),
  icon: 'remove-circle-outline',
});
