import { markDatabaseRestored } from './database/mark-database-restored';

const databaseUrl = process.env.DATABASE_URL;
if (databaseUrl) {
  await markDatabaseRestored(databaseUrl);
  console.log('Set a new restore epoch. Phones will reset and resend their recent mutations.');
} else {
  console.error('DATABASE_URL is required');
  process.exitCode = 1;
}
