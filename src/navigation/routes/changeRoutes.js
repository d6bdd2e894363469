import { ToReviewScreen } from '../../screens/authorized/changes/ToReviewScreen';
import { WhatChangedScreen } from '../../screens/authorized/changes/WhatChangedScreen';
import { DeletedItemsScreen } from '../../screens/authorized/admin/revisions/DeletedItemsScreen';
import { PendingChangeScreen } from '../../screens/authorized/admin/revisions/PendingChangeScreen';
import { PendingChangesScreen } from '../../screens/authorized/admin/revisions/PendingChangesScreen';
import { ReadReportScreen } from '../../screens/authorized/admin/revisions/ReadReportScreen';
import { RevisionScreen } from '../../screens/authorized/admin/revisions/RevisionScreen';
import { RevisionFileScreen } from '../../screens/authorized/admin/revisions/RevisionFileScreen';
import { RevisionsScreen } from '../../screens/authorized/admin/revisions/RevisionsScreen';

export const stackRoutes = {
  ToReview: ToReviewScreen,
  WhatChanged: WhatChangedScreen,
};

export const adminRoutes = {
  DeletedItems: DeletedItemsScreen,
  PendingChange: PendingChangeScreen,
  PendingChanges: PendingChangesScreen,
  ReadReport: ReadReportScreen,
  Revision: RevisionScreen,
  RevisionFile: RevisionFileScreen,
  Revisions: RevisionsScreen,
};
