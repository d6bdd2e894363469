import { useNavigation } from '@react-navigation/native';
import Activity from 'lucide-react-native/icons/activity';
import BookOpen from 'lucide-react-native/icons/book-open';
import Metronome from 'lucide-react-native/icons/metronome';
import Plus from 'lucide-react-native/icons/plus';
import Syringe from 'lucide-react-native/icons/syringe';
import Zap from 'lucide-react-native/icons/zap';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { IconButton, OptionSheet } from '../../../../components';
import {
  ConfirmPatientBar,
  PatientBar,
} from '../../../../components/patient/PatientBar';
import { usePatient } from '../../../../hooks/usePatient';
import { selectContentItemsById } from '../../../../redux/slices/librarySlice';
import { metronomeToggled } from '../../../../redux/slices/timersSlice';
import {
  isPatientOfArrest,
  logEvent,
  selectArrestSettings,
} from '../../../../redux/timerThunks';
import { bindUnits } from '../../../../utils/quantityText';
import { formatCount } from '../../../../utils/text';
import { countEvents, findCurrentRosc } from '../../../../utils/timers';
import { ClockCard } from '../parts/ClockCard';
import { useSingleTapHandler } from '../parts/DoubleTapGuard';
import { ButtonRow, LogButton } from '../parts/LogButton';
import { RunningTimerScreen } from '../parts/RunningTimerScreen';
import { formatRowTitle, getNextDose } from './arrestDoses';
import { MetronomePulse } from './MetronomePulse';
import { NextDoseCard } from './NextDoseCard';
import { listOtherEventOptions } from './otherEvents';
import { RhythmSheet } from './RhythmSheet';

function useArrestPatient(timer) {
  const { patient, expiredPatient } = usePatient();
  return patient && isPatientOfArrest(patient, timer)
    ? { patient, unconfirmedPatient: null }
    : { patient: null, unconfirmedPatient: patient ?? expiredPatient };
}

function HeaderActions({ timer, protocol }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  return (
    <>
      {protocol?.status === 'published' && (
        <IconButton
          icon={BookOpen}
          label={`Open ${protocol.title}`}
          onPress={() =>
            navigation.navigate('ContentDetail', { id: protocol.id })
          }
        />
      )}
      <IconButton
        role="switch"
        aria-checked={timer.isMetronomeOn}
        icon={Metronome}
        label="Metronome"
        color={timer.isMetronomeOn ? 'accentText' : 'text'}
        onPress={() => dispatch(metronomeToggled({ kind: timer.kind }))}
      />
    </>
  );
}

function OtherEventSheet({ onLog, onClose, ...doseContext }) {
  const options = listOtherEventOptions(doseContext);
  const logOption = useSingleTapHandler(index =>
    onLog('other', options[index].label, options[index].detail),
  );
  return (
    <OptionSheet
      isVisible
      title="Log another event"
      options={options}
      onSelect={logOption}
      onClose={onClose}
    />
  );
}

export function RunningArrest({ timer }) {
  const dispatch = useDispatch();
  const itemsById = useSelector(selectContentItemsById);
  const settings = useSelector(selectArrestSettings);
  const { patient, unconfirmedPatient } = useArrestPatient(timer);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  const hasRosc = Boolean(findCurrentRosc(timer));
  const doseContext = { itemsById, settings, patient, hasRosc };
  const [epinephrine, shock] = ['epinephrine', 'shock'].map(action =>
    getNextDose({
      ...doseContext,
      action,
      givenCount: countEvents(timer, action),
      isPatientUnconfirmed: Boolean(unconfirmedPatient),
    }),
  );
  const epinephrineTitle = epinephrine.doseRow
    ? formatRowTitle(epinephrine)
    : 'Epinephrine';
  const shockCount = countEvents(timer, 'shock');
  const shockTitle = `Shock ${shockCount + 1}`;

  // On a small phone the shock's card is out of view.
  const shockLabel = shock.doseText
    ? bindUnits(`Shock ${shock.doseText.amountText}`)
    : 'Shock';

  // The log takes the text of this render, so no later change can alter it.
  const addEvent = (type, label, detail) =>
    dispatch(logEvent(timer.kind, { type, label, detail }));

  return (
    <RunningTimerScreen
      timer={timer}
      actions={
        <HeaderActions
          timer={timer}
          protocol={itemsById[settings?.protocolId]}
        />
      }
      headerContent={
        unconfirmedPatient ? (
          <ConfirmPatientBar patient={unconfirmedPatient} />
        ) : (
          <PatientBar showsSetButton />
        )
      }
      buttonRows={
        <>
          <ButtonRow>
            <LogButton
              icon={Syringe}
              label="Epi given"
              disabled={hasRosc}
              onPress={() =>
                addEvent(
                  'epinephrine',
                  epinephrineTitle,
                  epinephrine.doseText?.summaryText,
                )
              }
            />
            <LogButton
              icon={Zap}
              label={shockLabel}
              disabled={hasRosc}
              onPress={() =>
                addEvent('shock', shockTitle, shock.doseText?.summaryText)
              }
            />
          </ButtonRow>
          <ButtonRow>
            <LogButton
              variant="secondary"
              icon={Activity}
              label="Rhythm"
              onPress={() => {
                addEvent('rhythm', 'Rhythm check');
                setOpenSheet('rhythm');
              }}
            />
            <LogButton
              variant="secondary"
              icon={Plus}
              label="Other"
              onPress={() => setOpenSheet('other')}
            />
          </ButtonRow>
        </>
      }
      mainButton={
        <LogButton
          variant={hasRosc ? 'danger' : 'primary'}
          label={hasRosc ? 'Re-arrest' : 'ROSC'}
          onPress={() =>
            hasRosc
              ? addEvent('rearrest', 'Re-arrest')
              : addEvent('rosc', 'ROSC')
          }
        />
      }
    >
      <ClockCard timer={timer} countText={formatCount(shockCount, 'shock')}>
        {timer.isMetronomeOn && !hasRosc && <MetronomePulse />}
      </ClockCard>
      <NextDoseCard
        {...{ timer, patient }}
        action="epinephrine"
        title={epinephrineTitle}
        dose={epinephrine}
      />
      <NextDoseCard
        {...{ timer, patient }}
        action="shock"
        title="Next shock"
        dose={shock}
      />
      <RhythmSheet isVisible={openSheet === 'rhythm'} onClose={closeSheet} />
      {openSheet === 'other' && (
        <OtherEventSheet
          {...doseContext}
          onLog={addEvent}
          onClose={closeSheet}
        />
      )}
    </RunningTimerScreen>
  );
}
