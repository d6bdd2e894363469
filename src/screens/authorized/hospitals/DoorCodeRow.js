import { useFocusEffect } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useCallback, useEffect, useState } from 'react';
import { AppState, StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { getErrorText } from '../../../api/errors';
import { ListRow, showToast, ThemedText } from '../../../components';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { revealDoorCodes } from '../../../redux/doorCodeThunks';

const REVEAL_SECONDS = 15;
// The code is already large, and shares its row with the label.
const MAX_CODE_SCALE = 1.4;

// The same for every code, so that it does not give away the length.
const MASK = '••••';

/** One door code, decrypted only while it is shown. */
export function DoorCodeRow({ hospitalId, codeIndex, label }) {
  const dispatch = useDispatch();
  const [secondsLeft, setSecondsLeft] = useState(0);
  const [code, setCode] = useState(null);
  const isRevealed = secondsLeft > 0;
  const maskCode = useCallback(() => setSecondsLeft(0), []);

  useFocusEffect(useCallback(() => maskCode, [maskCode]));

  useEffect(() => {
    if (!isRevealed) {
      return undefined;
    }
    let isCurrent = true;
    dispatch(revealDoorCodes(hospitalId))
      .then(doorCodes => isCurrent && setCode(doorCodes[codeIndex].code))
      .catch(error => {
        maskCode();
        showToast(getErrorText(error), 'error');
      });
    const intervalId = setInterval(
      () => setSecondsLeft(seconds => Math.max(seconds - 1, 0)),
      1000,
    );
    const subscription = AppState.addEventListener(
      'change',
      appState => appState !== 'active' && maskCode(),
    );
    return () => {
      isCurrent = false;
      clearInterval(intervalId);
      subscription.remove();
      setCode(null);
    };
  }, [codeIndex, dispatch, hospitalId, isRevealed, maskCode]);

  const visibleCode = isRevealed ? code : null;
  const spokenCode = visibleCode && [...visibleCode].join(' ');
  useAnnouncement(spokenCode);

  return (
    <ListRow
      icon={isRevealed ? LockOpen : Lock}
      title={label}
      subtitle={isRevealed ? `Hides in ${secondsLeft} s` : 'Tap to show'}
      aria-label={
        spokenCode
          ? `${label} door code: ${spokenCode}`
          : `Show ${label} door code`
      }
      trailing={
        <ThemedText
          variant="dose"
          color="doseText"
          maxFontSizeMultiplier={MAX_CODE_SCALE}
          style={styles.code}
        >
          {visibleCode ?? MASK}
        </ThemedText>
      }
      onPress={() => setSecondsLeft(isRevealed ? 0 : REVEAL_SECONDS)}
    />
  );
}

const styles = StyleSheet.create({
  code: { maxWidth: '50%', letterSpacing: 1, textAlign: 'right' },
});
