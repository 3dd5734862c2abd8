import { customType } from 'drizzle-orm/sqlite-core';

/** A JSON text column whose malformed values read as null, so that they cannot fail a whole query. */
export const lenientJson = customType<{ data: unknown; driverData: string }>({
  dataType: () => 'text',
  toDriver: (value) => JSON.stringify(value),
  fromDriver(json) {
    try {
      return JSON.parse(json);
    } catch {
      return null;
    }
  },
});
