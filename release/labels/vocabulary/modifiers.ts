// The words that may stand before a noun. A noun phrase with any other word is not understood.
import { defineTerm, defineWords, type Term } from './term';

/** These leave a name true as it is, so a badge omits them: "acute gout" is `Gout`. */
export const MODIFIER_TERMS: Term[] = [
  // Course and degree
  defineWords(
    `acute acutely subacute chronic active symptomatic asymptomatic presymptomatic subclinical
     serious progressive persistent recurring relapsing
     remitting episodic intermittent paroxysmal frequent frequently occasional sustained
     prolonged continuous transient ongoing early late initial subsequent first second new
     recent recently delayed immediate stable unstable haemodynamically uncontrolled controlled
     inadequately insufficiently intractable recalcitrant disabling debilitating incapacitating
     significant marked pronounced profound excessive major minor partial total complete
     completely partially fully highly very mildly minimally moderately severely rapidly
     evolving potentially aggressive indolent fulminating fulminant invasive diffuse generalised
     localised extensive limited multiple single simple complex mixed reversible irreversible
     fatal nonfatal lifethreatening nonlifethreatening haematogenous painful high higher low
     intermediate poor risk grade well differentiated measurable residual resected
     responsive sensitive dependent elevated increased reduced normal abnormal excess
     adverse worsening developing integral healed emetogenic repeat important unexplained
     imminent differential antineoplastic irresectable thrombolytic profuse impending human
     cumulative microinvasive small discrete mature multicentric subtotal`,
  ),
  { label: 'inadequately controlled' },
  { label: 'other' },
  // Certainty and selection
  defineWords(
    `cytotoxic inflamed verified current repetitive infrequent confirmed documented established
     proven known definite demonstrated diagnosed evident manifest overt visible clinical
     clinically genetically histologically cytologically molecularly endoscopically biopsy
     clearly medically target nonspecific various some most all
     any such these this additional resultant underlying appropriate eligible susceptible
     miscellaneous common ordinary typical classic classical true predominantly deleterious
     germline somatic biallelic activating sensitising pathogenic isolated integral concurrent
     concomitant immunocompromised induced associated related palpable molecular existing
     allogenic diagnostically oncogenic`,
  ),
  // Origin
  defineWords(
    `primary secondary tertiary idiopathic essential acquired congenital hereditary inherited
     genetic familial sporadic endogenous exogenous spontaneous functional organic benign
     malignant inflammatory pruritic epithelial serous cell precursor haematopoietic allogeneic
     autologous`,
  ),
  // Manner of use
  defineWords(
    `short long longer term extended lifelong continued repeated temporary temporarily routine
     regular daily twice rapid prompt emergency elective empiric palliative supportive
     suppressive therapeutic medical pharmacological comprehensive standard conventional optimal
     effective useful sole dual triple combination combined simultaneous passive booster
     systemic topical intravenous intramuscular subcutaneous intrathecal parenteral inhaled help
     helps antihypertensive antiretroviral antiviral supplemental antidiuretic intralesional
     sublingual transdermal directed intraperitoneal intravesical intravitreal intranasal
     intradermal additive field day switch empirical parenterally intramuscularly balanced home
     cystoscopic endoscopic scintigraphic radiographic`,
  ),
  defineTerm(
    'non-fatal',
    `on-demand, once-daily, de novo, as-needed, pre-exposure, post-exposure,
     suspected deleterious, B-cell, stand-alone, confirmed or suspected, known or suspected,
     definite or suspected, proven or suspected, suspected or confirmed, suspected or proven,
     suspected or known, proven or strongly suspected, homozygous for, heterozygous for,
     WHO functional, wild-type, early onset, late onset, non-progressing,
     insufficiently controlled, sexually acquired, genetically determined, in vivo,
     lesion-directed, WHO Group I, WHO Group 1, Dukes' C, acute to moderate, stereotypic,
     so-called, near-total`,
  ),
];

