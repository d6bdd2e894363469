import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Siren from 'lucide-react-native/icons/siren';

export const TIMER_ICONS = { arrest: HeartPulse, incident: Siren };
