import { usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { v4 as uuid } from 'uuid';
import Button from '../components/Button';
import Card from '../components/Card';
import Page from '../components/Page';
import LabelEditor from '../components/projects/LabelEditor';
import SwitchRow from '../components/SwitchRow';
import TextField from '../components/TextField';
import useConfirm from '../hooks/useConfirm';
import useT from '../hooks/useT';
import {
  NAME_LIMIT,
  createProject,
  finishDraft,
  nameProblem,
  startingRows,
} from '../models/project';
import { projectChanged, projectCreated, selectProjects } from '../store/projects';

const DISCARD = {
  title: 'projects.discardTitle',
  message: 'projects.discardMessage',
  action: 'common.discard',
};

/** The form for a new project, or for the one that `projectId` names. */
export default function ProjectScreen({ navigation, route }) {
  const t = useT();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const projects = useSelector(selectProjects);
  const existing = projects.find(({ id }) => id === route.params?.projectId);

  const [initial] = useState(
    () => existing ?? { ...createProject(uuid()), rows: startingRows('construction', t) },
  );
  const [draft, setDraft] = useState(initial);
  const [submitted, setSubmitted] = useState(false);
  const nameField = useRef(null);
  const saved = useRef(false);
  const problem = nameProblem(draft, projects);

  usePreventRemove(draft !== initial, async ({ data }) => {
    if (saved.current || (await confirm(DISCARD))) navigation.dispatch(data.action);
  });

  function save() {
    setSubmitted(true);
    if (problem) {
      nameField.current.focus();
      return;
    }
    const project = finishDraft(draft, initial.name, t);
    dispatch(existing ? projectChanged(project) : projectCreated(project));
    saved.current = true;
    navigation.goBack();
  }

  return (
    <Page actions={<Button label={t('common.save')} onPress={save} />}>
      <TextField
        ref={nameField}
        label={t('projects.name')}
        placeholder={t('projects.namePlaceholder')}
        limit={NAME_LIMIT}
        error={submitted && problem && t(problem)}
        value={draft.name}
        onChange={(name) => setDraft({ ...draft, name })}
      />
      <Card>
        <SwitchRow
          icon="grid-outline"
          title={t('board.print')}
          subtitle={t('board.printHint')}
          value={draft.printBoard}
          onToggle={() => setDraft({ ...draft, printBoard: !draft.printBoard })}
        />
      </Card>
      {draft.printBoard && (
        <LabelEditor
          rows={draft.rows}
          storedRows={initial.rows}
          onChange={(rows) => setDraft({ ...draft, rows })}
        />
      )}
    </Page>
  );
}
