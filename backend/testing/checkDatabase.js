// Runs before the tests, so that a missing server is one line and not a failure of every test.
import { createTestDatabase } from './testDatabase.js';

try {
  const database = await createTestDatabase();
  await database.drop();
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
