import type { Source } from '../source';
import { euLabelsSource } from './eu-labels';
import { usLabelsSource } from './us-labels';

export const LABEL_SOURCES: Source<unknown>[] = [usLabelsSource, euLabelsSource];
