import type { Source } from '../source';
import { criticalMedicinesSource } from './critical-medicines';
import { emaMedicinesSource } from './ema-medicines';
import { opinionPagesSource } from './opinion-pages';
import { postAuthorisationSource } from './post-authorisation';
import { unionRegisterSource } from './union-register';
import { unionRegisterPagesSource } from './union-register-pages';

/** In fetch order: pages are selected from the lists before them. */
export const EU_SOURCES: Source<unknown>[] = [
  emaMedicinesSource,
  unionRegisterSource,
  postAuthorisationSource,
  unionRegisterPagesSource,
  criticalMedicinesSource,
  opinionPagesSource,
];
