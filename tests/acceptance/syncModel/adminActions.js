import {
  createContentItem,
  deleteContentItem,
  fetchContentItem,
  updateContentItem,
} from '../../../src/api/content';
import { deleteDocument, uploadDocument } from '../../../src/api/documents';
import {
  createHospital,
  deleteHospital,
  updateHospital,
} from '../../../src/api/hospitals';
import {
  buildChecklist,
  buildHospital,
  buildMedication,
  buildProcedure,
  buildProtocol,
} from '../../support/builders';
import {
  buildPdfFile,
  changeDocument,
  waitForExtraction,
} from '../../support/documentWrites';
import { getRecordIds } from './model';

// The library stays small, so that steps often touch the same records.
const MAX_RECORD_COUNTS = { content: 12, document: 3, hospital: 4 };
const ITEM_BUILDERS = [
  buildChecklist,
  buildMedication,
  buildProcedure,
  buildProtocol,
];

const getStatus = isPublished => (isPublished ? 'published' : 'draft');

const isFull = (model, targetType) =>
  getRecordIds(model, targetType).length >= MAX_RECORD_COUNTS[targetType];

/** Makes an action of `change(model, step, id, record)` on a random record. */
const withRecord = (targetType, change) => async (model, step) => {
  const id = step.pick(getRecordIds(model, targetType));
  if (id) {
    await change(model, step, id, model.records.get(id));
  }
};

const createDeleteAction = (targetType, deleteRecord) =>
  withRecord(targetType, async (model, _, id) => {
    await deleteRecord(model.api, id);
    model.records.delete(id);
  });

async function changeItem(api, id, changes) {
  await updateContentItem(api, {
    ...(await fetchContentItem(api, id)),
    ...changes,
  });
}

/** Writes by the admin, as `[weight, action]`. Each also updates the model. */
export const ADMIN_ACTIONS = {
  createItem: [
    8,
    async (model, { pick, title }) => {
      if (!isFull(model, 'content')) {
        const isPublished = pick([true, true, false]);
        const medicationId = pick(getRecordIds(model, 'content'));
        const linkedItem =
          medicationId && (await fetchContentItem(model.api, medicationId));
        const fields = { title, status: getStatus(isPublished) };
        const { id } = await createContentItem(
          model.api,
          linkedItem?.type === 'medication'
            ? buildProtocol({ ...fields, medications: [linkedItem] })
            : pick(ITEM_BUILDERS)(fields),
        );
        model.records.set(id, { targetType: 'content', title, isPublished });
      }
    },
  ],
  editItem: [
    8,
    withRecord('content', async ({ api }, { title }, id, record) => {
      await changeItem(api, id, { title });
      record.title = title;
    }),
  ],
  toggleItemStatus: [
    8,
    withRecord('content', async ({ api }, _, id, record) => {
      record.isPublished = !record.isPublished;
      await changeItem(api, id, { status: getStatus(record.isPublished) });
    }),
  ],
  attachDocument: [
    4,
    withRecord('content', async (model, { pick }, id, record) => {
      const attachedIds = [...model.records.values()].map(
        item => item.documentId,
      );
      record.documentId = pick([
        undefined,
        ...getRecordIds(model, 'document').filter(
          documentId => !attachedIds.includes(documentId),
        ),
      ]);
      await changeItem(model.api, id, {
        documentIds: record.documentId ? [record.documentId] : [],
      });
    }),
  ],
  deleteItem: [5, createDeleteAction('content', deleteContentItem)],

  createHospital: [
    2,
    async (model, { title }) => {
      if (!isFull(model, 'hospital')) {
        const { id } = await createHospital(
          model.api,
          buildHospital({ name: title }),
        );
        model.records.set(id, {
          targetType: 'hospital',
          title,
          isPublished: true,
          version: 1,
        });
      }
    },
  ],
  editHospital: [
    2,
    withRecord('hospital', async ({ api }, { title, index }, id, record) => {
      const doorCodes = [{ label: 'Bay', code: `${index}#` }];
      const { version } = await updateHospital(
        api,
        buildHospital({ id, name: title, doorCodes, version: record.version }),
      );
      Object.assign(record, { title, version });
    }),
  ],
  deleteHospital: [1, createDeleteAction('hospital', deleteHospital)],

  uploadDocument: [
    2,
    async (model, { pick, title }) => {
      if (!isFull(model, 'document')) {
        const isPublished = pick([true, false]);
        const { id } = await uploadDocument(model.api, {
          file: await buildPdfFile(title),
          title,
          mode: 'medical',
          status: getStatus(isPublished),
        });
        await waitForExtraction(model.api, id);
        model.records.set(id, { targetType: 'document', title, isPublished });
      }
    },
  ],
  replaceDocument: [
    1,
    withRecord('document', async ({ api }, { title }, id, record) => {
      await changeDocument(api, id, { title, file: await buildPdfFile(title) });
      record.title = title;
    }),
  ],
  toggleDocumentStatus: [
    3,
    withRecord('document', async ({ api }, _, id, record) => {
      record.isPublished = !record.isPublished;
      await changeDocument(api, id, { status: getStatus(record.isPublished) });
    }),
  ],
  deleteDocument: [
    1,
    withRecord('document', async (model, _, id) => {
      if (![...model.records.values()].some(item => item.documentId === id)) {
        await deleteDocument(model.api, id);
        model.records.delete(id);
      }
    }),
  ],

  toggleRole: [
    3,
    async ({ api, users }, { pick }) => {
      const user = pick(users);
      user.role = user.role === 'admin' ? 'member' : 'admin';
      await api.put(`/members/${user.memberId}`, { role: user.role });
    },
  ],
};
