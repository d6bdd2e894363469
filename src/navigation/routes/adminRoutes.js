import { ContentEditorScreen } from '../../screens/authorized/admin/editor/ContentEditorScreen';
import { HospitalEditorScreen } from '../../screens/authorized/admin/hospital/HospitalEditorScreen';
import { AdminHubScreen } from '../../screens/authorized/admin/hub/AdminHubScreen';

export const adminRoutes = {
  AdminHub: AdminHubScreen,
  ContentEditor: ContentEditorScreen,
  HospitalEditor: HospitalEditorScreen,
};
