import Ban from 'lucide-react-native/icons/ban';
import { Fragment } from 'react';
import { POPULATION_LABELS } from '../../../../calculators';
import { Card, GroupLabel, Notice, ThemedText } from '../../../../components';
import { DoseChangeBadge } from '../../../../components/changes/DoseChangeBadge';
import { DoseChip } from '../../../../components/dose/DoseChip';

const listIndications = doseRows =>
  [...new Set(doseRows.map(row => row.indication || ''))].sort(
    (first, second) => Boolean(first) - Boolean(second),
  );

/** Doses, contraindications and indications. `population` limits the doses, and `dosesFooter` follows them. */
export function MedicationBody({ item, population, dosesFooter }) {
  const { contraindications = [], indications = [] } = item.body;
  // A row of a population that this version does not know stays visible, with its notice.
  const doseRows = item.doseRows.filter(
    row =>
      !population ||
      row.population === population ||
      !POPULATION_LABELS[row.population],
  );

  return (
    <>
      <Card title="Doses">
        {doseRows.length === 0 && (
          <ThemedText color="textMuted">
            {population
              ? `No ${population} dose is listed.`
              : 'No dose is listed.'}
          </ThemedText>
        )}
        {listIndications(doseRows).map(indication => (
          <Fragment key={indication}>
            {indication ? <GroupLabel>{indication}</GroupLabel> : null}
            {doseRows
              .filter(row => (row.indication || '') === indication)
              .map(row => (
                <DoseChip
                  key={row.id}
                  medication={item}
                  doseRow={row}
                  showsMedicationName={false}
                  badge={
                    <DoseChangeBadge medication={item} doseRowId={row.id} />
                  }
                />
              ))}
          </Fragment>
        ))}
        {doseRows.length > 0 && dosesFooter}
      </Card>
      {contraindications.length > 0 && (
        <Card title="Contraindications">
          {contraindications.map((text, index) => (
            <Notice key={index} tone="danger" icon={Ban} message={text} />
          ))}
        </Card>
      )}
      {indications.length > 0 && (
        <Card title="Indications">
          <ThemedText>{indications.join('\n')}</ThemedText>
        </Card>
      )}
    </>
  );
}
