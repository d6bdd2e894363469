import { useSelector } from 'react-redux';
import { selectChangeBadge } from '../../redux/slices/seenChangesSlice';
import { Badge } from '../Badge';

const BADGES = {
  new: { label: 'New', tone: 'success' },
  updated: { label: 'Updated', tone: 'warning' },
};

/** "New" or "Updated" while the member has not seen the item's change. */
export function ChangeBadge({ item, style }) {
  const badge = useSelector(state => selectChangeBadge(state, item));
  return badge && <Badge {...BADGES[badge]} style={style} />;
}
