import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'sqlite',
  driver: 'expo',
  schema: './src/storage/user/schema.ts',
  out: './src/storage/user/migrations',
});
