import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import useT from '../../hooks/useT';
import { selectActiveProject } from '../../store/projects';
import { space } from '../../theme';
import Touchable from '../Touchable';
import Pill from './Pill';
import RoundButton from './RoundButton';

export default function ChipBar({ turn, onOpenSheet }) {
  const t = useT();
  const project = useSelector(selectActiveProject);
  const template = t(`templates.names.${useSelector((state) => state.settings.template)}`);

  return (
    <View style={styles.bar}>
      <Touchable
        aria-label={t('templates.chip', { name: template })}
        onPress={() => onOpenSheet('template')}
      >
        <Pill icon="options" text={template} turn={turn} />
      </Touchable>
      {project ? (
        <Touchable
          aria-label={t('projects.chip', { name: project.name })}
          onPress={() => onOpenSheet('project')}
          style={styles.project}
        >
          <Pill icon="folder" text={project.name} turn={turn} numberOfLines={1} />
        </Touchable>
      ) : (
        <RoundButton
          icon="folder-outline"
          label={t('projects.title')}
          diameter={36}
          turn={turn}
          onPress={() => onOpenSheet('project')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.s,
    paddingHorizontal: space.l,
    pointerEvents: 'box-none',
  },
  project: { maxWidth: '100%' },
});
