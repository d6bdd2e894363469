import { HospitalDetailScreen } from '../../screens/authorized/hospitals/HospitalDetailScreen';
import { HospitalsScreen } from '../../screens/authorized/hospitals/HospitalsScreen';

export const tabRoutes = { Hospitals: HospitalsScreen };

export const stackRoutes = { HospitalDetail: HospitalDetailScreen };
