import List from 'lucide-react-native/icons/list';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { View } from 'react-native';
import {
  Button,
  Card,
  CheckRow,
  FieldRow,
  SegmentedControl,
} from '../../../../components';
import { BodyDiagram } from './BodyDiagram';
import { BURN_EXTENTS, formatExtent, formatSurfaceName } from './burnSurfaces';

function SurfaceList({ surfaces, marks, onPressSurface }) {
  return (
    <View>
      {surfaces.map(surface => (
        <CheckRow
          key={surface.id}
          title={formatSurfaceName(surface)}
          subtitle={
            marks[surface.id]
              ? `Burned: ${formatExtent(marks[surface.id]).toLowerCase()}`
              : null
          }
          isChecked={marks[surface.id] > 0}
          onChange={() => onPressSurface(surface)}
        />
      ))}
    </View>
  );
}

/**
 * Marks surfaces on a diagram or in a list. A tap marks the chosen extent, and
 * a second tap with the same extent clears the mark.
 */
export function BurnAreaCard({ surfaces, marks, onChangeMarks }) {
  const [extent, setExtent] = useState(1);
  const [showsList, setShowsList] = useState(false);

  const toggleSurface = ({ id }) =>
    onChangeMarks({ ...marks, [id]: marks[id] === extent ? 0 : extent });
  const pickerProps = { surfaces, marks, onPressSurface: toggleSurface };

  return (
    <Card>
      <SegmentedControl
        label="How much of the area each tap marks"
        options={BURN_EXTENTS}
        value={extent}
        onChange={setExtent}
      />
      {!showsList && <BodyDiagram {...pickerProps} />}
      <FieldRow>
        <Button
          variant="text"
          icon={showsList ? PersonStanding : List}
          label={showsList ? 'Diagram' : 'List'}
          onPress={() => setShowsList(!showsList)}
        />
        <Button
          variant="text"
          icon={RotateCcw}
          label="Clear areas"
          disabled={!Object.values(marks).some(Boolean)}
          onPress={() => onChangeMarks({})}
        />
      </FieldRow>
      {showsList && <SurfaceList {...pickerProps} />}
    </Card>
  );
}
