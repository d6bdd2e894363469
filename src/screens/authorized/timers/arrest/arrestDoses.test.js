import {
  buildDoseRow,
  buildMedication,
  buildProtocol,
} from '../../../../../tests/support/builders';
import { getNextDose } from './arrestDoses';

const CHILD = { weightKg: 16, ageMonths: 48, population: 'pediatric' };

const buildShockRow = (id, dosePerKg) =>
  buildDoseRow({
    id,
    dosePerKg,
    unit: 'J',
    route: 'Pads',
    maxDose: null,
    concentrationPerMl: null,
  });

/** A request for the first of a child's shocks of 2 J/kg, then 4 J/kg. */
function buildRequest(fields) {
  const doseRows = [buildShockRow('first', 2), buildShockRow('later', 4)];
  const medicationLinks = doseRows.map(row => ({
    medicationId: 'medication',
    doseRowId: row.id,
  }));
  return {
    itemsById: {
      medication: buildMedication({ title: 'Defibrillation', doseRows }),
      protocol: buildProtocol({ title: 'Arrest', medicationLinks }),
    },
    settings: {
      protocolId: 'protocol',
      adultShockRowIds: [],
      pediatricShockRowIds: ['first', 'later'],
    },
    action: 'shock',
    givenCount: 0,
    patient: CHILD,
    ...fields,
  };
}

test('steps through the list and repeats its last row', () => {
  const amounts = [0, 1, 2, 9].map(
    givenCount => getNextDose(buildRequest({ givenCount })).doseText.amountText,
  );
  expect(amounts).toEqual(['32 J', '64 J', '64 J', '64 J']);
});

test('shows nothing when the agency chose no rows', () => {
  expect(getNextDose(buildRequest({ settings: null }))).toEqual({});
});

test('shows the rule and no dose without a patient', () => {
  expect(getNextDose(buildRequest({ patient: null }))).toEqual({
    ruleTexts: ['Pediatric: 2 J/kg'],
  });
});

test('shows no dose after ROSC', () => {
  expect(getNextDose(buildRequest({ hasRosc: true }))).toEqual({
    problem: 'Arrest doses return on re-arrest.',
  });
});

test('never gives an adult the pediatric list', () => {
  const patient = { weightKg: 80, ageMonths: null, population: 'adult' };
  expect(getNextDose(buildRequest({ patient }))).toEqual({
    problem: 'Your agency has not chosen one for adult patients.',
  });
});

test('asks for the age when the row has an age band', () => {
  const request = buildRequest({ patient: { ...CHILD, ageMonths: null } });
  request.itemsById.medication.doseRows[0].minAgeMonths = 12;
  expect(getNextDose(request)).toEqual({
    problem: 'It depends on age.',
    isAgeRequired: true,
  });
});

describe('gives a reason, and not the next row, when', () => {
  const updateFirstRow = fields => items =>
    Object.assign(items.medication.doseRows[0], fields);

  test.each([
    [
      'the row is deleted',
      items => items.medication.doseRows.shift(),
      /deleted from Defibrillation/,
    ],
    [
      'the row is unlinked',
      items => items.protocol.medicationLinks.shift(),
      /no longer linked in Arrest/,
    ],
    [
      'the medication is deleted',
      items => delete items.medication,
      /medication was deleted/,
    ],
    [
      'the medication is a draft',
      items => (items.medication.status = 'draft'),
      /medication .* unpublished/,
    ],
    [
      'the protocol is deleted',
      items => delete items.protocol,
      /protocol was deleted/,
    ],
    [
      'the protocol is a draft',
      items => (items.protocol.status = 'draft'),
      /protocol is unpublished/,
    ],
    [
      'the row excludes the weight',
      updateFirstRow({ maxWeightKg: 10 }),
      /Not for 16 kg/,
    ],
    [
      'the row became an adult row',
      updateFirstRow({ population: 'adult' }),
      /Not for a pediatric/,
    ],
    [
      'the row is no longer in joules',
      updateFirstRow({ unit: 'mg' }),
      /no longer fits/,
    ],
    [
      'the row has an unknown unit',
      updateFirstRow({ unit: 'kJ' }),
      /Update the app/,
    ],
  ])('%s', (_, changeLibrary, expectedProblem) => {
    const request = buildRequest();
    changeLibrary(request.itemsById);
    expect(getNextDose(request)).toEqual({
      problem: expect.stringMatching(expectedProblem),
    });
  });
});

test('an unlinked first row does not move the second row', () => {
  const request = buildRequest({ givenCount: 1 });
  request.itemsById.protocol.medicationLinks.shift();
  expect(getNextDose(request).doseText.amountText).toBe('64 J');
});
