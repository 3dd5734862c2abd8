import { readBadgeLabels } from '../../support/glance-readers';

test.each([
  [
    'a list of contexts with an unknown member has no badge',
    'for oedema due to cirrhosis or long flights',
    ['Oedema, as specified'],
  ],
  [
    'a list of contexts quotes its open end',
    'for oedema due to cirrhosis or other causes',
    ['Oedema', 'In cirrhosis or other conditions'],
  ],
  [
    'a list of contexts may end in the patients',
    'for anaemia in liver, lung, and heart transplant patients',
    ['Anaemia', 'In liver transplant, lung transplant or heart transplant'],
  ],
  [
    'an example does not join the list of its context',
    'for oedema due to renal impairment, including nephrotic syndrome',
    ['Oedema', 'In renal impairment'],
  ],
  [
    'a name after a conjunction is no context of the use before it',
    'for the treatment of acne of moderate severity and of rosacea',
    ['Acne, as specified'],
  ],
  [
    'a name with its own cause is a second use',
    'for the treatment of impetigo caused by cocci and gout caused by lead',
    ['Impetigo', 'Gout, as specified'],
  ],
  [
    'therapy beside prevention is treatment',
    'for the prevention and therapy of gout',
    ['Gout', 'Prevention and treatment'],
  ],
  [
    'prevention beside a noun without a purpose withholds the condition',
    'for the prevention and chemotherapy of gout',
    [],
  ],
  [
    'a list of contexts that may go on after an example has no badge',
    'for pain due to burns, including sunburn, grazes, and stings',
    ['Pain, as specified'],
  ],
  [
    'a subgroup after "including when" is no context',
    'for gout, including when due to cirrhosis',
    ['Gout'],
  ],
  [
    'a member that starts the last name keeps its own',
    'for anaemia in kidney, heart, and kidney-pancreas transplant patients',
    ['Anaemia', 'In kidney transplant, heart transplant or kidney-pancreas transplant'],
  ],
  [
    'an adjective after an unknown alternative is not quoted',
    'for the treatment of zonal or facial eczema',
    ['Eczema'],
  ],
  [
    'both sides of a choice have the caveat',
    'for the treatment of anaemia or gout in the presence of a rare trait',
    ['Anaemia, as specified', 'Gout, as specified'],
  ],
  [
    'the words of a second aim put no caveat on the first',
    'for the treatment of hypertension or to enhance the action of diuretics',
    ['Hypertension'],
  ],
  [
    'a choice among the patients leaves the regimen before it',
    'as monotherapy for gout in patients who are frail or who dread needles',
    ['Gout', 'Monotherapy'],
  ],
  [
    'the weight of children before adults is shown for minors only',
    'for gout in children weighing over 20 kg and adults',
    ['Gout', 'Children and adults', '>20 kg if under 18'],
  ],
])('%s', (_, ending, expected) => {
  expect(readBadgeLabels(`Zorvex is indicated ${ending}.`).flat()).toEqual(expected);
});
