import useT from '../../hooks/useT';
import { readingsOf } from '../../models/photo';
import { formatTimestamp } from '../../utils/time';
import Card from '../Card';
import Row from '../Row';

const NAMED_PHOTOS = 100;

/** Names photos that something could not be done to. */
export default function PhotoList({ photos }) {
  const t = useT();
  const more = photos.length - NAMED_PHOTOS;
  return (
    <Card>
      {photos.slice(0, NAMED_PHOTOS).map((photo) => (
        <Row
          key={photo.id}
          icon="image-outline"
          title={formatTimestamp(readingsOf(photo))}
          subtitle={photo.fileName}
        />
      ))}
      {more > 0 && (
        <Row icon="ellipsis-horizontal" title={t('selection.andMore', { number: more })} />
      )}
    </Card>
  );
}
