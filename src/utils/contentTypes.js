import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileText from 'lucide-react-native/icons/file-text';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Pill from 'lucide-react-native/icons/pill';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Wrench from 'lucide-react-native/icons/wrench';

export const MODE_LABELS = { medical: 'Medical', operations: 'Operations' };

/** The content types of each mode, in the order that the library lists them. */
export const TYPES_BY_MODE = {
  medical: ['protocol', 'medication', 'procedure', 'checklist', 'equipment'],
  operations: ['sop', 'checklist', 'equipment'],
};

const CONTENT_TYPES = {
  protocol: {
    label: 'Protocol',
    noun: 'protocol',
    pluralLabel: 'Protocols',
    icon: FileText,
  },
  medication: {
    label: 'Medication',
    noun: 'medication',
    pluralLabel: 'Medications',
    icon: Pill,
  },
  procedure: {
    label: 'Procedure',
    noun: 'procedure',
    pluralLabel: 'Procedures',
    icon: ListOrdered,
  },
  checklist: {
    label: 'Checklist',
    noun: 'checklist',
    pluralLabel: 'Checklists',
    icon: SquareCheckBig,
  },
  equipment: {
    label: 'Equipment',
    noun: 'equipment guide',
    pluralLabel: 'Equipment',
    icon: Stethoscope,
  },
  sop: { label: 'SOP', noun: 'SOP', pluralLabel: 'SOPs', icon: ClipboardList },
};

const OPERATIONS_OVERRIDES = {
  checklist: { pluralLabel: 'Ops checklists' },
  equipment: { icon: Wrench },
};

/** Returns `{label, noun, pluralLabel, icon}` for an item or a `{type, mode}` pair. */
export function getContentType({ type, mode }) {
  const overrides = mode === 'operations' ? OPERATIONS_OVERRIDES[type] : null;
  return { ...CONTENT_TYPES[type], ...overrides };
}
