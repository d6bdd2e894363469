import Search from 'lucide-react-native/icons/search';
import { Fragment } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  FieldRow,
  GroupLabel,
  IconButton,
  Screen,
  Tile,
} from '../../../components';
import { PatientBar } from '../../../components/patient/PatientBar';
import { selectMode } from '../../../redux/slices/preferencesSlice';
import { splitIntoRows } from '../../../utils/splitIntoRows';
import { openTool, TOOLS } from './registry';

/** Every group, with those of `mode` first. */
function listGroups(mode) {
  const orderedTools = [
    ...TOOLS.filter(tool => tool.mode === mode),
    ...TOOLS.filter(tool => tool.mode !== mode),
  ];
  return [...new Set(orderedTools.map(tool => tool.group))].map(group => ({
    group,
    tools: orderedTools.filter(tool => tool.group === group),
  }));
}

export function ToolsScreen({ navigation }) {
  const mode = useSelector(selectMode);
  return (
    <Screen
      title="Tools"
      actions={
        <IconButton
          icon={Search}
          label="Search"
          onPress={() => navigation.navigate('Search')}
        />
      }
      headerContent={<PatientBar showsSetButton />}
    >
      {listGroups(mode).map(({ group, tools }) => (
        <Fragment key={group}>
          <GroupLabel>{group}</GroupLabel>
          {splitIntoRows(tools, 2).map(pair => (
            <FieldRow key={pair[0].id}>
              {pair.map(({ id, icon, title, subtitle }) => (
                <Tile
                  key={id}
                  {...{ icon, title, subtitle }}
                  onPress={() => openTool(navigation, id)}
                />
              ))}
              {pair.length === 1 && <View />}
            </FieldRow>
          ))}
        </Fragment>
      ))}
    </Screen>
  );
}
