import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'sqlite',
  driver: 'expo',
  schema: './src/storage/cache/schema.ts',
  out: './src/storage/cache/migrations',
});
