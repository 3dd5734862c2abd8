/** Strict parsing needs a format for each way of padding the month and the day. */
export const US_DATE_FORMATS = ['M/D/YYYY', 'MM/DD/YYYY', 'M/DD/YYYY', 'MM/D/YYYY'];
