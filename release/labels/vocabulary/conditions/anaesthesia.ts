import type { ConditionTerm } from './condition-term';

export const ANAESTHESIA_TERMS: ConditionTerm[] = [
  { label: 'Amnesia' },
  { label: 'Anaesthesia' },
  { label: 'General anaesthesia', parents: ['Anaesthesia'] },
  { label: 'Local anaesthesia', parents: ['Anaesthesia'], synonyms: ['localised anaesthesia'] },
  { label: 'Dental anaesthesia', parents: ['Local anaesthesia'] },
  {
    label: 'Infiltration anaesthesia',
    parents: ['Local anaesthesia'],
    synonyms: ['local infiltration anaesthesia'],
  },
  {
    label: 'Local or regional anaesthesia',
    parents: ['Local anaesthesia', 'Regional anaesthesia'],
    synonyms: ['local and regional anaesthesia'],
  },
  {
    label: 'Ocular anaesthesia',
    parents: ['Local anaesthesia'],
    synonyms: [
      'ophthalmic anaesthesia',
      'ocular surface anaesthesia',
      'corneal anaesthesia',
      'anaesthesia of the eye',
    ],
  },
  {
    label: 'Topical anaesthesia',
    parents: ['Local anaesthesia'],
    synonyms: ['surface anaesthesia'],
  },
  { label: 'Regional anaesthesia', parents: ['Anaesthesia'], synonyms: ['conduction anaesthesia'] },
  {
    label: 'Epidural anaesthesia',
    parents: ['Regional anaesthesia'],
    synonyms: ['epidural block', 'peridural anaesthesia'],
  },
  { label: 'Caudal anaesthesia', parents: ['Epidural anaesthesia'], synonyms: ['caudal block'] },
  {
    label: 'Intravenous regional anaesthesia',
    parents: ['Regional anaesthesia'],
    synonyms: ['Bier block'],
  },
  {
    label: 'Nerve block',
    parents: ['Regional anaesthesia'],
    synonyms: ['nerve block anaesthesia', 'nerve blockade'],
  },
  {
    label: 'Brachial plexus block',
    parents: ['Nerve block'],
    synonyms: ['brachial plexus nerve block', 'interscalene brachial plexus nerve block'],
  },
  { label: 'Intercostal block', parents: ['Nerve block'], synonyms: ['intercostal nerve block'] },
  { label: 'Paracervical block', parents: ['Nerve block'] },
  { label: 'Pudendal block', parents: ['Nerve block'] },
  { label: 'Retrobulbar block', parents: ['Nerve block'], synonyms: ['retrobulbar anaesthesia'] },
  { label: 'Sympathetic block', parents: ['Nerve block'], synonyms: ['sympathetic nerve block'] },
  // Meningitis "with subarachnoid block" obstructs the spinal fluid.
  {
    label: 'Spinal anaesthesia',
    parents: ['Regional anaesthesia'],
    synonyms: ['intrathecal anaesthesia', 'subarachnoid anaesthesia', 'subarachnoid block'],
    requiredContext: '(?<!with\\ssubarachnoid\\sblock)',
  },
  { label: 'Analgesia' },
  { label: 'Epidural analgesia', parents: ['Analgesia'] },
  { label: 'Local analgesia', parents: ['Analgesia'] },
  {
    label: 'Obstetric analgesia',
    parents: ['Analgesia'],
    synonyms: ['obstetrical analgesia', 'labour analgesia'],
  },
  { label: 'Patient-controlled analgesia', parents: ['Analgesia'] },
  {
    label: 'Postoperative analgesia',
    parents: ['Analgesia'],
    synonyms: ['postsurgical analgesia', 'post-operative analgesia'],
  },
  { label: 'Regional analgesia', parents: ['Analgesia'] },
  { label: 'Anxiolysis' },
  {
    label: 'Controlled hypotension',
    synonyms: ['deliberate hypotension', 'induction of hypotension'],
  },
  {
    label: 'Mechanical ventilation',
    synonyms: [
      'assisted ventilation',
      'artificial ventilation',
      'ventilatory support',
      'controlled ventilation',
    ],
    isSettingOnly: true,
  },
  { label: 'Neuromuscular blockade', synonyms: ['neuromuscular block'] },
  {
    label: 'Premedication',
    synonyms: [
      'preanaesthetic',
      'preanaesthetic medication',
      'preoperative medication',
      'pre-anaesthetic medication',
      'preanaesthesia',
      'premedicant',
      'pre-medication',
    ],
  },
  { label: 'Reversal of neuromuscular blockade', synonyms: ['reversal of neuromuscular block'] },
  {
    label: 'Reversal of non-depolarising neuromuscular blockade',
    parents: ['Reversal of neuromuscular blockade'],
    synonyms: [
      'reversal of the effects of non-depolarising neuromuscular blocking agents',
      'reversal of the effects of nondepolarising neuromuscular blocking agents',
      'reversal of nondepolarising neuromuscular blockade',
    ],
  },
  {
    label: 'Reversal of soft-tissue anaesthesia',
  },
  { label: 'Sedation', synonyms: ['sedative'] },
  { label: 'Conscious sedation', parents: ['Sedation'] },
  {
    label: 'Monitored anaesthesia care',
    isSettingOnly: true,
    parents: ['Sedation'],
    synonyms: ['monitored anaesthesia care sedation', 'MAC sedation'],
  },
  { label: 'Procedural sedation', parents: ['Sedation'] },
  { label: 'Skeletal muscle relaxation', synonyms: ['relaxation of skeletal muscle'] },
  {
    label: 'Tracheal intubation',
    synonyms: ['endotracheal intubation', 'rapid sequence intubation'],
  },
];
