import { Switch } from 'react-native';
import useColors from '../hooks/useColors';
import { lightColors } from '../theme';
import Row from './Row';

/** The whole row toggles, but a screen reader meets only the switch. */
export default function SwitchRow({ value, onToggle, ...row }) {
  const colors = useColors();
  const control = (
    <Switch
      aria-label={row.title}
      value={value}
      onValueChange={onToggle}
      trackColor={{ true: colors.accent, false: colors.outline }}
      thumbColor={lightColors.card}
    />
  );
  return (
    <Row
      role="none"
      accessible={false}
      tabIndex={-1}
      onPress={onToggle}
      control={control}
      {...row}
    />
  );
}
