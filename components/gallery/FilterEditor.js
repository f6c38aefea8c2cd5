import { useState } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../../contexts/ServicesContext';
import useColors from '../../hooks/useColors';
import useT from '../../hooks/useT';
import { formatDay } from '../../locales';
import { NO_PROJECT } from '../../models/search';
import { filterChanged, selectFilter } from '../../store/filter';
import { selectProjects } from '../../store/projects';
import { takeReadings } from '../../store/readings';
import { selectLanguage } from '../../store/settings';
import { DAY, dayOf } from '../../utils/time';
import Card from '../Card';
import Choice from '../Choice';
import ProjectChoices, { noProjectChoice } from '../ProjectChoices';
import Row from '../Row';

function commonRanges(now) {
  const lastDays = (count) => ({
    from: dayOf({ ...now, at: now.at - (count - 1) * DAY }),
    to: dayOf(now),
  });
  return {
    any: { from: null, to: null },
    today: lastDays(1),
    week: lastDays(7),
    month: lastDays(30),
  };
}

export default function FilterEditor() {
  const t = useT();
  const colors = useColors();
  const dispatch = useDispatch();
  const { DatePicker } = useServices();
  const filter = useSelector(selectFilter);
  const language = useSelector(selectLanguage);
  const hasProjects = useSelector(selectProjects).length > 0;
  const [ranges] = useState(() => commonRanges(dispatch(takeReadings())));
  const [picking, setPicking] = useState(null);
  const names = Object.keys(ranges);

  function closePicker(change) {
    dispatch(filterChanged(change));
    setPicking(null);
  }

  function togglePicker(end) {
    // A calendar reports no tap on the day that it already shows, so that day is set at once.
    if (!filter[end]) dispatch(filterChanged({ [end]: filter.to ?? ranges.today.to }));
    setPicking(picking?.end === end ? null : { end, before: { from: filter.from, to: filter.to } });
  }

  return (
    <>
      <Card title={t('search.dates')}>
        <Choice
          hideLabel
          label={t('search.dates')}
          options={names.map((value) => ({ value, label: t(`search.ranges.${value}`) }))}
          value={names.find(
            (name) => ranges[name].from === filter.from && ranges[name].to === filter.to,
          )}
          onChange={(name) => dispatch(filterChanged(ranges[name]))}
        />
        {['from', 'to'].map((end) => (
          <View key={end}>
            <Row
              icon="calendar-outline"
              title={t(`search.${end}`)}
              subtitle={filter[end] ? formatDay(filter[end], language) : t('search.anyDate')}
              mark={picking?.end === end ? 'chevron-up' : 'chevron-down'}
              onPress={() => togglePicker(end)}
            />
            {picking?.end === end && filter[end] && (
              <DatePicker
                day={filter[end]}
                language={language}
                color={colors.accent}
                onPick={(day) => closePicker({ [end]: day })}
                onCancel={() => closePicker(picking.before)}
              />
            )}
          </View>
        ))}
      </Card>
      {hasProjects && (
        <ProjectChoices
          title={t('projects.project')}
          leading={[
            { id: null, name: t('search.allPhotos'), icon: 'images-outline' },
            noProjectChoice(t, NO_PROJECT),
          ]}
          value={filter.projectId}
          onChange={(projectId) => dispatch(filterChanged({ projectId }))}
        />
      )}
    </>
  );
}
