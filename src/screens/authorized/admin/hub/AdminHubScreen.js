import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Building2 from 'lucide-react-native/icons/building-2';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import FilePlus from 'lucide-react-native/icons/file-plus';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Hospital from 'lucide-react-native/icons/hospital';
import Send from 'lucide-react-native/icons/send';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { ListRow, OptionSheet, RowGroup, Screen } from '../../../../components';
import { selectContentItems } from '../../../../redux/slices/librarySlice';
import { selectOrganization } from '../../../../redux/slices/sessionSlice';
import {
  getContentType,
  MODE_LABELS,
  TYPES_BY_MODE,
} from '../../../../utils/contentTypes';
import { formatCount } from '../../../../utils/text';

const NEW_ITEM_OPTIONS = Object.entries(TYPES_BY_MODE).flatMap(
  ([mode, types]) =>
    types.map(type => {
      const { label, icon } = getContentType({ type, mode });
      return {
        value: `${type}:${mode}`,
        label,
        icon,
        description: MODE_LABELS[mode],
      };
    }),
);

export function AdminHubScreen({ navigation }) {
  const organization = useSelector(selectOrganization);
  const pendingCount = useSelector(selectContentItems).filter(
    item => item.pendingChange,
  ).length;
  const [isChoosingType, setIsChoosingType] = useState(false);
  const createOpenHandler = (routeName, params) => () =>
    navigation.navigate(routeName, params);

  function openNewItem(value) {
    const [type, mode] = value.split(':');
    navigation.navigate('ContentEditor', { type, mode });
  }

  return (
    <Screen title="Admin tools" subtitle={organization?.name}>
      <RowGroup label="Add to the library">
        <ListRow
          icon={FilePlus}
          title="New item"
          subtitle="Protocol, medication and more"
          onPress={() => setIsChoosingType(true)}
        />
        <ListRow
          icon={FileUp}
          title="PDFs"
          subtitle="Upload a manual and split it into items"
          onPress={createOpenHandler('Documents')}
        />
        <ListRow
          icon={Hospital}
          title="New hospital"
          subtitle="Phones, capabilities and door codes"
          onPress={createOpenHandler('HospitalEditor')}
        />
      </RowGroup>
      <RowGroup label="Spreadsheets">
        <ListRow
          icon={FileSpreadsheet}
          title="Medications"
          subtitle="Import or export doses"
          onPress={createOpenHandler('Import', { kind: 'medications' })}
        />
        <ListRow
          icon={FileSpreadsheet}
          title="Hospitals"
          subtitle="Import or export the directory"
          onPress={createOpenHandler('Import', { kind: 'hospitals' })}
        />
      </RowGroup>
      <RowGroup label="Change control">
        <ListRow
          icon={CalendarClock}
          title="Pending changes"
          subtitle={
            pendingCount > 0
              ? `${formatCount(pendingCount, 'change')} waiting`
              : 'None waiting'
          }
          onPress={createOpenHandler('PendingChanges')}
        />
        <ListRow
          icon={ArchiveRestore}
          title="Deleted items"
          subtitle="See their history or restore one"
          onPress={createOpenHandler('DeletedItems')}
        />
      </RowGroup>
      <RowGroup label="Crew and settings">
        <ListRow
          icon={Users}
          title="Members"
          subtitle="Invite, promote and remove"
          onPress={createOpenHandler('Members')}
        />
        <ListRow
          icon={Send}
          title="Send notification"
          subtitle="A message to every member"
          onPress={createOpenHandler('SendNotification')}
        />
        <ListRow
          icon={Building2}
          title="Organization settings"
          subtitle="Name and pediatric limits"
          onPress={createOpenHandler('OrganizationSettings')}
        />
        <ListRow
          icon={HeartPulse}
          title="Arrest timer"
          subtitle="Its doses, joules and intervals"
          onPress={createOpenHandler('ArrestSettings')}
        />
      </RowGroup>
      <OptionSheet
        isVisible={isChoosingType}
        title="New item"
        options={NEW_ITEM_OPTIONS}
        onSelect={openNewItem}
        onClose={() => setIsChoosingType(false)}
      />
    </Screen>
  );
}
