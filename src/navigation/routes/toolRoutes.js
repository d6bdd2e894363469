import { PatientCardScreen } from '../../screens/authorized/tools/patient/PatientCardScreen';
import { ToolScreen } from '../../screens/authorized/tools/ToolScreen';
import { ToolsScreen } from '../../screens/authorized/tools/ToolsScreen';

export const tabRoutes = { Tools: ToolsScreen };

export const stackRoutes = { Tool: ToolScreen, PatientCard: PatientCardScreen };
