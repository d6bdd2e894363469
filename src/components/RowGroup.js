import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../styles';
import { Card } from './Card';
import { Divider } from './Divider';
import { GroupLabel } from './GroupLabel';

/** A few rows in one card, with dividers and an optional `label` above. Long lists use RowList. */
export function RowGroup({ label, children }) {
  const rows = Children.toArray(children);
  if (rows.length === 0) {
    return null;
  }
  return (
    <>
      {label ? <GroupLabel>{label}</GroupLabel> : null}
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs, gap: 0 },
});
