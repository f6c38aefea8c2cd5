import { useDispatch, useSelector } from 'react-redux';
import Button from '../components/Button';
import Card from '../components/Card';
import IconButton from '../components/IconButton';
import Message from '../components/Message';
import Page from '../components/Page';
import Row from '../components/Row';
import useConfirm from '../hooks/useConfirm';
import useT from '../hooks/useT';
import { projectDeleted, selectProjects } from '../store/projects';

export default function ProjectsScreen({ navigation }) {
  const t = useT();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const projects = useSelector(selectProjects);
  const actions = (
    <Button label={t('projects.new')} onPress={() => navigation.navigate('Project')} />
  );

  async function remove({ id, name }) {
    const question = {
      title: 'projects.deleteTitle',
      message: 'projects.deleteMessage',
      action: 'common.delete',
    };
    if (await confirm({ ...question, values: { name } })) dispatch(projectDeleted(id));
  }

  function projectRow(project) {
    const { id: projectId, name, nextNumber } = project;
    return (
      <Row
        key={projectId}
        icon="folder-outline"
        title={name}
        subtitle={t('projects.next', { number: nextNumber })}
        accessibilityHint={t('projects.edit')}
        onPress={() => navigation.navigate('Project', { projectId })}
        control={
          <>
            <IconButton
              icon="document-text-outline"
              label={t('projects.export', { name })}
              onPress={() => navigation.navigate('Export', { projectId })}
            />
            <IconButton
              icon="trash-outline"
              tone="destructive"
              label={t('projects.delete', { name })}
              onPress={() => remove(project)}
            />
          </>
        }
      />
    );
  }

  if (projects.length === 0) {
    return (
      <Message
        icon="folder"
        title={t('projects.emptyTitle')}
        reason={t('projects.emptyReason')}
        actions={actions}
      />
    );
  }
  return (
    <Page actions={actions}>
      <Card title={t('projects.tapToEdit')}>{projects.map(projectRow)}</Card>
    </Page>
  );
}
