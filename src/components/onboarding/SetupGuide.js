import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import FileUp from 'lucide-react-native/icons/file-up';
import Hospital from 'lucide-react-native/icons/hospital';
import Pill from 'lucide-react-native/icons/pill';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { Fragment } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button, Card, Divider, ListRow, ProgressBar, ThemedText } from '..';
import {
  selectContentItems,
  selectDocuments,
  selectHospitals,
} from '../../redux/slices/librarySlice';
import {
  selectOnboarding,
  setupGuideDismissed,
  setupStepOpened,
} from '../../redux/slices/onboardingSlice';
import { selectIsAdmin } from '../../redux/slices/sessionSlice';
import { selectSyncStatus } from '../../redux/slices/syncSlice';
import { listSetupSteps } from './setupSteps';

const STEP_ICONS = {
  manual: FileUp,
  medications: Pill,
  hospitals: Hospital,
  invite: UserPlus,
};

function SetupSteps({ openedStepIds }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const steps = listSetupSteps({
    items: useSelector(selectContentItems),
    documents: useSelector(selectDocuments),
    hospitals: useSelector(selectHospitals),
    openedStepIds,
  });
  if (!steps) {
    return null;
  }
  const doneCount = steps.filter(step => step.isDone).length;

  return (
    <Card
      title="Set up your library"
      action={
        <Button
          variant="text"
          label="Hide"
          aria-label="Hide the setup guide"
          onPress={() => dispatch(setupGuideDismissed())}
        />
      }
    >
      <ThemedText variant="secondary" color="textMuted">
        {doneCount} of {steps.length} done. Only admins see this.
      </ThemedText>
      <ProgressBar fraction={doneCount / steps.length} label="Setup progress" />
      <View>
        {steps.map(({ id, title, subtitle, isDone, route }, index) => (
          <Fragment key={id}>
            {index > 0 && <Divider />}
            <ListRow
              icon={isDone ? Check : STEP_ICONS[id]}
              tone={isDone ? 'success' : 'accent'}
              title={title}
              subtitle={subtitle}
              aria-label={`${title}, ${isDone ? 'done' : subtitle}`}
              onPress={() => {
                dispatch(setupStepOpened(id));
                navigation.navigate(...route);
              }}
            />
          </Fragment>
        ))}
      </View>
    </Card>
  );
}

/** Home's checklist for the admin of a new organization. Renders nothing for anyone else. */
export function SetupGuide() {
  const isAdmin = useSelector(selectIsAdmin);
  const hasSynced = useSelector(state =>
    Boolean(selectSyncStatus(state).lastSyncedAt),
  );
  const { isDismissed, openedStepIds } = useSelector(selectOnboarding);
  return isAdmin && hasSynced && !isDismissed ? (
    <SetupSteps openedStepIds={openedStepIds} />
  ) : null;
}
