import { DocumentViewerScreen } from '../../screens/authorized/documents/DocumentViewerScreen';
import { SearchGroupScreen } from '../../screens/authorized/search/SearchGroupScreen';
import { SearchScreen } from '../../screens/authorized/search/SearchScreen';

export const stackRoutes = {
  Search: SearchScreen,
  SearchGroup: SearchGroupScreen,
  DocumentViewer: DocumentViewerScreen,
};
