import Baby from 'lucide-react-native/icons/baby';
import Brain from 'lucide-react-native/icons/brain';
import Cylinder from 'lucide-react-native/icons/cylinder';
import IvBag from 'lucide-react-native/icons/iv-bag';
import Droplet from 'lucide-react-native/icons/droplet';
import Droplets from 'lucide-react-native/icons/droplets';
import Eye from 'lucide-react-native/icons/eye';
import FireExtinguisher from 'lucide-react-native/icons/fire-extinguisher';
import Flame from 'lucide-react-native/icons/flame';
import Gauge from 'lucide-react-native/icons/gauge';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Ruler from 'lucide-react-native/icons/ruler';
import PersonHeight from 'lucide-react-native/icons/person-height';
import ScanFace from 'lucide-react-native/icons/scan-face';
import Spline from 'lucide-react-native/icons/spline';
import Syringe from 'lucide-react-native/icons/syringe';
import Wind from 'lucide-react-native/icons/wind';
import { TIMER_ICONS } from '../../../components/timers/timerIcons';
import { BurnCalculator } from './burn/BurnCalculator';
import { DoseCalculator } from './dosing/DoseCalculator';
import { DripRateCalculator } from './dosing/DripRateCalculator';
import { InfusionRateCalculator } from './dosing/InfusionRateCalculator';
import { FireFlowCalculator } from './fireground/FireFlowCalculator';
import { PumpPressureCalculator } from './fireground/PumpPressureCalculator';
import { SmoothBoreCalculator } from './fireground/SmoothBoreCalculator';
import {
  EttSizeCalculator,
  PediatricVitalsCalculator,
} from './pediatric/AgeCalculators';
import { BroselowCalculator } from './pediatric/BroselowCalculator';
import { ScoreCalculator } from './scores/ScoreCalculator';
import {
  APGAR_SCORE,
  CINCINNATI_SCORE,
  GCS_SCORE,
  RACE_SCORE,
} from './scores/scoreDefinitions';
import {
  IdealBodyWeightCalculator,
  TidalVolumeCalculator,
} from './ventilation/HeightCalculators';
import { OxygenDurationCalculator } from './ventilation/OxygenDurationCalculator';

/**
 * @typedef {object} Tool
 * @property {string} id Stored in pins, so it never changes.
 * @property {string} title
 * @property {string} subtitle
 * @property {React.ComponentType} icon
 * @property {'medical' | 'operations'} mode
 * @property {string} group Its heading on the Tools tab.
 * @property {string[]} keywords Other words that search finds it by.
 * @property {React.ComponentType} [Component] Shown by the Tool route, with
 *   the `tool` and the route's params as props.
 * @property {import('./scores/ScoreCalculator').Score} [score] For ScoreCalculator.
 * @property {string} [routeName] Opened in place of the Tool route.
 */

const createGroup = (group, mode, tools) =>
  tools.map(tool => ({ ...tool, group, mode }));

