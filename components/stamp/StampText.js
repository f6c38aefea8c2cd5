import { Text } from 'react-native';
import { stampColors } from '../../theme';

/** Measured values are white. Whatever the user typed is amber, so it can't pass for one. */
export default function StampText({
  metrics: { fontSize, lineHeight },
  typed,
  bold,
  style,
  children,
}) {
  const look = {
    fontSize,
    lineHeight,
    fontVariant: ['tabular-nums'],
    fontWeight: bold ? '700' : '400',
    color: typed ? stampColors.typed : stampColors.measured,
  };
  // The photo must not depend on the system's text size, and lines must break as the layout expects.
  return (
    <Text allowFontScaling={false} textBreakStrategy="simple" style={[look, style]}>
      {children}
    </Text>
  );
}
