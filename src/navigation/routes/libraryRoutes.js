import { HomeScreen } from '../../screens/authorized/home/HomeScreen';
import { HospitalDetailScreen } from '../../screens/authorized/hospitals/HospitalDetailScreen';
import { HospitalsScreen } from '../../screens/authorized/hospitals/HospitalsScreen';
import { ChecklistHistoryScreen } from '../../screens/authorized/library/checklist/ChecklistHistoryScreen';
import { ChecklistRunScreen } from '../../screens/authorized/library/checklist/ChecklistRunScreen';
import { ContentDetailScreen } from '../../screens/authorized/library/ContentDetailScreen';
import { ImageViewerScreen } from '../../screens/authorized/library/ImageViewerScreen';
import { LibraryListScreen } from '../../screens/authorized/library/LibraryListScreen';
import { LibraryScreen } from '../../screens/authorized/library/LibraryScreen';

export const tabRoutes = {
  Home: HomeScreen,
  Library: LibraryScreen,
  Hospitals: HospitalsScreen,
};

export const stackRoutes = {
  LibraryList: LibraryListScreen,
  ContentDetail: ContentDetailScreen,
  ImageViewer: ImageViewerScreen,
  ChecklistHistory: ChecklistHistoryScreen,
  ChecklistRun: ChecklistRunScreen,
  HospitalDetail: HospitalDetailScreen,
};
