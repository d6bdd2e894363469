import {
  buildSyncedDocument,
  setUpStubbedDevice,
} from '../../tests/support/stubSync';
import { selectDocuments } from '../redux/slices/librarySlice';
import { buildCatalog } from './catalog';

const PAGE_COUNT = 2000;
const FILLER = 'electrocardiographically '.repeat(168);

const context = setUpStubbedDevice();

test('finds all of 8 MB of page text after a relaunch offline', async () => {
  const { device } = context;
  const pageTexts = Array.from(
    { length: PAGE_COUNT },
    (_, index) => `${FILLER}marker ${index + 1}`,
  );
  await context.syncWith({
    documents: [buildSyncedDocument('manual', { pageTexts })],
  });
  device.setFaults({ isOffline: true });

  await device.relaunch();

  const catalog = buildCatalog({ documents: device.select(selectDocuments) });
  const { groups } = await device
    .getDependencies()
    .searchIndex.search('marker', { catalog });
  expect(pageTexts.join('').length).toBeGreaterThan(8 * 1024 * 1024);
  expect(groups).toMatchObject([{ type: 'page', count: PAGE_COUNT }]);
});
