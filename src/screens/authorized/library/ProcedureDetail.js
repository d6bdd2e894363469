import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import { useRef, useState } from 'react';
import {
  Button,
  FieldRow,
  Notice,
  SegmentedControl,
} from '../../../components';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { SectionsBody } from './body/SectionsBody';
import { StepCard } from './body/StepCard';
import { ContentBody } from './ContentBody';
import {
  ContentHistoryRows,
  ContentNotices,
  ContentScreen,
} from './ContentScreen';
import { ProgressRow } from './ProgressRow';

const VIEW_OPTIONS = [
  { value: 'single', label: 'Step by step' },
  { value: 'all', label: 'All steps' },
];

export function ProcedureDetail({ item }) {
  const { steps } = item;
  const navigation = useNavigation();
  const scrollViewRef = useRef(null);
  const [view, setView] = useState('single');
  const [stepId, setStepId] = useState(null);
  // By id, so that a sync that inserts a step does not change the one being read.
  const stepIndex = Math.max(
    steps.findIndex(step => step.id === stepId),
    0,
  );
  const isSingleStep = view === 'single' && steps.length > 0;
  const isLastStep = stepIndex === steps.length - 1;
  useAnnouncement(
    stepId &&
      steps[stepIndex] &&
      `Step ${stepIndex + 1}. ${steps[stepIndex].text}`,
  );

  const showStep = index => {
    setStepId(steps[index].id);
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  };

  return (
    <ContentScreen
      item={item}
      scrollProps={{ ref: scrollViewRef }}
      headerContent={
        <>
          {steps.length > 0 && (
            <SegmentedControl
              label="View"
              options={VIEW_OPTIONS}
              value={view}
              onChange={setView}
            />
          )}
          {isSingleStep && (
            <ProgressRow
              label="Procedure progress"
              prefix="Step "
              count={stepIndex + 1}
              totalCount={steps.length}
            />
          )}
        </>
      }
      footer={
        isSingleStep && (
          <FieldRow>
            <Button
              variant="secondary"
              icon={ArrowLeft}
              label="Back"
              aria-label="Back one step"
              disabled={stepIndex === 0}
              onPress={() => showStep(stepIndex - 1)}
            />
            <Button
              icon={isLastStep ? Check : ArrowRight}
              label={isLastStep ? 'Done' : 'Next'}
              onPress={() =>
                isLastStep ? navigation.goBack() : showStep(stepIndex + 1)
              }
            />
          </FieldRow>
        )
      }
    >
      <ContentNotices item={item} />
      {steps.length === 0 && (
        <Notice tone="accent" message="This procedure has no steps yet." />
      )}
      {isSingleStep ? (
        <>
          <StepCard
            isLarge
            step={steps[stepIndex]}
            stepNumber={stepIndex + 1}
          />
          <SectionsBody item={item} />
        </>
      ) : (
        <ContentBody item={item} />
      )}
      <ContentHistoryRows item={item} />
    </ContentScreen>
  );
}
