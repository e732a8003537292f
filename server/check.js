import { checkConnector } from './checkConnector.js';
import { loadConnector } from './config.js';

function readCredentials({ SCHOOL_CODE, USER_CODE, PASSWORD, ROLE }) {
  if (!SCHOOL_CODE || !USER_CODE || !PASSWORD) {
    throw new Error('Set SCHOOL_CODE, USER_CODE and PASSWORD, and ROLE=student for a student.');
  }
  const role = ROLE?.trim().toLowerCase() || 'parent';
  return { schoolCode: SCHOOL_CODE, userCode: USER_CODE, password: PASSWORD, role };
}

try {
  const problemCount = await checkConnector({
    credentials: readCredentials(process.env),
    createConnector: () => loadConnector(process.env),
    print: console.log,
  });
  console.log(problemCount > 0 ? `\nProblems: ${problemCount}` : '\nNo problems.');
  // A connector may hold connections open.
  process.exit(problemCount > 0 ? 1 : 0);
} catch (error) {
  console.error(`The check did not run. ${error.message}`);
  process.exit(1);
}
