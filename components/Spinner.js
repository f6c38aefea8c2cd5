import { ActivityIndicator } from 'react-native';
import useColors from '../hooks/useColors';
import useT from '../hooks/useT';
import { space } from '../theme';

export default function Spinner() {
  const t = useT();
  const colors = useColors();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={colors.accent}
      style={{ margin: space.xl }}
    />
  );
}