/** @type {Tool[]} In the order of the Tools tab. */
export const TOOLS = [
  ...createGroup('Treatment', 'medical', [
    {
      id: 'arrestTimer',
      title: 'Arrest timer',
      subtitle: 'Cycles, epi, shocks',
      icon: TIMER_ICONS.arrest,
      routeName: 'ArrestTimer',
      keywords: ['cardiac', 'CPR', 'code', 'metronome', 'ROSC', 'summary'],
    },
    {
      id: 'dose',
      title: 'Weight-based dose',
      subtitle: 'mg and mL',
      icon: Syringe,
      Component: DoseCalculator,
      keywords: ['dosing', 'drug', 'mg/kg', 'syringe'],
    },
    {
      id: 'dripRate',
      title: 'Drip rate',
      subtitle: 'gtt/min',
      icon: IvBag,
      Component: DripRateCalculator,
      keywords: ['drops', 'IV', 'fluid', 'drop factor'],
    },
    {
      id: 'infusionRate',
      title: 'Infusion rate',
      subtitle: 'Dose to mL/h',
      icon: Droplet,
      Component: InfusionRateCalculator,
      keywords: ['drip', 'pump', 'pressor', 'mcg/kg/min', 'gtt'],
    },
  ]),
  ...createGroup('Assessment', 'medical', [
    {
      id: 'gcs',
      title: 'GCS',
      subtitle: 'Consciousness',
      icon: Eye,
      Component: ScoreCalculator,
      score: GCS_SCORE,
      keywords: ['Glasgow Coma Scale', 'head injury', 'neuro', 'score'],
    },
    {
      id: 'cincinnati',
      title: 'Cincinnati',
      subtitle: 'Stroke screen',
      icon: ScanFace,
      Component: ScoreCalculator,
      score: CINCINNATI_SCORE,
      keywords: ['CPSS', 'CVA', 'FAST', 'facial droop', 'scale'],
    },
    {
      id: 'race',
      title: 'RACE scale',
      subtitle: 'Large-vessel stroke',
      icon: Brain,
      Component: ScoreCalculator,
      score: RACE_SCORE,
      keywords: ['LVO', 'CVA', 'occlusion', 'score'],
    },
    {
      id: 'burn',
      title: 'Burn',
      subtitle: '%TBSA and Parkland',
      icon: Flame,
      Component: BurnCalculator,
      keywords: [
        'burns',
        'assessment',
        'rule of nines',
        'Lund-Browder',
        'body surface area',
      ],
    },
  ]),
  ...createGroup('Pediatric', 'medical', [
    {
      id: 'broselow',
      title: 'Broselow',
      subtitle: 'Length to color',
      icon: Ruler,
      Component: BroselowCalculator,
      keywords: ['tape', 'pediatric', 'child', 'weight', 'zone'],
    },
    {
      id: 'apgar',
      title: 'APGAR',
      subtitle: 'Newborn',
      icon: Baby,
      Component: ScoreCalculator,
      score: APGAR_SCORE,
      keywords: ['birth', 'delivery', 'neonate', 'score'],
    },
    {
      id: 'pediatricVitals',
      title: 'Pediatric vitals',
      subtitle: 'Normal by age',
      icon: HeartPulse,
      Component: PediatricVitalsCalculator,
      keywords: [
        'vital signs',
        'heart rate',
        'respirations',
        'blood pressure',
        'hypotension',
        'child',
      ],
    },
    {
      id: 'ettSize',
      title: 'ETT size',
      subtitle: 'Tube and depth',
      icon: Spline,
      Component: EttSizeCalculator,
      keywords: ['endotracheal', 'intubation', 'airway', 'pediatric', 'cuffed'],
    },
  ]),
  ...createGroup('Ventilation and oxygen', 'medical', [
    {
      id: 'idealBodyWeight',
      title: 'Ideal body weight',
      subtitle: 'IBW from height',
      icon: PersonHeight,
      Component: IdealBodyWeightCalculator,
      keywords: ['Devine', 'predicted'],
    },
    {
      id: 'tidalVolume',
      title: 'Tidal volume',
      subtitle: '6–8 mL/kg IBW',
      icon: Wind,
      Component: TidalVolumeCalculator,
      keywords: ['ventilator', 'Vt', 'lung'],
    },
    {
      id: 'oxygenDuration',
      title: 'Oxygen duration',
      subtitle: 'Minutes left',
      icon: Cylinder,
      Component: OxygenDurationCalculator,
      keywords: ['O2', 'cylinder', 'tank', 'bottle'],
    },
  ]),
  ...createGroup('Fireground', 'operations', [
    {
      id: 'incidentTimer',
      title: 'Incident timer',
      subtitle: 'PAR and benchmarks',
      icon: TIMER_ICONS.incident,
      routeName: 'IncidentTimer',
      keywords: ['accountability', 'command', 'clock', 'summary'],
    },
    {
      id: 'pumpPressure',
      title: 'Pump pressure',
      subtitle: 'With friction loss',
      icon: Gauge,
      Component: PumpPressureCalculator,
      keywords: ['PDP', 'discharge', 'hose', 'hydraulics', 'psi'],
    },
    {
      id: 'smoothBoreFlow',
      title: 'Smooth-bore flow',
      subtitle: 'Tip size to gpm',
      icon: Droplets,
      Component: SmoothBoreCalculator,
      keywords: ['nozzle', 'solid stream', 'hydraulics'],
    },
    {
      id: 'fireFlow',
      title: 'Needed fire flow',
      subtitle: 'Building size to gpm',
      icon: FireExtinguisher,
      Component: FireFlowCalculator,
      keywords: ['NFA', 'NFF', 'water supply', 'exposures'],
    },
  ]),
];

/** Undefined for an id that this version does not have. */
export function getTool(id) {
  return TOOLS.find(tool => tool.id === id);
}

export function openTool(navigation, id) {
  navigation.navigate(getTool(id)?.routeName ?? 'Tool', { toolId: id });
}
