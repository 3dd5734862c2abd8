import { addDays, type CalendarDate } from '@/models/calendar-date';

// Every device, company, number and product code here is invented.

const PMA_REVIEW_DAY_COUNT = 290;
const CLEARANCE_REVIEW_DAY_COUNT = 130;
const SUPPLEMENT_DELAY_DAY_COUNT = 6;

const APPROVALS = [
  {
    name: 'Aurevalve Transcatheter Mitral System',
    genericName: 'Replacement mitral valve, percutaneously delivered',
    applicant: 'Corvanta Cardiovascular, Inc.',
    panel: 'Cardiovascular',
    daysAgo: 18,
    use: 'symptomatic severe mitral regurgitation in patients at high surgical risk',
  },
  {
    name: 'Glycora Loop Insulin Pump',
    genericName: 'Automated insulin dosing system',
    applicant: 'Tessaline Diabetes Care, Inc.',
    panel: 'Clinical Chemistry',
    daysAgo: 41,
    use: 'the management of type 1 diabetes in people 6 years of age and older',
  },
  {
    name: 'Histavue HER2 Dual Probe Assay',
    genericName: 'In situ hybridization test, gene amplification',
    applicant: 'Quillon Diagnostics GmbH',
    panel: 'Pathology',
    daysAgo: 77,
    use: 'determining HER2 gene status in fixed breast cancer tissue',
  },
  {
    name: 'Lumaris Resorbable Peripheral Stent',
    genericName: 'Stent, infrapopliteal, absorbable',
    applicant: 'Corvanta Cardiovascular, Inc.',
    panel: 'Cardiovascular',
    daysAgo: 130,
    use: 'improving luminal diameter in arteries below the knee',
  },
  {
    name: 'Somnivex Airway Stimulator',
    genericName: 'Stimulator, hypoglossal nerve, implanted',
    applicant: 'Nerivo Neurotechnology Ltd.',
    panel: 'Anesthesiology',
    daysAgo: 900,
    use: 'moderate to severe obstructive sleep apnea in adults',
    decisionCode: 'APWD',
  },
];

const CLEARANCE_APPLICANTS = [
  {
    applicant: 'Tessaline Diabetes Care, Inc.',
    panel: 'Clinical Chemistry',
    cleared: [
      'Glycora Mini Insulin Pump',
      'Glycora Insulin Pen Cap',
      'Glycora Seven-Day Infusion Set',
      'Tessaline Blood Ketone Meter',
      'Tessaline Safety Lancet',
    ],
    granted: 'Ketavue Continuous Ketone Monitor',
  },
  {
    applicant: 'Quillon Diagnostics GmbH',
    panel: 'Pathology',
    cleared: [
      'Histavue HER2 Image Analysis Assay',
      'Histavue Whole Slide Scanner',
      'Histavue Ki-67 Scoring Software',
      'Quillon Tissue Control Slides',
      'Quillon Pathology Display',
    ],
    granted: 'Histavue Lymph Node Triage Software',
  },
  {
    applicant: "O'Neil Ridge Orthopedics LLC",
    panel: 'Orthopedic',
    cleared: [
      'Ossiquil Cervical Plate System',
      'Ossiquil Expandable Lumbar Cage',
      'Tarsavo Ankle Fusion Nail',
      'Tarsavo Knotless Suture Anchor',
      'Tarsavo Bone Cement Kit',
    ],
    granted: 'Ossiquil Fracture Healing Sensor',
  },
  {
    applicant: 'Nerivo Neurotechnology Ltd.',
    panel: 'Ear, Nose, Throat',
    cleared: [
      'Vestiqa Pressure Pulse Generator for Meniere Disease',
      'Vestiqa Video Head Impulse Goggles',
      'Nerivo Bone Conduction Processor',
      'Nerivo Facial Nerve Monitor',
      'Nerivo Screening Audiometer',
    ],
    granted: 'Vestiqa Balance Feedback Belt',
  },
  {
    applicant: 'Corvanta Cardiovascular, Inc.',
    panel: 'Cardiovascular',
    cleared: [
      'Lumaris Stent Delivery Catheter',
      'Lumaris Hydrophilic Guidewire',
      'Corvanta Fourteen-Day ECG Patch',
      'Corvanta Steerable Introducer Sheath with Dilator, Hemostasis Valve and Side Port (8.5F, 10F, 12F)',
      'Corvanta Radial Compression Band',
    ],
    granted: 'Corvanta Valve Murmur Notification Software',
  },
  {
    applicant: 'Halvern Medical Systems AB',
    panel: 'General Hospital',
    cleared: [
      'Fluvenna Volumetric Infusion Pump',
      'Fluvenna Administration Set',
      'Fluvenna Needle-Free Connector',
      'Halvern Infant Radiant Warmer',
      'Halvern Low-Temperature Sterilizer',
    ],
    granted: 'Fluvenna Infiltration Detector',
  },
];

interface Decision {
  name: string;
  applicant: string;
  panel: string;
  decisionDate: CalendarDate;
}

/** Records of `device/pma`: each original, and a later supplement that the app must not list. */
export function createSamplePmaRecords(today: CalendarDate): object[] {
  return APPROVALS.flatMap((approval, index) => {
    const decisionDate = addDays(today, -approval.daysAgo);
    const original = {
      ...createDecisionFields({ ...approval, decisionDate }, PMA_REVIEW_DAY_COUNT),
      pma_number: `P${260901 + index}`,
      supplement_number: '',
      trade_name: approval.name,
      generic_name: approval.genericName,
      decision_code: approval.decisionCode ?? 'APPR',
      ao_statement: `Approval for the ${approval.name}. The device is indicated for ${approval.use}.`,
      openfda: { device_class: '3', regulation_number: '' },
    };
    const supplement = {
      ...original,
      supplement_number: 'S001',
      decision_code: 'APPR',
      decision_date: addDays(decisionDate, SUPPLEMENT_DELAY_DAY_COUNT),
      ao_statement: 'Approval for a second sterilization site.',
    };
    return [original, supplement];
  });
}

/** Records of `device/510k`: clearances, several on each day, and De Novo grants. */
export function createSampleClearanceRecords(today: CalendarDate): object[] {
  return CLEARANCE_APPLICANTS.flatMap(({ cleared, granted, ...applicant }, applicantIndex) => {
    const createRecord = (name: string, daysAgo: number): object => ({
      ...createDecisionFields(
        { ...applicant, name, decisionDate: addDays(today, -daysAgo) },
        CLEARANCE_REVIEW_DAY_COUNT,
      ),
      device_name: name,
      openfda: { device_class: '2' },
    });
    const clearances = cleared.map((name, index) => ({
      ...createRecord(name, 9 + index * 4),
      k_number: `K${269090 - applicantIndex * 10 - index}`,
      decision_code: name.endsWith('Kit') ? 'SESK' : 'SESE',
      clearance_type: 'Traditional',
    }));
    const grant = {
      ...createRecord(granted, 12 + applicantIndex * 19),
      k_number: `DEN${260901 + applicantIndex}`,
      decision_code: 'DENG',
      clearance_type: 'Direct',
    };
    return [...clearances, grant];
  });
}

function createDecisionFields(decision: Decision, reviewDayCount: number): object {
  const initials = decision.name.split(' ').map((word) => word.charAt(0));
  return {
    applicant: decision.applicant,
    advisory_committee_description: decision.panel,
    product_code: initials.slice(0, 3).join(''),
    date_received: addDays(decision.decisionDate, -reviewDayCount),
    decision_date: decision.decisionDate,
  };
}
