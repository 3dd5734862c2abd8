import type { Source } from '../source';
import { criticalMedicinesSource } from './critical-medicines';
import { emaMedicinesSource } from './ema-medicines';
import { unionRegisterSource } from './union-register';
import { unionRegisterPagesSource } from './union-register-pages';

/** In fetch order: product pages are selected from the EMA table and the Register list. */
export const EU_SOURCES: Source<unknown>[] = [
  emaMedicinesSource,
  unionRegisterSource,
  unionRegisterPagesSource,
  criticalMedicinesSource,
];
