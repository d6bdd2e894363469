import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Plus from 'lucide-react-native/icons/plus';
import { ActivityIndicator } from 'react-native';
import { useState } from 'react';
import { fetchExport } from '../../../../api/imports';
import {
  Card,
  ErrorNotice,
  ListRow,
  RowGroup,
  Screen,
  ThemedText,
  UploadRow,
} from '../../../../components';
import { useAction } from '../../../../hooks/useAction';
import { useApi } from '../../../../hooks/useApi';
import { useTheme } from '../../../../hooks/useTheme';
import { IMPORT_KINDS } from './importKinds';
import { useCsvSaver } from './useCsvSaver';

export function FileStep({ kind, flow }) {
  const api = useApi();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const saveCsv = useCsvSaver();
  const [isTemplate, setIsTemplate] = useState(false);
  const { title, noun, guidance, manualEntryRoute } = IMPORT_KINDS[kind];
  const download = useAction(async template => {
    setIsTemplate(template);
    const text = await fetchExport(api, kind, { template });
    await saveCsv(template ? `${kind} template` : kind, text);
  });
  const getDownloadProps = template => ({
    onPress: () => download.run(template),
    trailing:
      download.isRunning && isTemplate === template ? (
        <ActivityIndicator color={colors.accentText} />
      ) : undefined,
  });

  return (
    <Screen title={title} subtitle="Step 1 of 3: choose a file">
      <Card title="Your spreadsheet">
        {guidance.map(text => (
          <ThemedText key={text} variant="secondary" color="textMuted">
            {text}
          </ThemedText>
        ))}
        <UploadRow
          label="Choose a spreadsheet"
          hint="CSV or Excel, up to 5 MB"
          progress={flow.progress}
          error={flow.errorText}
          onPress={flow.chooseFile}
        />
      </Card>
      <RowGroup label="No spreadsheet yet?">
        <ListRow
          icon={FileSpreadsheet}
          title="Save a template"
          subtitle="The column names, ready to fill in"
          {...getDownloadProps(true)}
        />
        <ListRow
          icon={Plus}
          title={`Add one ${noun}`}
          subtitle="Type it in on this phone"
          onPress={() => navigation.navigate(...manualEntryRoute)}
        />
      </RowGroup>
      <RowGroup label="Export">
        <ListRow
          icon={Download}
          title={`Export ${kind}`}
          subtitle="Edit the file, then import it again"
          {...getDownloadProps(false)}
        />
      </RowGroup>
      <ErrorNotice message={download.errorText} />
    </Screen>
  );
}
