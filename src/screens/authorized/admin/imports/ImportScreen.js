import { usePreventRemove } from '@react-navigation/native';
import { DoneStep } from './DoneStep';
import { FileStep } from './FileStep';
import { MappingStep } from './MappingStep';
import { PreviewStep } from './PreviewStep';
import { useSpreadsheetImport } from './useSpreadsheetImport';

const STEPS = {
  file: { Step: FileStep },
  mapping: { Step: MappingStep, previousStep: 'file' },
  preview: { Step: PreviewStep, previousStep: 'mapping' },
  done: { Step: DoneStep },
};

function ImportSteps({ kind, navigation }) {
  const flow = useSpreadsheetImport(kind);
  const { Step, previousStep } = STEPS[flow.step];

  // Going back returns to the previous step; any other navigation leaves the screen.
  usePreventRemove(Boolean(previousStep), ({ data: { action } }) => {
    if (!['GO_BACK', 'POP'].includes(action.type)) {
      navigation.dispatch(action);
    } else if (!flow.isRunning) {
      flow.goToStep(previousStep);
    }
  });

  return <Step kind={kind} flow={flow} />;
}

export function ImportScreen({ navigation, route }) {
  const { kind } = route.params;
  return <ImportSteps key={kind} kind={kind} navigation={navigation} />;
}
