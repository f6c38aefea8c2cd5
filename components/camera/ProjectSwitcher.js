import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import useT from '../../hooks/useT';
import { projectActivated, selectActiveProject, selectProjects } from '../../store/projects';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import ProjectChoices, { noProjectChoice } from '../ProjectChoices';
import Row from '../Row';

export default function ProjectSwitcher({ onDone }) {
  const t = useT();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const hasProjects = useSelector(selectProjects).length > 0;
  const active = useSelector(selectActiveProject);

  function activate(id) {
    dispatch(projectActivated(id));
    onDone();
  }

  function open(screen) {
    onDone();
    navigation.navigate(screen);
  }

  if (!hasProjects) {
    return (
      <>
        <AppText tone="secondary">{t('projects.emptyReason')}</AppText>
        <Button label={t('projects.new')} onPress={() => open('Project')} />
      </>
    );
  }
  return (
    <>
      <ProjectChoices
        leading={[noProjectChoice(t)]}
        value={active?.id ?? null}
        onChange={activate}
      />
      <Card>
        {active?.printBoard && (
          <Row
            icon="create-outline"
            title={t('board.edit')}
            mark="chevron-forward"
            onPress={() => open('Board')}
          />
        )}
        <Row
          icon="add"
          title={t('projects.new')}
          mark="chevron-forward"
          onPress={() => open('Project')}
        />
        <Row
          icon="list"
          title={t('projects.manage')}
          mark="chevron-forward"
          onPress={() => open('Projects')}
        />
      </Card>
    </>
  );
}
