import { useWindowDimensions } from 'react-native';
import { Screen, ThemedText } from '../../../../components';
import { PatientBar } from '../../../../components/patient/PatientBar';
import { PinButton } from '../../../../components/pins/PinButton';
import { useAnnouncement } from '../../../../hooks/useAnnouncement';
import { useKeyboardVisibility } from '../../../../hooks/useKeyboardVisibility';
import { ResultCard } from './ResultCard';
import { ResultFooter } from './ResultFooter';

// In a shorter window, or under larger text, the result card starts below the visible area.
const MIN_TALL_WINDOW_HEIGHT = 780;

/**
 * @typedef {object} CalculatorResult
 * @property {{label: string, text: string, detail?: string}[]} [figures] Drawn in a card after the inputs.
 * @property {string} [figureVariant] A smaller text variant, for long figures.
 * @property {{text: string, detail?: string, badge?: object, notice?: object}} [summary] The footer's text; the first figure by default.
 * @property {{message: string, tone?: string}[]} [notices]
 * @property {React.ReactNode} [illustration]
 * @property {string[]} [formulaLines] The formula with the entered values.
 */

function getSummary({ summary, figures }) {
  return summary ?? { text: figures[0].text, detail: figures[0].label };
}

function formatFigure({ label, text, detail }) {
  const detailText = detail ? ` (${detail.replace('\n', '. ')})` : '';
  return `${label}: ${text}${detailText}`;
}

function formatSummary({ text, badge, detail }) {
  return [text, badge?.label, detail].filter(Boolean).join(', ');
}

function listResultLines({ figures, summary, notices = [] }) {
  return [
    ...(figures?.map(formatFigure) ?? [formatSummary(summary)]),
    ...notices.map(notice => notice.message),
  ];
}

/**
 * The frame of every calculator: its inputs, live result, source and footer.
 *
 * @param {object} props
 * @param {import('../registry').Tool} props.tool
 * @param {CalculatorResult | null} props.result Null until the input is valid.
 * @param {string} props.source
 * @param {string} [props.subject] The first line of the copied text; the title by default.
 * @param {string} [props.pendingText] Stands in the footer until there is a result.
 * @param {boolean} [props.usesPatient]
 * @param {boolean} [props.pinsResult] Keeps the result in the footer, where it
 *   otherwise shows only above an open keyboard or in a short window.
 * @param {React.ReactNode} [props.afterResult]
 */
export function CalculatorScreen({
  tool,
  title = tool.title,
  subtitle,
  subject = title,
  result,
  source,
  pendingText,
  usesPatient = false,
  pinsResult = false,
  headerContent,
  afterResult,
  children,
}) {
  const { height, fontScale } = useWindowDimensions();
  const isShortWindow = height / fontScale < MIN_TALL_WINDOW_HEIGHT;
  const showsSummary = useKeyboardVisibility() || isShortWindow || pinsResult;
  const resultLines = result ? listResultLines(result) : [];
  useAnnouncement(resultLines.join('. '));

  return (
    <Screen
      title={title}
      subtitle={subtitle}
      actions={<PinButton targetType="tool" targetId={tool.id} />}
      headerContent={
        <>
          {usesPatient && <PatientBar />}
          {headerContent}
        </>
      }
      footer={
        <ResultFooter
          summary={result && showsSummary ? getSummary(result) : null}
          pendingText={result ? null : pendingText}
          copyText={
            result &&
            [subject, ...resultLines, ...(result.formulaLines ?? [])].join('\n')
          }
        />
      }
    >
      {children}
      {result?.figures && <ResultCard result={result} />}
      {afterResult}
      <ThemedText variant="caption" color="textMuted">
        Source: {source}
      </ThemedText>
    </Screen>
  );
}
