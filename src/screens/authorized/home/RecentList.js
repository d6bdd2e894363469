import { useSelector } from 'react-redux';
import { ListRow, RowGroup } from '../../../components';
import { selectRecentTargets } from '../../../redux/slices/recentItemsSlice';
import { useTargetResolver } from './useTargetResolver';

const MAX_ROW_COUNT = 5;

/** What was last opened in `mode`, except for what its `pins` already show. */
export function RecentList({ mode, pins }) {
  const resolveTarget = useTargetResolver();
  const targets = useSelector(selectRecentTargets)
    .filter(entry => !pins.some(pin => pin.targetId === entry.targetId))
    .map(entry => ({ id: entry.targetId, ...resolveTarget(entry) }))
    .filter(target => target.open && (target.mode ?? mode) === mode)
    .slice(0, MAX_ROW_COUNT);

  return (
    <RowGroup label="Recently opened">
      {targets.map(({ id, icon, title, subtitle, open }) => (
        <ListRow
          key={id}
          icon={icon}
          title={title}
          subtitle={subtitle}
          onPress={open}
        />
      ))}
    </RowGroup>
  );
}
