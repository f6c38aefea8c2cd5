import Ionicons from '@expo/vector-icons/Ionicons';
import useColors from '../hooks/useColors';

/** Always decoration: the control around it carries the name. */
export default function Icon({ name, size = 24, tone = 'text', color }) {
  const colors = useColors();
  return <Ionicons name={name} size={size} color={color ?? colors[tone]} aria-hidden />;
}
