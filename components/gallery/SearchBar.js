import { Keyboard, StyleSheet, TextInput, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import useColors from '../../hooks/useColors';
import useT from '../../hooks/useT';
import { filterChanged, selectFilter } from '../../store/filter';
import { selectProject } from '../../store/projects';
import { radius, size, space, typography } from '../../theme';
import AppText from '../AppText';
import Icon from '../Icon';
import IconButton from '../IconButton';

const QUERY_LIMIT = 200;

function ActiveFilters() {
  const t = useT();
  const colors = useColors();
  const dispatch = useDispatch();
  const { projectId, from, to } = useSelector(selectFilter);
  const project = useSelector((state) => selectProject(state, projectId));

  const parts = [
    projectId && (project?.name ?? t('projects.none')),
    from && t('search.fromDay', { day: from }),
    to && t('search.toDay', { day: to }),
  ].filter(Boolean);
  if (parts.length === 0) return null;

  return (
    <View style={[styles.box, { backgroundColor: colors.selected, borderColor: colors.selected }]}>
      <AppText variant="caption" style={styles.grow}>
        {parts.join(' · ')}
      </AppText>
      <IconButton
        icon="close"
        label={t('search.clearFilters')}
        onPress={() => dispatch(filterChanged({ projectId: null, from: null, to: null }))}
      />
    </View>
  );
}

export default function SearchBar({ onOpenFilters }) {
  const t = useT();
  const colors = useColors();
  const dispatch = useDispatch();
  const { query } = useSelector(selectFilter);
  const setQuery = (text) => dispatch(filterChanged({ query: text }));

  function openFilters() {
    Keyboard.dismiss();
    onOpenFilters();
  }

  return (
    <View style={styles.bar}>
      <View style={styles.line}>
        <View
          style={[
            styles.box,
            styles.grow,
            { backgroundColor: colors.card, borderColor: colors.outline },
          ]}
        >
          <Icon name="search" size={20} tone="secondary" />
          <TextInput
            aria-label={t('search.label')}
            placeholder={t('search.label')}
            placeholderTextColor={colors.secondary}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            maxLength={QUERY_LIMIT}
            value={query}
            onChangeText={setQuery}
            style={[styles.input, { color: colors.text }]}
          />
          {query !== '' && (
            <IconButton
              icon="close-circle"
              tone="secondary"
              label={t('search.clear')}
              onPress={() => setQuery('')}
            />
          )}
        </View>
        <IconButton icon="funnel-outline" label={t('search.filters')} onPress={openFilters} />
      </View>
      <ActiveFilters />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: space.s, padding: space.s, paddingBottom: space.xs },
  line: { flexDirection: 'row', gap: space.xs },
  grow: { flex: 1 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.m,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    paddingHorizontal: space.xs,
    fontSize: typography.body.fontSize,
  },
});
