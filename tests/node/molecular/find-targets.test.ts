import { findTargets } from '@release/labels/targets/find-targets';
import { findTargetMentions, normaliseNotation } from '@release/labels/targets/target-mentions';
import { TARGET_TERMS } from '@release/labels/vocabulary/targets';

import { buildSingleLabel } from '../../support/molecular-builders';

function findNames(mechanismText: string, ingredient = 'veltranib') {
  const targets = findTargets(buildSingleLabel({ mechanismText }), { name: 'Orvexa', ingredient });
  return targets.map((target) => target.name);
}

function findUsTargets(
  mechanismText: string | null,
  pharmacologicClasses: string[],
  ingredient = 'veltranib',
) {
  const label = buildSingleLabel({ mechanismText, pharmacologicClasses }, { region: 'US' });
  return findTargets(label, { name: 'Orvexa', ingredient });
}

describe('a stated action', () => {
  it.each([
    ['Veltranib is an inhibitor of BTK.', ['BTK']],
    ['Veltranib is an ALK and ROS1 tyrosine kinase inhibitor.', ['ALK', 'ROS1']],
    ['Orvexa is a CD22-directed conjugate.', ['CD22']],
    ['Veltranib is a small molecule. It binds to tubulin.', ['Tubulin']],
    ['Veltranib, a member of a new class, is a PDE4 inhibitor.', ['PDE4']],
    ['Veltranib binds CD20 on B cells and CD3 on T cells.', ['CD20', 'CD3']],
    ['Veltranib inhibits the binding of ADP to the P2Y12 receptor.', ['P2Y12 receptor']],
    ['Veltranib blocks the interaction of PD-L1 with PD-1.', ['PD-L1']],
    ['How veltranib works is not fully understood but involves inhibition of COX-2.', ['COX-2']],
    ['Veltranib is converted to orvanib. Orvanib inhibits SYK.', ['SYK']],
  ])('%s', (text, expected) => {
    expect(findNames(text)).toEqual(expected);
  });
});

describe('notation', () => {
  it.each([
    ['Veltranib is a KRASG12C inhibitor.', ['KRAS G12C']],
    ['Veltranib inhibits PI3K-δ.', ['PI3Kδ']],
    ['Veltranib is a µ-opioid agonist.', ['μ-opioid receptor']],
    ['Veltranib is a 5-HT 3 receptor antagonist.', ['5-HT3 receptor']],
    ['Veltranib binds interleukin (IL)‑13.', ['IL-13']],
    ['Veltranib is a Janus kinase (JAK)1 inhibitor.', ['JAK1']],
    ['Veltranib binds the calcitonin gene-related peptide (CGRP) receptor.', ['CGRP receptor']],
    ['Veltranib is a GIP and GLP-1 receptor agonist.', ['GIP receptor', 'GLP-1 receptor']],
    [
      'Veltranib is a serotonin and noradrenaline reuptake inhibitor.',
      ['Serotonin transporter', 'Noradrenaline transporter'],
    ],
    ['Veltranib inhibits a kinase at 1 nM once a threshold is met.', []],
  ])('%s', (text, expected) => {
    expect(findNames(text)).toEqual(expected);
  });
});

describe('a name that is no target', () => {
  it.each([
    ['denied', 'Veltranib inhibits BTK but does not inhibit EGFR.'],
    ['denied afterwards', 'Veltranib inhibits BTK. Binding of veltranib to EGFR was not detected.'],
    ['spared', 'Veltranib inhibits BTK while sparing EGFR.'],
    ['indirect', 'Veltranib inhibits BTK and indirectly inhibits AKT.'],
    ['compared', 'Veltranib is selective for BTK over EGFR.'],
    ['downstream', 'Veltranib inhibits BTK, thereby inhibiting AKT.'],
    ['an effect', 'Veltranib inhibits BTK and inhibits the release of TNF.'],
    ['a pathway', 'Veltranib inhibits BTK and blocks the RAF/MEK/ERK pathway.'],
    ['a binding partner', 'Veltranib binds BTK and prevents its binding to SYK.'],
    ['background', 'EGFR activates AKT. Veltranib inhibits BTK.'],
    ['a cell line', 'Veltranib inhibits BTK and inhibits growth of KRAS mutant cells.'],
    ['another medicine', 'Veltranib inhibits BTK alone and in combination with a BCL-2 inhibitor.'],
    [
      'an ATC group',
      'Pharmacotherapeutic group: EGFR inhibitors, ATC code: L01 Veltranib inhibits BTK.',
    ],
    [
      'after the mechanism',
      'Veltranib inhibits BTK.\nClinical efficacy\nVeltranib inhibited EGFR.',
    ],
  ])('%s', (_kind, text) => {
    expect(findNames(text)).toEqual(['BTK']);
  });

  it('follows the sentence that states what an antibody binds', () => {
    expect(findNames('Orvamab binds TSLP. Orvamab also blocks IL-5.', 'orvamab')).toEqual(['TSLP']);
  });

  it('is the ligand of a receptor that an antibody binds', () => {
    expect(
      findNames('Orvamab binds IL-17RA and blocks the activity of IL-17A.', 'orvamab'),
    ).toEqual(['IL-17 receptor']);
  });

  it('is the antigen of a vaccine', () => {
    expect(
      findNames('Orvexa raises antibodies against the spike protein.', 'mRNA vaccine'),
    ).toEqual([]);
  });
});

describe('US sections', () => {
  it('credits 12.1 where the class repeats it', () => {
    expect(findUsTargets('Veltranib inhibits FXa.', ['Factor Xa Inhibitor [EPC]'])).toEqual([
      { name: 'Factor Xa', sourceSection: 'Section 12.1' },
    ]);
  });

  it('reads the pharmacologic class', () => {
    expect(findUsTargets(null, ['HER1 Antagonists [MoA]'])).toEqual([
      { name: 'EGFR', sourceSection: 'Pharmacologic class' },
    ]);
  });

  it("prefers an antibody's stated antigen to its class", () => {
    expect(
      findUsTargets('Orvamab binds PD-L1.', ['PD-1 Blocking Antibody [EPC]'], 'orvamab'),
    ).toMatchObject([{ name: 'PD-L1' }]);
  });

  it('ignores classes that describe drug interactions', () => {
    expect(findUsTargets(null, ['Cytochrome P450 3A4 Inhibitors [MoA]'])).toEqual([]);
  });
});

describe('the vocabulary', () => {
  it('resolves every wording to its own term alone', () => {
    const unresolvedWordings = TARGET_TERMS.flatMap(
      ({ label, synonyms = [], abbreviations = [] }) =>
        [label, ...synonyms, ...abbreviations].filter((wording) => {
          const mentions = findTargetMentions(normaliseNotation(wording));
          return mentions.length !== 1 || mentions[0]?.term.label !== label;
        }),
    );
    expect(unresolvedWordings).toEqual([]);
  });

  it('defines every family that a term names', () => {
    const families = TARGET_TERMS.flatMap((term) => term.family ?? []);
    expect(TARGET_TERMS.map((term) => term.label)).toEqual(expect.arrayContaining(families));
  });
});
