import { Text } from 'react-native';
import useColors from '../hooks/useColors';
import { typography } from '../theme';

/** Text in one of the theme's styles. `tone` names a colour role and `color` overrides it. */
export default function AppText({ variant = 'body', tone = 'text', color, style, ...props }) {
  const colors = useColors();
  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      style={[typography[variant], { color: color ?? colors[tone] }, style]}
      {...props}
    />
  );
}
