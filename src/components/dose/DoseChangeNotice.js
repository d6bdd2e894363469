import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { Notice } from '..';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { bindUnits } from '../../utils/quantityText';
import { formatFullRule } from './doseDescriptions';

/** Says that a sync changed a dose on screen. Takes usePreviousDoseRow()'s result. */
export function DoseChangeNotice({ previousRow }) {
  const message = `This dose changed while it was on screen. It was ${formatFullRule(previousRow)}.`;
  useAnnouncement(message);
  return (
    <Notice
      role="alert"
      tone="danger"
      icon={RefreshCw}
      message={bindUnits(message)}
    />
  );
}
