import { showToast } from '../../../components';
import { useServices } from '../../../hooks/useServices';
import { hasCoordinates } from './distance';

/** Hands off to the phone and map apps. `openDirections` is null for a hospital with no location. */
export function useHospitalActions(hospital) {
  const { linking } = useServices();
  const { lat, lng, addressText, name } = hospital;
  const callPhone = ({ number }) =>
    linking
      .openPhone(number)
      .catch(() =>
        showToast(
          `This device cannot place the call. Dial ${number}.`,
          'error',
        ),
      );
  const openDirections = () =>
    linking
      .openDirections({ lat, lng, addressText, name })
      .catch(() => showToast('No map app could be opened.', 'error'));
  return {
    callPhone,
    openDirections:
      hasCoordinates(hospital) || addressText ? openDirections : null,
  };
}
