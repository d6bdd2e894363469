import KeyRound from 'lucide-react-native/icons/key-round';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { v4 as createUuid } from 'uuid';
import { ApiError, getErrorText } from '../../../../api/errors';
import {
  createHospital,
  deleteHospital,
  updateHospital,
} from '../../../../api/hospitals';
import {
  ConfirmSheet,
  EmptyState,
  IconButton,
  LoadingCards,
  Screen,
} from '../../../../components';
import { revealDoorCodes } from '../../../../redux/doorCodeThunks';
import { selectHospital } from '../../../../redux/slices/librarySlice';
import { selectIsOffline } from '../../../../redux/slices/syncSlice';
import { syncRecords } from '../../../../redux/syncThunks';
import { containsValues } from '../editor/containsValues';
import { EditorScreen } from '../editor/EditorScreen';
import { useEditedRecord } from '../editor/useEditedRecord';
import { useEditorSave } from '../editor/useEditorSave';
import { HospitalFields } from './HospitalFields';
import { createHospitalFields, createHospitalFormValues } from './hospitalForm';

/** The cached hospital with its door codes, which a save must send back. */
const readHospital = id => async (dispatch, getState) => {
  const hospital = selectHospital(getState(), id);
  if (!hospital) {
    throw new ApiError({
      code: 'not_found',
      message: `Hospital ${id} is not cached`,
    });
  }
  return { ...hospital, doorCodes: await dispatch(revealDoorCodes(id)) };
};

const fetchHospital = id => async (dispatch, getState) => {
  await dispatch(syncRecords());
  if (selectIsOffline(getState())) {
    throw new ApiError({
      code: 'offline',
      message: `Hospital ${id} could not be synced`,
    });
  }
  return dispatch(readHospital(id));
};

function HospitalForm({ hospital, reload }) {
  const dispatch = useDispatch();
  const { id, version } = hospital;
  const isNew = version === undefined;
  const form = useForm({ defaultValues: createHospitalFormValues(hospital) });
  const editor = useEditorSave(form, {
    routeName: 'HospitalDetail',
    id,
    isNew,
  });
  const [isDeleting, setIsDeleting] = useState(false);

  function saveHospital(values) {
    const fields = createHospitalFields(values);
    return editor.saveRecord({
      request: fields,
      write: api =>
        (isNew ? createHospital : updateHospital)(api, {
          ...fields,
          id,
          version,
        }),
      isStored: async () =>
        containsValues(await dispatch(fetchHospital(id)), fields),
      successMessage: 'Hospital saved',
    });
  }

  async function confirmDeletion() {
    await editor.deleteRecord(api => deleteHospital(api, id));
    setIsDeleting(false);
  }

  return (
    <EditorScreen
      {...{ form, editor, reload }}
      title={isNew ? 'New hospital' : 'Edit hospital'}
      actions={
        !isNew && (
          <IconButton
            icon={Trash2}
            label="Delete hospital"
            onPress={() => setIsDeleting(true)}
          />
        )
      }
      onSave={saveHospital}
    >
      <HospitalFields />
      <ConfirmSheet
        isVisible={isDeleting}
        title={`Delete ${hospital.name}?`}
        message="This removes it from every phone, with its phone numbers, door codes and pins."
        confirmLabel="Delete"
        isDestructive
        isLoading={editor.action.isRunning}
        onConfirm={confirmDeletion}
        onClose={() => setIsDeleting(false)}
      />
    </EditorScreen>
  );
}

function HospitalEditor({ initialHospital }) {
  const dispatch = useDispatch();
  const { record, formKey, reload } = useEditedRecord(
    () => initialHospital,
    (_, id) => dispatch(fetchHospital(id)),
  );
  return <HospitalForm key={formKey} hospital={record} reload={reload} />;
}

/** Route params: `{id}` to edit a hospital, or none to create one. */
export function HospitalEditorScreen({ navigation, route }) {
  const dispatch = useDispatch();
  const id = route.params?.id;
  const [hospital, setHospital] = useState(() =>
    id ? null : { id: createUuid() },
  );
  const [error, setError] = useState(null);

  useEffect(() => {
    if (id) {
      dispatch(readHospital(id)).then(setHospital, setError);
    }
  }, [dispatch, id]);

  if (hospital) {
    return <HospitalEditor initialHospital={hospital} />;
  }
  return (
    <Screen title="Edit hospital">
      {error ? (
        <EmptyState
          icon={KeyRound}
          tone="warning"
          title="This hospital cannot be edited"
          message={getErrorText(error)}
          actionLabel="Go back"
          onAction={navigation.goBack}
        />
      ) : (
        <LoadingCards />
      )}
    </Screen>
  );
}
