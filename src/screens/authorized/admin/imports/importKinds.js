export const IMPORT_KINDS = {
  medications: {
    title: 'Import medications',
    noun: 'medication',
    manualEntryRoute: [
      'ContentEditor',
      { type: 'medication', mode: 'medical' },
    ],
    guidance: [
      'Put one dose on each row, with the medication, population, route and unit.',
      'New medications arrive as drafts, and changes to published ones wait as pending changes. Crews see nothing until you publish.',
    ],
  },
  hospitals: {
    title: 'Import hospitals',
    noun: 'hospital',
    manualEntryRoute: ['HospitalEditor'],
    guidance: [
      'Put one hospital on each row. Only its name is required; add a latitude and longitude to sort by distance.',
      'A row with the same name and address updates that hospital. Door codes are never imported or exported.',
    ],
  },
};

export const IMPORT_ERROR_TEXTS = {
  file_too_large: 'This file is over 5 MB. Divide it into smaller files.',
  not_a_spreadsheet:
    'This file can’t be read. Save it as .xlsx without a password, or as CSV UTF-8.',
  spreadsheet_not_utf8:
    'This file isn’t saved as UTF-8. In Excel, choose File, Save As, then “CSV UTF-8” or “Excel Workbook”.',
  spreadsheet_empty: 'This file has no rows below its column names.',
  too_many_rows:
    'This file has more than 10,000 rows. Divide it into smaller files.',
  too_many_columns:
    'This file has more than 200 columns. Delete the ones you don’t need.',
  file_too_complex:
    'This workbook is too large to read. Save the sheet you need as CSV UTF-8.',
  import_invalid:
    'Your library changed since this preview, so nothing was imported. Go back and preview again.',
};
