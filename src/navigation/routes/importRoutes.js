import { BulkActionsScreen } from '../../screens/authorized/admin/bulk/BulkActionsScreen';
import { DocumentManageScreen } from '../../screens/authorized/admin/documents/DocumentManageScreen';
import { DocumentsScreen } from '../../screens/authorized/admin/documents/DocumentsScreen';
import { ImportScreen } from '../../screens/authorized/admin/imports/ImportScreen';
import { ReviewReplacementScreen } from '../../screens/authorized/admin/manuals/ReviewReplacementScreen';
import { SplitManualScreen } from '../../screens/authorized/admin/manuals/SplitManualScreen';

export const adminRoutes = {
  BulkActions: BulkActionsScreen,
  DocumentManage: DocumentManageScreen,
  Documents: DocumentsScreen,
  Import: ImportScreen,
  ReviewReplacement: ReviewReplacementScreen,
  SplitManual: SplitManualScreen,
};
