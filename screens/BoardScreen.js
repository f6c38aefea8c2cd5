import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../components/AppText';
import Button from '../components/Button';
import Card from '../components/Card';
import Chip from '../components/Chip';
import Choice from '../components/Choice';
import Page from '../components/Page';
import TextButton from '../components/TextButton';
import TextField from '../components/TextField';
import useT from '../hooks/useT';
import { PHASES, VALUE_LIMIT } from '../models/project';
import { boardValueChanged, projectChanged, selectActiveProject } from '../store/projects';
import { space } from '../theme';

function BoardValue({ row: { label, value, recent }, onChange }) {
  const others = recent.filter((each) => each !== value);
  return (
    <View style={styles.value}>
      <TextField
        label={label}
        limit={VALUE_LIMIT}
        value={value}
        onChange={onChange}
        selectTextOnFocus
      />
      {others.length > 0 && (
        <View style={styles.recent}>
          {others.map((text) => (
            <Chip key={text} label={text} onPress={() => onChange(text)} />
          ))}
        </View>
      )}
    </View>
  );
}

/** The active project's board values, for the next shots. Every change applies at once. */
export default function BoardScreen({ navigation }) {
  const t = useT();
  const dispatch = useDispatch();
  const { id, name, nextNumber, phase, rows } = useSelector(selectActiveProject);
  const phases = [null, ...PHASES].map((value) => ({
    value,
    label: t(`board.phases.${value ?? 'none'}`),
  }));

  return (
    <Page actions={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}>
      <View>
        <AppText variant="heading">{name}</AppText>
        <AppText variant="caption" tone="secondary">
          {t('projects.next', { number: nextNumber })}
        </AppText>
      </View>
      <Card>
        <Choice
          label={t('board.phase')}
          options={phases}
          value={phase}
          onChange={(chosen) => dispatch(projectChanged({ id, phase: chosen }))}
        />
      </Card>
      {rows.map((row, index) => (
        <BoardValue
          key={index}
          row={row}
          onChange={(value) => dispatch(boardValueChanged({ id, index, value }))}
        />
      ))}
      <TextButton
        label={t('board.editLabels')}
        onPress={() => navigation.navigate('Project', { projectId: id })}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  value: { gap: space.s },
  recent: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
});
