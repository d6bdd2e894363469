import { useSelector } from 'react-redux';
import { RemovedItemScreen } from '../../../components/library/RemovedItemScreen';
import { useRecentTarget } from '../../../hooks/useRecentTarget';
import { selectContentItem } from '../../../redux/slices/librarySlice';
import { ArticleDetail } from './ArticleDetail';
import { ChecklistDetail } from './checklist/ChecklistDetail';
import { MedicationDetail } from './MedicationDetail';
import { ProcedureDetail } from './ProcedureDetail';

const DETAILS_BY_TYPE = {
  medication: MedicationDetail,
  procedure: ProcedureDetail,
  checklist: ChecklistDetail,
};

export function ContentDetailScreen({ route }) {
  const { id } = route.params;
  const item = useSelector(state => selectContentItem(state, id));
  useRecentTarget('content', id);
  if (!item) {
    return <RemovedItemScreen title="Library" />;
  }
  const Detail = DETAILS_BY_TYPE[item.type] ?? ArticleDetail;
  return <Detail key={id} item={item} />;
}
