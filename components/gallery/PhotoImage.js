import { Image } from 'expo-image';
import { useServices } from '../../contexts/ServicesContext';

/** A library photo, decoded at the size at which it is shown. No copy of it is kept on disk. */
export default function PhotoImage({ photo, label = '', ...props }) {
  const { images } = useServices();
  return (
    <Image
      source={images.sourceOf(photo.uri)}
      recyclingKey={photo.id}
      cachePolicy="memory"
      accessible={label !== ''}
      accessibilityLabel={label}
      {...props}
    />
  );
}
