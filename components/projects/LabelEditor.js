import { StyleSheet, View } from 'react-native';
import useT from '../../hooks/useT';
import {
  LABEL_LIMIT,
  MAX_ROWS,
  STARTING_SETS,
  createRow,
  startingRows,
} from '../../models/project';
import Card from '../Card';
import Choice from '../Choice';
import IconButton from '../IconButton';
import TextButton from '../TextButton';
import TextField from '../TextField';

const labelsOf = (rows) => rows.map(({ label }) => label).join('\n');

/** Edits which rows a board has. Their values are edited on the Board screen. */
export default function LabelEditor({ rows, storedRows, onChange }) {
  const t = useT();
  const sets = Object.keys(STARTING_SETS);

  function startFrom(set) {
    const keepIfPresent = (fresh) =>
      [...rows, ...storedRows].find(({ label }) => label === fresh.label) ?? fresh;
    onChange(startingRows(set, t).map(keepIfPresent));
  }

  return (
    <>
      <Card>
        <Choice
          label={t('board.startFrom')}
          options={sets.map((value) => ({ value, label: t(`board.sets.${value}`) }))}
          value={sets.find((set) => labelsOf(startingRows(set, t)) === labelsOf(rows))}
          onChange={startFrom}
        />
      </Card>
      {rows.map((row, index) => (
        <View key={index} style={styles.row}>
          <View style={styles.field}>
            <TextField
              label={t('board.label', { number: index + 1 })}
              limit={LABEL_LIMIT}
              value={row.label}
              onChange={(label) =>
                onChange(rows.map((each) => (each === row ? { ...row, label } : each)))
              }
            />
          </View>
          <IconButton
            icon="close-circle"
            tone="destructive"
            label={t('board.removeRow', { number: index + 1 })}
            onPress={() => onChange(rows.filter((each) => each !== row))}
          />
        </View>
      ))}
      {rows.length < MAX_ROWS && (
        <TextButton label={t('board.addRow')} onPress={() => onChange([...rows, createRow()])} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  field: { flex: 1 },
});
