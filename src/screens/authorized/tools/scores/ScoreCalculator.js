import {
  Card,
  Notice,
  SegmentedControl,
  ThemedText,
} from '../../../../components';
import { ChoiceGrid } from '../../../../components/calculator/ChoiceGrid';
import { usePatient } from '../../../../hooks/usePatient';
import {
  usePatientFindings,
  usePatientScopedState,
} from '../../../../hooks/usePatientInputs';
import { CalculatorScreen } from '../parts/CalculatorScreen';

/**
 * @typedef {object} Score
 * @property {string} title
 * @property {string} source
 * @property {string} [note] A caution, shown after the items.
 * @property {{value: string, label: string}[]} [variants] Alternative wordings.
 * @property {(patient: object | null) => string} [getDefaultVariant]
 * @property {(answers: object, variant?: string) => {name: string, title: string, instruction?: string, options: object[]}[]} listItems
 * @property {(answers: object) => {text: string, detail: string, badge?: object}} summarize
 */

/** The screen of any tool that has a `score`. No answer is preselected. */
export function ScoreCalculator({ tool }) {
  const { score } = tool;
  const { patient } = usePatient();
  const [answers, setAnswers] = usePatientFindings({});
  const [chosenVariant, setVariant] = usePatientScopedState(patient, null);
  const variant = chosenVariant ?? score.getDefaultVariant?.(patient);
  const items = score.listItems(answers, variant);
  const openItems = items.filter(item => answers[item.name] === undefined);

  return (
    <CalculatorScreen
      tool={tool}
      title={score.title}
      source={score.source}
      usesPatient={Boolean(score.variants)}
      pinsResult
      result={
        openItems.length === 0 ? { summary: score.summarize(answers) } : null
      }
      pendingText={`Choose ${openItems.map(item => item.title.toLowerCase()).join(', ')}`}
      headerContent={
        score.variants && (
          <SegmentedControl
            label="Wording"
            options={score.variants}
            value={variant}
            onChange={setVariant}
          />
        )
      }
    >
      {items.map(({ name, title, instruction, options }) => (
        <Card key={name} title={title}>
          {instruction ? (
            <ThemedText variant="secondary" color="textMuted">
              {instruction}
            </ThemedText>
          ) : null}
          <ChoiceGrid
            label={title}
            options={options.map(option => ({
              ...option,
              label: `${title} ${[option.title, option.caption].filter(Boolean).join(', ')}`,
            }))}
            value={answers[name] ?? null}
            maxColumnCount={4}
            minTileWidth={options.length === 4 ? 74 : 80}
            isDense={options.length > 3}
            onSelect={value => setAnswers({ ...answers, [name]: value })}
          />
        </Card>
      ))}
      {score.note ? <Notice tone="accent" message={score.note} /> : null}
    </CalculatorScreen>
  );
}
