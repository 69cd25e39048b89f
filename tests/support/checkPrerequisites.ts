// Runs before `npm test`, so that a missing Chromium or PostgreSQL fails at once.
import { getChromiumLaunchOptions } from './chromium';
import { createTestDatabase } from './postgres';

async function checkPrerequisites() {
  getChromiumLaunchOptions();
  await (await createTestDatabase()).drop();
}

checkPrerequisites().catch((error) => {
  console.error(error.message);
  process.exit(1);
});
