import { StyleSheet, View } from 'react-native';
import {
  FieldMessage,
  SegmentedControl,
  SwitchRow,
  TextField,
} from '../../../../../components';
import { useServices } from '../../../../../hooks/useServices';
import { spacing } from '../../../../../styles';

const TIMING_OPTIONS = [
  { value: 'now', label: 'Now' },
  { value: 'scheduled', label: 'Schedule' },
  { value: 'later', label: 'Not yet' },
];

const TIMING_HINTS = {
  now: 'Crews get it at their next sync.',
  scheduled: 'Crews keep the current version until then.',
  later: 'Saved as a pending change. Crews keep the current version.',
};

/** When a change goes live, and how crews are told. `onChange` takes the changed keys of `options`. */
export function PublicationFields({
  options,
  canSchedule,
  scheduleError,
  onChange,
}) {
  const { DateTimeInput } = useServices();
  return (
    <View style={styles.fields}>
      {canSchedule && (
        <>
          <SegmentedControl
            label="When to publish"
            options={TIMING_OPTIONS}
            value={options.timing}
            onChange={timing => onChange({ timing })}
          />
          {options.timing === 'scheduled' && (
            <DateTimeInput
              label="Effective"
              mode="datetime"
              value={options.effectiveAt}
              minimumDate={new Date()}
              onChange={effectiveAt => onChange({ effectiveAt })}
            />
          )}
          <FieldMessage
            error={scheduleError}
            hint={TIMING_HINTS[options.timing]}
          />
        </>
      )}
      <TextField
        label="Note for crews (optional)"
        placeholder="What changed, and why"
        multiline
        maxLength={5000}
        value={options.changeNote}
        onChangeText={changeNote => onChange({ changeNote })}
      />
      <View>
        <SwitchRow
          title="Require acknowledgement"
          subtitle="Each member confirms they read it"
          value={options.requiresAcknowledgement}
          onChange={requiresAcknowledgement =>
            onChange({ requiresAcknowledgement })
          }
        />
        <SwitchRow
          title="Notify members"
          subtitle="Sends a notification when it goes live"
          value={options.notifyMembers}
          onChange={notifyMembers => onChange({ notifyMembers })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.sm },
});
