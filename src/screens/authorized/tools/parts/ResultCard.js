import { View } from 'react-native';
import { Card, Notice, ThemedText } from '../../../../components';
import { bindUnits } from '../../../../utils/quantityText';
import { Figures } from './Figures';

/** The figures of a result, with its notices, illustration and formula. */
export function ResultCard({ result }) {
  const {
    figures,
    figureVariant,
    notices = [],
    illustration,
    formulaLines,
  } = result;
  return (
    <Card role="group" aria-label="Result">
      <Figures figures={figures} variant={figureVariant} />
      {notices.map(notice => (
        <Notice
          key={notice.message}
          {...notice}
          message={bindUnits(notice.message)}
        />
      ))}
      {illustration}
      <View>
        {formulaLines.map(line => (
          <ThemedText key={line} variant="secondary" color="textMuted">
            {bindUnits(line)}
          </ThemedText>
        ))}
      </View>
    </Card>
  );
}
