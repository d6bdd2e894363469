// Fictional procedures for demonstration. Not for patient care.
const { buildItem } = require('./builders');

const buildProcedure = (referenceCode, category, title, steps, fields) =>
  buildItem('procedure', title, { referenceCode, category, steps, ...fields });

const PROCEDURES = [
  buildProcedure('P-1', 'Trauma', 'Tourniquet application', [
    {
      text: 'Expose the limb and find the source of bleeding.',
      image: 'wound',
    },
    {
      text: 'Place the band **2 to 3 inches above** the wound, not over a joint. Pull it tight.',
      image: 'tourniquetBand',
    },
    {
      text: 'Turn the rod until the bleeding stops and the distal pulse is gone.',
      image: 'tourniquetRod',
    },
    'Lock the rod in its clip and write the time on the strap.\n\n> Do not cover or loosen the tourniquet.',
    'If bleeding continues, place a second tourniquet above the first.',
  ]),
  buildProcedure(
    'P-2',
    'Trauma',
    'Chest decompression',
    [
      'Confirm absent breath sounds on one side with signs of shock.',
      {
        text: 'Find the second intercostal space at the midclavicular line and clean the site.',
        image: 'chestSite',
      },
      'Insert the needle just **over** the top of the third rib, at a right angle to the chest.',
      'Advance the catheter, remove the needle and secure the hub.',
      'Reassess breath sounds and blood pressure every 2 minutes.',
    ],
    { tags: ['Needle thoracostomy'], manualChapter: 'Chest trauma' },
  ),
  buildProcedure(
    'P-3',
    'Vascular access',
    'Intraosseous access',
    [
      'Choose the proximal humerus or tibia. Avoid a fractured bone.',
      'Clean the site and push the needle to the bone. One black line must show.',
      'Drill until resistance drops, then remove the stylet.',
      'Secure the hub, flush, and watch for swelling.',
    ],
    { tags: ['IO'] },
  ),
  buildProcedure('P-4', 'Airway', 'CPAP', [
    'Confirm that the patient is awake and can protect the airway.\n\n> Do not use with vomiting or a systolic pressure under 90.',
    'Connect oxygen and start at 5 cm H₂O.',
    'Let the patient hold the mask, then fasten the straps.',
    'Check the seal and repeat vital signs every 5 minutes.',
  ]),
  buildProcedure('P-5', 'Airway', 'Supraglottic airway', [
    'Preoxygenate and choose the size by ideal body weight.',
    'Lubricate the back of the cuff.',
    'Glide it along the hard palate until it seats.',
    'Confirm with **waveform capnography** and secure it.',
  ]),
  buildProcedure('P-10', 'Cardiac', 'Transcutaneous pacing', [
    { text: 'Place the pads and the limb leads.', image: 'padPlacement' },
    'Set the rate to 70.',
    'Raise the current until every spike has a wide complex after it.',
    'Confirm a matching femoral pulse, then add 10 mA.',
  ]),
];

module.exports = { PROCEDURES };
