const {
  PDFDocument,
  PDFHexString,
  PDFName,
  StandardFonts,
  rgb,
} = require('pdf-lib');
const { DEMO_NOTICE } = require('./builders');

const PAGE_SIZE = [612, 792];
const MARGIN = 60;
const TEXT_WIDTH = PAGE_SIZE[0] - 2 * MARGIN;
const LINE_HEIGHT = 22;
const BODY_SIZE = 14;
const ACCENT_COLOR = rgb(0.97, 0.58, 0.12);
const MUTED_COLOR = rgb(0.4, 0.4, 0.4);

/** Each chapter is a list of pages, and each page a list of paragraphs. */
const PROTOCOL_MANUAL = {
  title: 'Protocol manual',
  fileName: 'protocol-manual.pdf',
  mode: 'medical',
  chapters: {
    'General patient care': [
      [
        'Make the scene safe, then find and treat threats to life in order: bleeding, airway, breathing and circulation.',
        'Record two full sets of vital signs for every patient. Use a length-based tape when the weight of a child is not known.',
        'Two providers confirm the drug, dose, concentration and route aloud before every medication.',
      ],
    ],
    'Airway management': [
      [
        'Open the airway, suction it and place an adjunct. Ventilate with two hands on the mask.',
        'Confirm every advanced airway with waveform capnography, and again after each move.',
      ],
    ],
    'Cardiac arrest': [
      [
        'Work the arrest where the patient is found. Change the compressor every 2 minutes and charge the monitor before each rhythm check.',
        'For ventricular fibrillation, perform defibrillation and resume compressions at once. Give epinephrine every 3 to 5 minutes.',
      ],
      [
        'After return of circulation, get a 12-lead, keep oxygen saturation between 92% and 98%, and transport to a STEMI center.',
        'In a traumatic arrest, control bleeding and consider decompression of both sides of the chest.',
      ],
    ],
    Seizure: [
      [
        'Treat a seizure lasting 5 minutes, or a second seizure with no recovery between them, as status epilepticus.',
        'Give midazolam (Versed) IM when no IV is in place. Check blood glucose in every patient.',
      ],
      [
        'A simple febrile seizure in a child needs no medication once it has stopped. Remove extra clothing and transport.',
        'A seizure after 20 weeks of pregnancy is eclampsia until proven otherwise.',
      ],
    ],
    Stroke: [
      [
        'Find out when the patient was last known well and bring the phone number of a witness.',
        'A RACE score of 5 or more goes to Cedar Regional if that adds under 30 minutes.',
      ],
    ],
    'Chest trauma': [
      [
        'Cover an open chest wound with a vented seal and watch for rising pressure.',
        'For absent breath sounds with shock: perform needle decompression on the injured side.',
        'If the signs return, repeat the decompression with a new catheter.',
      ],
    ],
    'Trauma triage': [
      [
        'Go to the highest-level trauma center for a patient who cannot follow commands, has a systolic pressure under 90, or needs a tourniquet.',
        'Do the same for a penetrating injury of the head, neck or torso.',
      ],
      [
        'Go to any trauma center after an ejection, a fall of more than 10 feet, or a pedestrian being thrown.',
        "Injured children go to St. Brigid Children's Hospital.",
      ],
    ],
    'Death in the field': [
      [
        'Do not start resuscitation with rigor mortis, dependent lividity or a valid DNR order.',
        'Call medical control before you stop a resuscitation, and stay until law enforcement arrives.',
      ],
    ],
  },
};

const MUTUAL_AID_PLAN = {
  title: 'County mutual aid plan',
  fileName: 'mutual-aid-plan.pdf',
  mode: 'operations',
  chapters: {
    'Requesting aid': [
      [
        'The incident commander requests aid through dispatch, naming the resource type, the staging area and the radio channel.',
      ],
    ],
    Staging: [
      [
        'Incoming units report to the staging officer and stay with their apparatus until they are assigned.',
      ],
    ],
    'Water tender shuttle': [
      [
        'Outside the hydrant district, a structure fire gets three tenders and an engine at the fill site.',
      ],
    ],
  },
};

function addOutline(pdf, entries) {
  const { context } = pdf;
  const outlineRef = context.nextRef();
  const entryRefs = entries.map(() => context.nextRef());
  entries.forEach(({ title, page }, index) => {
    context.assign(
      entryRefs[index],
      context.obj({
        Title: PDFHexString.fromText(title),
        Parent: outlineRef,
        Prev: entryRefs[index - 1],
        Next: entryRefs[index + 1],
        Dest: [page.ref, 'Fit'],
      }),
    );
  });
  context.assign(
    outlineRef,
    context.obj({
      Type: 'Outlines',
      First: entryRefs[0],
      Last: entryRefs.at(-1),
      Count: entryRefs.length,
    }),
  );
  pdf.catalog.set(PDFName.of('Outlines'), outlineRef);
}

/** Returns the PDF's `bytes` and `rangesByChapter`, each `{firstPage, lastPage}`. */
async function createManualPdf({ title, chapters }, organizationName) {
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  const boldFont = await pdf.embedFont(StandardFonts.HelveticaBold);

  const addPage = (heading, paragraphs) => {
    const page = pdf.addPage(PAGE_SIZE);
    const marginStyle = { x: MARGIN, size: 10, font, color: MUTED_COLOR };
    page.drawText(`${organizationName} | ${title}`, { ...marginStyle, y: 744 });
    page.drawText(`${DEMO_NOTICE} Page ${pdf.getPageCount()}`, {
      ...marginStyle,
      y: 40,
    });
    page.drawText(heading, { x: MARGIN, y: 690, size: 24, font: boldFont });
    page.drawRectangle({
      x: MARGIN,
      y: 674,
      width: TEXT_WIDTH,
      height: 3,
      color: ACCENT_COLOR,
    });
    page.drawText(paragraphs.join('\n \n'), {
      x: MARGIN,
      y: 640,
      size: BODY_SIZE,
      font,
      maxWidth: TEXT_WIDTH,
      lineHeight: LINE_HEIGHT,
    });
    return page;
  };

  addPage(title, [DEMO_NOTICE, ...Object.keys(chapters)]);
  const rangesByChapter = {};
  const outlineEntries = Object.entries(chapters).map(([heading, pages]) => {
    const firstPage = pdf.getPageCount() + 1;
    const [page] = pages.map((paragraphs, index) =>
      addPage(index === 0 ? heading : `${heading} (continued)`, paragraphs),
    );
    rangesByChapter[heading] = { firstPage, lastPage: pdf.getPageCount() };
    return { title: heading, page };
  });
  addOutline(pdf, outlineEntries);
  return { bytes: await pdf.save(), rangesByChapter };
}

module.exports = { MUTUAL_AID_PLAN, PROTOCOL_MANUAL, createManualPdf };