/** Causes and occasions. */
const CAUSE_WORDS = defineWords(
  `bacterial viral fungal infectious infective infected secondarily staphylococcal streptococcal
     enterococcal pneumococcal gonococcal nongonococcal anaerobic septic purulent suppurative
     nonsuppurative noninfectious allergic nonallergic seasonal perennial immune autoimmune
     mediated diabetic uraemic cirrhotic noncirrhotic ischaemic thrombotic embolic haemorrhagic
     neurogenic psychotic traumatic thermal chemical radiation drug steroid corticosteroid
     glucocorticoid NSAID opioid hormone androgen exercise nutritional metabolic transfusional
     surgical procedural operative preoperative intraoperative perioperative postoperative
     postsurgical postpartum obstetric obstetrical gestational maternal fetal neonatal infantile
     childhood juvenile senile nocturnal nighttime daytime breakthrough orthostatic myopic
     osteoporotic epileptic post peri intra non Staphylococcus aureus Streptococcus Candida
     Chlamydia trachomatis Plasmodium falciparum vivax Pseudomonas aeruginosa Mycoplasma cold
     nosocomial neurobehavioural dietary vagal postanaesthesia atherothrombotic`,
);

/** These restrict a name to a site, a cause or a variety, so a badge quotes them: `Ocular burns`. */
export const RESTRICTOR_TERMS: Term[] = [
  // Sites
  defineWords(
    `dermal segmental femoral orthopaedic periprocedural extrapancreatic
     ocular ophthalmic eye eyelid corneal cornea conjunctival conjunctiva palpebral bulbar globe
     retinal subfoveal intraocular ear auditory canal nasal sinus maxillary oral cavity mouth
     throat dental pharynx oropharynx laryngeal head neck face facial scalp skin cutaneous
     dermatologic mucocutaneous mucosal mucosa mucous membrane surface superficial deep nail
     toenail fingernail interdigital axillary body trunk limb extremity hand foot feet leg knee
     hip shoulder back joint articular bone skeletal musculoskeletal muscle muscular spine spinal
     vertebral lumbar soft tissue brain cerebral cranial cortical meningeal central peripheral
     nervous system neurological neurologic autonomic cardiac heart cardiovascular coronary
     arterial venous vascular ventricular atrial pulmonary lung bronchial respiratory airway
     thoracic chest upper tract abdominal abdomen visceral gastric stomach gastroduodenal
     gastrointestinal digestive oesophageal oesophagus intestinal bowel colon rectal rectum anal
     perianal hepatic liver biliary pancreas pancreatic renal kidney urinary bladder urethral
     urogenital genital vaginal vulva vulvar cervical cervix endocervical uterine intrauterine
     pelvic ovary breast prostate testis thyroid pituitary hypothalamic adrenal endocrine
     haematologic rheumatic neoplastic collagen external internal anterior posterior segment
     distal proximal left right bilateral unilateral local regional focal sided serum blood plasma
     lower endobronchial lid sclera nose pelvis extra thoraco extracellular meatus anorectum
     genitourinary`,
  ),
  CAUSE_WORDS,
  // Varieties
  defineTerm(
    'T-cell',
    `bipolar, bipolar I, bipolar II, minimal change, CCR5-tropic, full-thickness,
     partial-thickness, Gram-negative, Gram-positive, BCG-unresponsive,
     Bacillus Calmette-Guérin-unresponsive, BCG-refractory, radioactive iodine-refractory,
     germ cell, autoinflammatory, androgen independent, paediatric-onset, juvenile-onset,
     late infantile, later-onset, post-transplant, B-precursor, grass pollen, CAR T cell-induced,
     chimeric antigen receptor T cell-induced, nonsteroidal anti-inflammatory drug, life-threatening, small bowel`,
  ),
  defineWords(
    `ruptured draining osteoblastic anovulatory epithelioid erosive nonerosive ulcerative
     nodular pustular bullous plaque hyperkeratotic nonhyperkeratotic hypertrophic
     nonhypertrophic fibrosing fistulising obstructive congestive convulsive eosinophilic
     proliferative lymphocytic lymphoblastic myelogenous monocytic polyarticular course
     homozygous heterozygous variant atypical euvolaemic hypervolaemic euthyroid tophaceous
     radiolucent noncalcified excretory retrograde selective contrast enhanced digital
     subtraction epidermoid lepromatous pneumonic septicaemic inhalational postencephalitic
     watery solid clear cavitary nonobstructive enhancing uninhibited reflex extrapulmonary
     prosthetic valve tonic clonic progressing multinodular involutional polymicrobial manic
     infiltrative conductive extravascular gastroduodenal polyarthritic obstructing
     neuronopathic hypocitraturic conscious isotonic hyperosmolar oliguric macronodular
     micronodular myeloblastic promyelocytic erythroid compensated decompensated disseminated
     pandemic complicated uncomplicated recurrent resistant multidrug select selected certain
     specific`,
  ),
];
