import Icon from './Icon';
import Touchable from './Touchable';

export default function IconButton({ icon, label, tone = 'accent', color, ...props }) {
  return (
    <Touchable aria-label={label} {...props}>
      <Icon name={icon} tone={tone} color={color} />
    </Touchable>
  );
}
