import { useSelector } from 'react-redux';
import { selectShownDays } from '../../store/filter';
import { selectAllLoaded, selectDays } from '../../store/photos';
import Spinner from '../Spinner';
import NoMatches from './NoMatches';

/** A search can say that nothing matches only once every page has been read. */
export default function GridFooter() {
  const allLoaded = useSelector(selectAllLoaded);
  const allHidden = useSelector(
    (state) => selectDays(state).length > 0 && selectShownDays(state).length === 0,
  );

  if (!allLoaded) return <Spinner />;
  return allHidden ? <NoMatches /> : null;
}
