import CircleSlash from 'lucide-react-native/icons/circle-slash';
import { EmptyState, Screen } from '../../../components';
import { useRecentTarget } from '../../../hooks/useRecentTarget';
import { getTool } from './registry';

export function ToolScreen({ navigation, route }) {
  const { toolId, ...params } = route.params;
  const tool = getTool(toolId);
  useRecentTarget('tool', toolId);
  if (!tool?.Component) {
    return (
      <Screen title="Tool">
        <EmptyState
          icon={CircleSlash}
          title="Update the app"
          message="This tool is not in this version of Jumpbag."
          actionLabel="Go back"
          onAction={() => navigation.goBack()}
        />
      </Screen>
    );
  }
  // Navigating to the open route replaces its params; the key drops its inputs.
  return (
    <tool.Component
      key={`${toolId}.${params.doseRowId}`}
      tool={tool}
      {...params}
    />
  );
}
