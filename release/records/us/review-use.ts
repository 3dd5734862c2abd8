import compact from 'lodash/compact';

import { joinUses } from '@/models/us/use-names';

import type { Statement } from '../../filings/statement';
import { listUses } from '../../labels/stated-indications';

const USE_START =
  /\b(?:for the (?:\S+ )?(?:treatment|prevention|management) of|to treat|as a treatment for|(?:in|for) (?:\S+ )?(?:patients|adults|children|people) with)\b/i;
const USE_AFTER_NAME =
  /^[®™]?(?: \([^)]*\))?(?: s?NDA| s?BLA)? (?:in|for) (?!combination|the |review|filing|priority)/i;
const USE_END =
  /[.;:] |,? (?:and )?(?:the FDA|(?:with|and) an? |is |was |has |remains|accepted|assign|grant|set |under |by |from |PDUFA|Prescription Drug)/i;

/** The use that the last of `statements` to name one gives, in the words of badges. */
export function readReviewedUse(statements: Statement[]): string | undefined {
  return compact(statements.map(readStatedUse)).at(-1);
}

/** The conditions that follow the medicine's name in the quoted sentence. */
function readStatedUse({ quote, names }: Statement): string | undefined {
  const nameIndex = quote.indexOf(names[0].text);
  if (nameIndex < 0) return undefined;
  const afterName = quote.slice(nameIndex + names[0].text.length);
  const [clause = ''] = afterName.split(USE_END);
  const statedStart = USE_START.exec(clause);
  if (statedStart) return readUse(clause.slice(statedStart.index));
  return USE_AFTER_NAME.test(clause)
    ? readUse(clause.replace(USE_AFTER_NAME, 'for the treatment of '))
    : undefined;
}

function readUse(phrase: string): string | undefined {
  return joinUses(listUses(`It is indicated ${phrase}.`));
}
